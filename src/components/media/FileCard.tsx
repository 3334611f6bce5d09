import { useValue } from '@legendapp/state/react';
import type { Attachment } from '@protocol/message-content';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { sanitizeFileName, splitFileName } from '@/lib/attachments/file-names';
import { formatByteSize } from '@/lib/text/quantity-labels';
import { useDownloadStatus, type Transfer } from '@/state/blobs/transfers';
import { isOnline$ } from '@/state/connection';
import { getClient } from '@/state/session/session-state';
import type { MenuTriggerProps } from '../popups/menu-trigger';
import { Icon } from '../primitives/Icon';
import { Spinner } from '../primitives/Spinner';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { saveAttachment, shareAttachment } from './export-flows';
import { getFileGlyph } from './file-glyph';
import { FileName } from './FileName';
import { ProgressButton } from './ProgressButton';

interface FileCardProps {
  attachment: Attachment;
  surface: 'incomingBubble' | 'outgoingBubble' | 'page';
  upload?: Transfer | null;
  /** Passive content after the size, such as the time. */
  footer?: ReactNode;
  menuTriggerProps?: MenuTriggerProps;
}

function describeFile(fileName: string, size: number): string {
  const type = splitFileName(fileName).extension.slice(1).toUpperCase();
  return type ? `${formatByteSize(size)} · ${type}` : formatByteSize(size);
}

function describeTransfer({ fraction }: Transfer, size: number, isOnline: boolean): string {
  if (!isOnline) return 'Waiting for connection';
  return `${formatByteSize(Math.round(size * fraction))} of ${formatByteSize(size)}`;
}

/** A file's name and size. The app never renders its content: the user saves it, or hands it to another app. */
export function FileCard({
  attachment,
  surface,
  upload,
  footer,
  menuTriggerProps,
}: FileCardProps): ReactNode {
  const { blob, mimeType } = attachment;
  const fileName = sanitizeFileName(attachment.fileName);
  const status = useDownloadStatus(blob);
  const isOnline = useValue(isOnline$);
  const [isExporting, setIsExporting] = useState(false);
  const isOutgoing = surface === 'outgoingBubble';
  const transfer = upload ?? (status.phase === 'downloading' ? status.transfer : null);
  const idleDetail = status.phase === 'failed' ? status.reason : describeFile(fileName, blob.size);

  async function exportFile(runFlow: typeof saveAttachment): Promise<void> {
    if (isExporting) return;
    setIsExporting(true);
    await runFlow(attachment);
    setIsExporting(false);
  }

  function handleNamePress(): void {
    if (Platform.OS === 'web') void exportFile(saveAttachment);
    // The share sheet takes a tap of its own, so that it never opens unexpectedly after a long download.
    else if (status.phase === 'local') void exportFile(shareAttachment);
    else getClient().blobs.downloads.startDownload(blob);
  }

  return (
    <View role="group" aria-label={fileName} style={styles.card}>
      {transfer ? (
        <ProgressButton transfer={transfer} />
      ) : (
        <Touchable
          {...menuTriggerProps}
          aria-label={status.phase === 'failed' ? 'Retry download' : 'Save'}
          feedback="fade"
          onPress={() => exportFile(saveAttachment)}
          style={[styles.disc, surface === 'page' && styles.discOnPage]}
        >
          {isExporting ? (
            <Spinner />
          ) : (
            <Icon
              glyph={status.phase === 'failed' ? RotateCw : getFileGlyph(mimeType)}
              color={status.phase === 'failed' || mimeType === 'application/pdf' ? 'danger' : 'accentText'}
            />
          )}
          {status.phase === 'remote' && (
            <View style={styles.downloadMark}>
              <Icon glyph={ArrowDown} size={12} color="onAccent" />
            </View>
          )}
        </Touchable>
      )}
      <Touchable {...menuTriggerProps} feedback="fade" onPress={handleNamePress} style={styles.texts}>
        <FileName
          fileName={fileName}
          variant="smallStrong"
          color={isOutgoing ? 'onOutgoingBubble' : 'text'}
        />
        <View style={styles.detailLine}>
          <Text
            variant="caption"
            color={isOutgoing ? 'onOutgoingBubble' : 'secondaryText'}
            style={styles.detail}
          >
            {transfer ? describeTransfer(transfer, blob.size, isOnline) : idleDetail}
          </Text>
          {footer}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  disc: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.page,
  },
  discOnPage: { backgroundColor: theme.colors.highlight },
  downloadMark: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 3,
    borderRadius: 9,
    backgroundColor: theme.colors.accent,
  },
  texts: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: 2, minHeight: SIZES.touchTarget },
  detailLine: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', gap: 12 },
  detail: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
