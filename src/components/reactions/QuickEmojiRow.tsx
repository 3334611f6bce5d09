import SmilePlus from 'lucide-react-native/icons/smile-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ClosePopup } from '@/state/popups';
import type { MenuAction } from '../popups/show-menu';
import { IconButton } from '../primitives/IconButton';
import { EmojiButton } from './EmojiButton';
import { pickEmoji } from './pick-emoji';

const QUICK_EMOJI = ['👍', '❤️', '😂', '😮', '🙏'];

export interface QuickEmojiRowProps {
  /** The user's current reaction. The row always includes it, and a press on it withdraws it. */
  ownEmoji: string | null;
  /** Called with null for a withdrawal. */
  onReact(emoji: string | null): unknown;
  /** Closes the enclosing menu, which then runs the given action. */
  close: ClosePopup<Pick<MenuAction, 'onSelect'>>;
}

export function QuickEmojiRow({ ownEmoji, onReact, close }: QuickEmojiRowProps): ReactNode {
  const rowEmoji =
    ownEmoji === null || QUICK_EMOJI.includes(ownEmoji)
      ? QUICK_EMOJI
      : [...QUICK_EMOJI.slice(0, -1), ownEmoji];

  async function reactWithPickedEmoji(): Promise<void> {
    const emoji = await pickEmoji();
    if (emoji) await onReact(emoji);
  }

  return (
    <View role="group" aria-label="React" style={styles.row}>
      {rowEmoji.map((emoji) => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          label={emoji === ownEmoji ? `Remove ${emoji}` : `React with ${emoji}`}
          isSelected={emoji === ownEmoji}
          onPress={() => close({ onSelect: () => onReact(emoji === ownEmoji ? null : emoji) })}
        />
      ))}
      <IconButton
        label="More reactions"
        icon={SmilePlus}
        color="secondaryText"
        onPress={() => close({ onSelect: reactWithPickedEmoji })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 7, paddingVertical: 4 },
});
