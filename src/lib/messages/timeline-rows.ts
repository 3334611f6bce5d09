import { MINUTE_MS } from '@protocol/limits';
import type { Message } from '../storage/stored-message';
import { countCalendarDays } from '../text/time-labels';

const MAX_RUN_GAP_MS = 5 * MINUTE_MS;
/** How many consecutive messages of a kind it takes to collapse them into one row. */
const MIN_COLLAPSED_COUNTS = { membership: 2, blocked: 1, deleted: 4 };
type CollapseKind = keyof typeof MIN_COLLAPSED_COUNTS;

export interface UnreadMarker {
  /** The first unread message. */
  messageId: string;
  count: number;
}

/** `messages` are those that the row displays; it is empty for the intro and dividers. */
export type TimelineRow = { key: string; messages: Message[] } & (
  | { type: 'intro' }
  | { type: 'day'; timestamp: number }
  | { type: 'unread'; count: number }
  | { type: 'bubble'; message: Message; isRunStart: boolean; isRunEnd: boolean }
  | { type: 'notice'; message: Message }
  | { type: CollapseKind }
);

export interface TimelineRowOptions {
  ownUserId: string;
  precedingMessage?: Message;
  unreadMarker?: UnreadMarker | null;
  isBlocked?(message: Message): boolean;
}

function getCollapseKind(message: Message, options: TimelineRowOptions): CollapseKind | null {
  const { body, senderId } = message;
  if (body.type === 'notice') {
    const isMembershipChange =
      body.notice.type === 'group' && ['joined', 'left'].includes(body.notice.action);
    return isMembershipChange && senderId !== options.ownUserId ? 'membership' : null;
  }
  if (options.isBlocked?.(message)) return 'blocked';
  return body.type === 'deleted' ? 'deleted' : null;
}

function listDividers(
  previous: Message | undefined,
  message: Message,
  { unreadMarker }: TimelineRowOptions,
): TimelineRow[] {
  const dividers: TimelineRow[] = [];
  // A message that stayed pending overnight can be older than the one before it.
  if (!previous || countCalendarDays(previous.sentAt, message.sentAt) > 0)
    dividers.push({ type: 'day', key: `day/${message.id}`, messages: [], timestamp: message.sentAt });
  if (unreadMarker?.messageId === message.id)
    dividers.push({ type: 'unread', key: 'unread', messages: [], count: unreadMarker.count });
  return dividers;
}

function isSameRun(previous: Message | undefined, message: Message): boolean {
  if (previous?.senderId !== message.senderId || previous.body.type === 'notice') return false;
  return message.sentAt - previous.sentAt <= MAX_RUN_GAP_MS;
}

/** The row that replaces the consecutive messages of one kind starting at `startIndex`, if there are enough. */
function findCollapsedRow(
  messages: Message[],
  startIndex: number,
  options: TimelineRowOptions,
): TimelineRow | null {
  const first = messages[startIndex];
  const kind = first && getCollapseKind(first, options);
  if (!kind) return null;
  const collapsed = [first];
  for (const message of messages.slice(startIndex + 1)) {
    if (
      getCollapseKind(message, options) !== kind ||
      listDividers(collapsed.at(-1), message, options).length > 0
    )
      break;
    collapsed.push(message);
  }
  return collapsed.length >= MIN_COLLAPSED_COUNTS[kind]
    ? { type: kind, key: first.id, messages: collapsed }
    : null;
}

/** Lays out `messages`, oldest first, as list rows. A run is one person's consecutive bubbles. */
export function buildTimelineRows(messages: Message[], options: TimelineRowOptions): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let nextIndex = 0;
  for (const [index, message] of messages.entries()) {
    if (index < nextIndex) continue;
    const previous = messages[index - 1] ?? options.precedingMessage;
    rows.push(...listDividers(previous, message, options));

    const collapsedRow = findCollapsedRow(messages, index, options);
    const rowFields = { key: message.id, messages: [message], message };
    if (collapsedRow) {
      rows.push(collapsedRow);
      nextIndex = index + collapsedRow.messages.length;
    } else if (message.body.type === 'notice') {
      rows.push({ ...rowFields, type: 'notice' });
    } else {
      const previousRow = rows.at(-1);
      const continuesRun = (!previousRow || previousRow.type === 'bubble') && isSameRun(previous, message);
      if (continuesRun && previousRow?.type === 'bubble') previousRow.isRunEnd = false;
      rows.push({ ...rowFields, type: 'bubble', isRunStart: !continuesRun, isRunEnd: true });
    }
  }
  return rows;
}

export function findMessageRowIndex(rows: TimelineRow[], messageId: string | null): number {
  return rows.findIndex((row) => row.messages.some(({ id }) => id === messageId));
}
