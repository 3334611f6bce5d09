import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CheckIndicator } from '@/components/forms/CheckIndicator';
import { Touchable } from '@/components/primitives/Touchable';
import { SIZES } from '@/constants/layout';
import { describeMessage } from '@/lib/messages/describe-message';
import type { Message } from '@/lib/storage/stored-message';
import { useConversationState } from '@/state/conversation/conversation-state';

export const SELECTION_COLUMN_WIDTH = 36;
const ABSOLUTE_FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;

/** Covers a row in selection mode, so that a press anywhere toggles it. */
export function SelectionOverlay({ message }: { message: Message }): ReactNode {
  const state = useConversationState();
  const isSelected = useValue(() => state.selectedIds$.get().includes(message.id));
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={describeMessage(message)}
      feedback="fade"
      onPress={() => state.toggleSelection(message.id)}
      style={styles.overlay}
    >
      {isSelected && <View style={styles.tint} />}
      <CheckIndicator isChecked={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  overlay: { ...ABSOLUTE_FILL, justifyContent: 'center', paddingLeft: SIZES.conversationGutter },
  tint: { ...ABSOLUTE_FILL, opacity: 0.08, backgroundColor: theme.colors.accent },
}));
