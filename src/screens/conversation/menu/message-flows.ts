import { setStringAsync } from 'expo-clipboard';
import { openForwardPicker } from '@/components/forwarding/open-forward-picker';
import { getMessageContent, type Message } from '@/lib/storage/stored-message';
import { showToast } from '@/state/toast';

/** Copies the whole text of each message, one after another. Resolves to whether anything was copied. */
export async function copyMessages(messages: Message[]): Promise<boolean> {
  const texts = messages.map((message) => getMessageContent(message)?.text).filter(Boolean);
  if (texts.length === 0) {
    showToast("There's no text to copy.");
    return false;
  }
  const isCopied = await setStringAsync(texts.join('\n'));
  showToast(isCopied ? 'Copied' : "Couldn't copy. Allow access to the clipboard, then try again.");
  return isCopied;
}

/** Resolves to whether anything was forwarded. */
export async function forwardMessages(messages: Message[]): Promise<boolean> {
  const sources = messages.filter(getMessageContent).map(({ id }) => ({ messageId: id }));
  if (sources.length > 0) return openForwardPicker(sources);
  showToast("There's nothing to forward.");
  return false;
}
