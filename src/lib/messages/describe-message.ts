import type { Message } from '../storage/stored-message';
import { truncateText } from '../text/truncate-text';

const MAX_SNIPPET_GRAPHEMES = 140;

export const PLACEHOLDER_TEXTS = {
  deleted: 'This message was deleted',
  awaitingKeys: 'Waiting for this message',
  unreadable: "This message can't be shown",
} as const;

/** One line of plain text for a chat row, a quote or a notification. */
export function describeMessage({ body }: Message): string {
  if (body.type === 'notice') return '';
  if (body.type !== 'content') return PLACEHOLDER_TEXTS[body.type];
  return truncateText(body.content.text, MAX_SNIPPET_GRAPHEMES).replace(/\s+/g, ' ');
}
