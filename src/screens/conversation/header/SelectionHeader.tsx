import { useValue } from '@legendapp/state/react';
import Copy from 'lucide-react-native/icons/copy';
import Forward from 'lucide-react-native/icons/forward';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { HeaderBar } from '@/components/layout/Header';
import { IconButton } from '@/components/primitives/IconButton';
import { Text } from '@/components/primitives/Text';
import { loadMessages } from '@/lib/messages/message-queries';
import type { Message } from '@/lib/storage/stored-message';
import { useConversationState } from '@/state/conversation/conversation-state';
import { getClient } from '@/state/session/session-state';
import { showErrorToast } from '@/state/toast';
import { copyMessages, forwardMessages } from '../menu/message-flows';
import { useDeleteFlow } from '../menu/use-delete-flow';

export function SelectionHeader(): ReactNode {
  const state = useConversationState();
  const selectedIds = useValue(state.selectedIds$);
  const clearSelection = (): void => state.selectedIds$.set([]);
  const confirmAndDelete = useDeleteFlow();
  useEffect(
    () =>
      getClient().events.storeChanged.addListener(({ removedMessages }) => {
        if (removedMessages.size > 0)
          state.selectedIds$.set((ids) => ids.filter((id) => !removedMessages.has(id)));
      }),
    [state],
  );

  /** The selection stays when `flow` resolves to false. */
  function runFlow(flow: (messages: Message[]) => Promise<boolean>): void {
    loadMessages(getClient(), selectedIds)
      .then(flow)
      .then((isDone) => isDone && clearSelection())
      .catch(showErrorToast);
  }

  return (
    <HeaderBar>
      <IconButton label="Cancel selection" icon={X} onPress={clearSelection} />
      <Text headingLevel={1} aria-live="polite" variant="title" numberOfLines={1} style={styles.count}>
        {`${selectedIds.length} selected`}
      </Text>
      <IconButton label="Forward" icon={Forward} onPress={() => runFlow(forwardMessages)} />
      <IconButton label="Copy" icon={Copy} onPress={() => runFlow(copyMessages)} />
      <IconButton label="Delete" icon={Trash} color="danger" onPress={() => runFlow(confirmAndDelete)} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ count: { flex: 1 } });
