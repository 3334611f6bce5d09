import { useIsFocused } from 'expo-router';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LEAF_CORNERS } from '@/constants/layout';
import { openBrowserFile } from '@/platform/media/browser-file.web';
import { hasOpenPopups } from '@/state/popups';
import { showErrorToast, showToast } from '@/state/toast';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { attachFiles } from './attach-files';
import { acceptFilesWithinLimits } from './pick-files';

function containsFiles(transfer: DataTransfer | null): transfer is DataTransfer {
  return transfer?.types.includes('Files') ?? false;
}

/** Office programs copy a picture of the selection along with its text. */
function isRichText({ types }: DataTransfer): boolean {
  return types.includes('text/plain') && types.includes('text/html');
}

function attachTransferredFiles(conversationId: string, transfer: DataTransfer): void {
  if (hasOpenPopups()) return;
  const items = [...transfer.items].filter(({ kind }) => kind === 'file');
  const fileItems = items.filter((item) => !item.webkitGetAsEntry()?.isDirectory);
  if (fileItems.length < items.length)
    showToast("A folder can't be sent. Zip it, or choose the files in it.");
  const files = fileItems.flatMap((item) => item.getAsFile() ?? []);
  attachFiles(conversationId, 'media', (maxCount) =>
    acceptFilesWithinLimits(
      files.map((file) => openBrowserFile(file)),
      maxCount,
    ),
  ).catch(showErrorToast);
}

/** Attaches the files that are pasted or dropped anywhere on the page while its screen is the focused one. */
export function FileDropTarget({ conversationId }: { conversationId: string }): ReactNode {
  const isScreenFocused = useIsFocused();
  // dragenter and dragleave fire for every element that the pointer crosses.
  const [dragDepth, setDragDepth] = useState(0);

  useEffect(() => {
    if (!isScreenFocused) return undefined;
    function handlePaste(event: ClipboardEvent): void {
      if (!containsFiles(event.clipboardData) || isRichText(event.clipboardData)) return;
      event.preventDefault();
      attachTransferredFiles(conversationId, event.clipboardData);
    }
    function handleDrag(event: DragEvent): void {
      if (!containsFiles(event.dataTransfer)) return;
      event.preventDefault();
      if (event.type === 'dragenter') setDragDepth((depth) => depth + 1);
      if (event.type === 'dragleave') setDragDepth((depth) => Math.max(0, depth - 1));
      if (event.type === 'drop') {
        setDragDepth(0);
        attachTransferredFiles(conversationId, event.dataTransfer);
      }
    }

    const listeners = new AbortController();
    window.addEventListener('paste', handlePaste, { signal: listeners.signal });
    for (const eventName of ['dragenter', 'dragover', 'dragleave', 'drop'] as const)
      window.addEventListener(eventName, handleDrag, { signal: listeners.signal });
    return () => listeners.abort();
  }, [conversationId, isScreenFocused]);

  if (dragDepth === 0) return null;
  return (
    <View style={styles.overlay}>
      <View style={styles.card}>
        <Icon glyph={Upload} size={32} color="accentText" />
        <Text variant="title">Drop to attach</Text>
        <Text variant="small" color="secondaryText" isCentered>
          You can review everything before it is sent.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    zIndex: 1,
    pointerEvents: 'none',
    backgroundColor: theme.colors.scrim,
    _web: { position: 'fixed', inset: 0 },
  },
  card: {
    ...LEAF_CORNERS,
    alignItems: 'center',
    gap: 8,
    maxWidth: '90%',
    padding: 32,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: theme.colors.accent,
    backgroundColor: theme.colors.popup,
  },
}));
