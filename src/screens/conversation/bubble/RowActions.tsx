import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Reply from 'lucide-react-native/icons/reply';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLayoutMode } from '@/components/layout/use-layout-mode';
import { HoverButton } from '@/components/popups/HoverButton';
import { getPressAnchor } from '@/components/popups/menu-trigger';
import { IconButton } from '@/components/primitives/IconButton';
import { retryMessage } from '@/lib/messages/message-actions';
import type { Message } from '@/lib/storage/stored-message';
import { getClient } from '@/state/session/session-state';
import { showErrorToast } from '@/state/toast';
import { MESSAGE_MENU_LABEL, type OpenMessageMenu } from '../menu/use-message-menu';

interface RowActionsProps {
  message: Message;
  isOutgoing: boolean;
  isHovered: boolean;
  onOpenMenu: OpenMessageMenu;
  /** Absent when the message cannot be answered. */
  onReply?(): void;
}

/** The buttons beside a bubble: Retry, and the mouse and keyboard routes to the menu and to Reply. */
export function RowActions({
  message,
  isOutgoing,
  isHovered,
  onOpenMenu,
  onReply,
}: RowActionsProps): ReactNode {
  // In one column, a full-width bubble leaves room for one button.
  const { hasSidebar } = useLayoutMode();
  // Mostly invisible, so they render after the bubbles and do not delay opening the chat.
  const isFirstRender = useDeferredValue(false, true);
  if (isFirstRender) return null;
  return (
    <View style={styles.actions(isOutgoing)}>
      {message.failure && (
        <IconButton
          label="Retry"
          icon={RotateCw}
          color="danger"
          onPress={() => retryMessage(getClient(), message.id).catch(showErrorToast)}
        />
      )}
      <HoverButton
        label={MESSAGE_MENU_LABEL}
        icon={Ellipsis}
        isRevealed={isHovered}
        onPress={(event) => onOpenMenu(getPressAnchor(event))}
      />
      {isHovered && hasSidebar && onReply && (
        <IconButton label="Reply" icon={Reply} color="secondaryText" onPress={onReply} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: (isOutgoing: boolean) => ({
    flex: 1,
    flexDirection: isOutgoing ? 'row-reverse' : 'row',
    alignItems: 'center',
    // The buttons are taller than a one-line bubble, and must not add to the row's height.
    marginVertical: -3,
    paddingHorizontal: 2,
  }),
});
