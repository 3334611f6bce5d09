import type { ClientCore } from '../client/client-core';
import { generateId } from '../e2ee/sodium';

const KEY_PREFIX = 'unqueuedText/';

/** Text that has left the composer, and reaches the outbox only once earlier attachments are encrypted. */
interface UnqueuedText {
  conversationId: string;
  text: string;
  /** Unlike the text, attachments do not outlast the app's process. */
  hasAttachments: boolean;
}

type StoredText = UnqueuedText & { createdAt: number };

/** Stores `unqueuedText` until `queueMessage` settles. */
export async function retainTextUntilQueued(
  { keyValues, clock }: ClientCore,
  unqueuedText: UnqueuedText,
  queueMessage: () => Promise<string>,
): Promise<string> {
  const key = KEY_PREFIX + generateId();
  keyValues.setValue(key, { ...unqueuedText, createdAt: clock.now() } satisfies StoredText);
  return queueMessage().finally(() => keyValues.removeValue(key));
}

/** Removes and returns the texts that the previous run of the app did not queue, newest first. */
export function takeUnqueuedTexts({ keyValues }: ClientCore): UnqueuedText[] {
  const keys = keyValues.listKeys(KEY_PREFIX);
  const texts = keys.flatMap((key) => keyValues.getValue<StoredText>(key) ?? []);
  for (const key of keys) keyValues.removeValue(key);
  return texts.sort((first, second) => second.createdAt - first.createdAt);
}
