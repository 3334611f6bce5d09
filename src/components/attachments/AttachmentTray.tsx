import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { formatByteSize } from '@/lib/text/quantity-labels';
import { setTrayQuality } from '@/state/attachments/tray';
import { useTrayItems, type TrayItem } from '@/state/attachments/tray-store';
import { CheckIndicator } from '../forms/CheckIndicator';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { FileDropTarget } from './FileDropTarget';
import { TrayTile } from './TrayTile';

function describeTray(items: TrayItem[]): string {
  const preparedItems = items.flatMap(({ prepared }) => prepared ?? []);
  if (preparedItems.length < items.length) return 'Preparing…';
  if (items.some(({ sendProgress }) => sendProgress !== undefined)) return 'Encrypting…';
  const kinds = [...new Set(preparedItems.map(({ kind }) => kind))];
  const noun = kinds.length === 1 ? kinds[0] : 'item';
  const totalBytes = preparedItems.reduce((sum, { source }) => sum + source.size, 0);
  return `${items.length} ${noun}${items.length === 1 ? '' : 's'} · ${formatByteSize(totalBytes)}`;
}

function QualityCheckbox({ photo }: { photo: TrayItem }): ReactNode {
  const isOriginal = photo.quality === 'original';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOriginal}
      onPress={() => setTrayQuality(photo.conversationId, isOriginal ? 'standard' : 'original')}
      style={styles.checkbox}
    >
      <Text variant="small">Original quality</Text>
      <CheckIndicator isChecked={isOriginal} />
    </Touchable>
  );
}

/** The attachments of a conversation's next message. */
export function AttachmentTray({ conversationId }: { conversationId: string }): ReactNode {
  const items = useTrayItems(conversationId);
  const unsentPhoto = items.find(
    (item) => item.prepared?.kind === 'photo' && item.sendProgress === undefined,
  );
  return (
    <>
      <FileDropTarget conversationId={conversationId} />
      {items.length > 0 && (
        <View role="group" aria-label="Attachments">
          <View style={styles.header}>
            <Text variant="smallStrong" color="secondaryText" aria-live="polite" style={styles.summary}>
              {describeTray(items)}
            </Text>
            {unsentPhoto && <QualityCheckbox photo={unsentPhoto} />}
          </View>
          <ScrollView horizontal keyboardShouldPersistTaps="handled">
            <View style={styles.tiles}>
              {items.map((item) => (
                <TrayTile key={item.id} item={item} />
              ))}
            </View>
          </ScrollView>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    paddingLeft: SIZES.conversationGutter + 4,
    paddingRight: 8,
  },
  summary: { flexGrow: 1 },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 12,
    borderRadius: SIZES.touchTarget / 2,
  },
  tiles: { flexDirection: 'row', gap: 8, paddingHorizontal: SIZES.conversationGutter, paddingVertical: 2 },
});
