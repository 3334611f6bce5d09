import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';
import { navigateToChat } from '@/components/layout/navigation';
import { HoverButton, useHover } from '@/components/popups/HoverButton';
import { createMenuTriggerProps, getPressAnchor, type Anchor } from '@/components/popups/menu-trigger';
import { showMenu } from '@/components/popups/show-menu';
import { Touchable } from '@/components/primitives/Touchable';
import { SIZES } from '@/constants/layout';
import { playLightHaptic } from '@/platform/haptics';
import { useChatSummary } from '@/state/chats';
import { listChatActions } from './chat-actions';
import { ChatRowContent } from './ChatRowContent';
import { SwipeActions } from './SwipeActions';

const MENU_LABEL = 'Chat options';

export function ChatRow({
  conversationId,
  isSelected,
}: {
  conversationId: string;
  isSelected: boolean;
}): ReactNode {
  const summary = useChatSummary(conversationId);
  const { isHovered, hoverProps } = useHover();
  const [isSwiped, setIsSwiped] = useState(false);
  if (!summary) return null;

  const actions = listChatActions(summary.conversation);
  const openMenu = (anchor: Anchor): Promise<void> => showMenu({ label: MENU_LABEL, anchor, actions });
  return (
    <Swipeable
      overshootRight={false}
      rightThreshold={SIZES.touchTarget}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillOpen={playLightHaptic}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, { close }) => (
        <SwipeActions actions={actions} isRevealed={isSwiped} onClose={close} />
      )}
    >
      <View {...hoverProps} style={styles.container}>
        <Touchable
          {...createMenuTriggerProps(openMenu)}
          aria-current={isSelected}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onSelect()
          }
          // A swipe with a mouse ends in a click on the row.
          onPress={() => !isSwiped && navigateToChat(conversationId)}
          style={[styles.row, (isSelected || isHovered) && styles.highlighted]}
        >
          <ChatRowContent summary={summary} />
        </Touchable>
        <HoverButton
          label={MENU_LABEL}
          icon={Ellipsis}
          isRevealed={isHovered && !isSwiped}
          onPress={(event) => !isSwiped && openMenu(getPressAnchor(event))}
          style={styles.menuButton}
        />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { justifyContent: 'center', backgroundColor: theme.colors.page },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZES.chatRow,
    paddingVertical: 8,
    paddingHorizontal: SIZES.gutter,
  },
  highlighted: { backgroundColor: theme.colors.highlight },
  menuButton: { position: 'absolute', right: 76, backgroundColor: theme.colors.highlight },
}));
