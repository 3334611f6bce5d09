import { showPopup } from '@/state/popups';
import { EmojiPicker } from './EmojiPicker';

/** Resolves to null when the picker is dismissed. */
export function pickEmoji(): Promise<string | null> {
  return showPopup<string>('Choose an emoji', (close) => <EmojiPicker close={close} />);
}
