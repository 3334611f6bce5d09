import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { MenuAction } from '@/components/popups/show-menu';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { MAX_BAR_SCALE } from '@/constants/typography';

const ACTION_WIDTH = 84;

interface SwipeActionsProps {
  actions: MenuAction[];
  /** While the row is closed only the width is kept, so that covered buttons take no focus. */
  isRevealed: boolean;
  onClose(): void;
}

export function SwipeActions({ actions, isRevealed, onClose }: SwipeActionsProps): ReactNode {
  return (
    <View style={styles.actions(actions.length)}>
      {isRevealed &&
        actions.map(({ label, icon, isDestructive, onSelect }) => (
          <Touchable
            key={label}
            feedback="fade"
            onPress={() => {
              onClose();
              onSelect();
            }}
            style={[styles.action, isDestructive && styles.destructive]}
          >
            <Icon glyph={icon} size={20} color={isDestructive ? 'white' : 'text'} />
            <Text
              variant="caption"
              color={isDestructive ? 'white' : 'text'}
              isCentered
              maxScale={MAX_BAR_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: (actionCount: number) => ({ flexDirection: 'row', width: actionCount * ACTION_WIDTH }),
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: theme.colors.incomingBubble,
  },
  destructive: { backgroundColor: theme.colors.dangerFill },
}));
