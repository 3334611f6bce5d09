import { DAY_MS, MINUTE_MS } from '@protocol/limits';
import { expect, test } from 'vitest';
import type { Message, MessageBody } from '../storage/stored-message';
import { buildTimelineRows, type TimelineRowOptions } from './timeline-rows';

const NOON = new Date(2027, 0, 8, 12).getTime();
let lastSeq = 0;

function createMessage(senderId: string, fields: Partial<Message> = {}): Message {
  const seq = ++lastSeq;
  const body: MessageBody = { type: 'content', content: { text: 'hi' } };
  return {
    id: `id-${seq}`,
    conversationId: 'chat',
    senderId,
    senderDeviceId: null,
    seq,
    sortKey: seq,
    sentAt: NOON,
    sendState: 'sent',
    body,
    ...fields,
  };
}

function createJoinNotice(actorId: string) {
  return createMessage(actorId, {
    body: { type: 'notice', notice: { type: 'group', action: 'joined', actorId } },
  });
}

function buildRows(messages: Message[], options: Partial<TimelineRowOptions> = {}) {
  return buildTimelineRows(messages, { ownUserId: 'me', ...options });
}

function listRowTypes(messages: Message[], options?: Partial<TimelineRowOptions>) {
  return buildRows(messages, options).map(({ type }) => type);
}

function listRunStarts(messages: Message[], options?: Partial<TimelineRowOptions>) {
  return buildRows(messages, options).flatMap((row) => (row.type === 'bubble' ? [row.isRunStart] : []));
}

test('each day starts with a label', () => {
  const messages = [
    createMessage('ivo'),
    createMessage('ivo'),
    createMessage('ivo', { sentAt: NOON + DAY_MS }),
  ];
  expect(listRowTypes(messages)).toEqual(['day', 'bubble', 'bubble', 'day', 'bubble']);
});

test('a run ends when the sender changes', () => {
  const rows = buildRows([createMessage('ivo'), createMessage('ivo'), createMessage('mei')]);
  expect(rows.slice(1)).toMatchObject([
    { isRunStart: true, isRunEnd: false },
    { isRunStart: false, isRunEnd: true },
    { isRunStart: true, isRunEnd: true },
  ]);
});

test('a run ends after a pause', () => {
  expect(
    listRunStarts([createMessage('ivo'), createMessage('ivo', { sentAt: NOON + 6 * MINUTE_MS })]),
  ).toEqual([true, true]);
});

test('the first row continues the day and the run of precedingMessage', () => {
  const precedingMessage = createMessage('ivo');
  expect(buildRows([createMessage('ivo')], { precedingMessage })).toMatchObject([
    { type: 'bubble', isRunStart: false },
  ]);
});

test('the unread divider precedes the first unread message', () => {
  const messages = [createMessage('ivo'), createMessage('ivo')];
  const unreadMarker = { messageId: messages[1].id, count: 1 };
  expect(listRowTypes(messages, { unreadMarker })).toEqual(['day', 'bubble', 'unread', 'bubble']);
});

test("consecutive join notices collapse, except the user's own", () => {
  expect(listRowTypes(['ivo', 'mei', 'me', 'leo'].map(createJoinNotice))).toEqual([
    'day',
    'membership',
    'notice',
    'notice',
  ]);
});

test('consecutive blocked messages collapse into one row', () => {
  const messages = [createMessage('spammer'), createMessage('spammer'), createMessage('ivo')];
  const isBlocked = ({ senderId }) => senderId === 'spammer';
  expect(listRowTypes(messages, { isBlocked })).toEqual(['day', 'blocked', 'bubble']);
});

test.each([
  [3, ['day', 'bubble', 'bubble', 'bubble']],
  [4, ['day', 'deleted']],
])('%i consecutive tombstones give the rows %j', (count, expectedTypes) => {
  const messages = Array.from({ length: count }, () => createMessage('ivo', { body: { type: 'deleted' } }));
  expect(listRowTypes(messages)).toEqual(expectedTypes);
});
