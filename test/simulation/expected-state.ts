import { sql } from 'kysely';
import { expect } from 'vitest';
import { queryMessages } from '@/lib/messages/message-queries';
import type { TestDevice } from '../support/test-device';
import type { World } from './world';

/** Replays the entries that the device was entitled to, in the server's order. */
async function computeExpectedMessages({ server, payloads }: World, { deviceId }: TestDevice) {
  const { rows } = await sql`
    select id, kind, sender_id, target_id, is_deleted from entries join entitlements on entry_id = id
    where device_id = ${deviceId} and kind <> 'notice' order by conversation_id, seq`.execute(
    server.context.database,
  );

  const messages = new Map();
  for (const { id, kind, senderId, targetId, isDeleted } of rows) {
    const payload = payloads.get(id);
    const target = messages.get(targetId);
    if (kind === 'message')
      messages.set(id, {
        id,
        isErased: isDeleted,
        state: { content: { ...payload.content }, reactions: {} },
      });
    else if (!target || target.state === 'deleted') continue;
    else if (kind === 'delete') target.state = 'deleted';
    else if (kind === 'edit') target.state.content.text = payload.text;
    else target.state.reactions[senderId] = payload.emoji;
  }
  // A message that was deleted after the device's user left is erased only if the device had not fetched it yet.
  return [...messages.values()].map(({ id, isErased, state }) => ({
    id,
    state: isErased && state !== 'deleted' ? expect.toBeOneOf(['deleted', expect.any(Object)]) : state,
  }));
}

function describeState({ body, reactions = {} }) {
  if (body.type !== 'content') return body.type;
  return {
    content: body.content,
    reactions: Object.fromEntries(Object.entries(reactions).map(([userId, { emoji }]) => [userId, emoji])),
  };
}

/** Returns how many messages it compared. */
export async function assertDeviceState(world: World, device: TestDevice) {
  const messages = await queryMessages(
    device.client,
    "category <> 'notice' order by conversation_id, sort_key",
    [],
  );
  const sentMessages = messages.filter(({ sendState }) => sendState === 'sent');
  expect(sentMessages.map((message) => ({ id: message.id, state: describeState(message) }))).toEqual(
    await computeExpectedMessages(world, device),
  );

  // The only reason for a message to stay unsent is that its author had left the group.
  expect(
    messages.filter(({ sendState, failure }) => sendState !== 'sent' && failure?.code !== 'notMember'),
  ).toEqual([]);
  const ownIds = [...world.authors].filter(([, author]) => author === device).map(([id]) => id);
  expect(messages.map(({ id }) => id)).toEqual(expect.arrayContaining(ownIds));
  return sentMessages.length;
}
