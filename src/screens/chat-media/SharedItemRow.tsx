import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/primitives/IconButton';
import { SIZES } from '@/constants/layout';
import type { Message } from '@/lib/storage/stored-message';
import { createShowInChatAction } from './shared-item-actions';

export const SHARED_ITEM_ROW_HEIGHT = 60;

/** A file or link, with the button that leads back to its message. */
export function SharedItemRow({ message, children }: { message: Message; children: ReactNode }): ReactNode {
  const { label, icon, onSelect } = createShowInChatAction(message);
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <IconButton label={label} icon={icon} color="secondaryText" onPress={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 8,
    paddingLeft: SIZES.gutter,
    paddingRight: 8,
  },
  content: { flex: 1 },
});
