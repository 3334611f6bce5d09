import { randomUUID } from 'node:crypto';
import { entryPayloadSchema } from '@protocol/message-content';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { buildControl, type ControlDefinition } from '@/lib/delivery/controls';
import { outboxItems } from '@/lib/outbox/outbox-items';
import { connectCall } from '../support/call-client';
import { createInputArbitrary, hostileValueArbitrary } from '../support/schema-arbitraries';
import { createTestGroup } from '../support/test-groups';
import { test } from './call-fixtures';

const SAMPLING = { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: 40 };

const libraryExports = Object.values(
  import.meta.glob(['../../src/lib/**/*.ts', '!**/*.test.ts'], { eager: true }),
).flatMap(Object.values);
const CONTROLS = libraryExports.filter((value) => value?.scope && value.schema);

function sampleControlData(control: ControlDefinition, knownIds: string[]) {
  return fc.sample(fc.oneof(createInputArbitrary(control.schema, knownIds), hostileValueArbitrary), SAMPLING);
}

test.for(['direct', 'group'])(
  'malformed entries from a peer do not block a %s conversation',
  async (kind, { alice, bob, chatId }) => {
    const conversationId = kind === 'direct' ? chatId : await createTestGroup(alice, [bob]);
    const targetId = await alice.sendText(conversationId, 'target');
    const entryArbitrary = fc.record({
      kind: fc.constantFrom('message', 'edit', 'reaction'),
      payload: fc.oneof(createInputArbitrary(entryPayloadSchema, [targetId]), hostileValueArbitrary),
    });

    await alice.client.store.runTransaction((transaction) => {
      for (const [position, entry] of fc.sample(entryArbitrary, SAMPLING).entries()) {
        const header = {
          id: randomUUID(),
          conversationId,
          kind: entry.kind,
          targetId: entry.kind === 'message' ? null : targetId,
          blobIds: [],
        };
        transaction.putRecord(outboxItems, header.id, {
          type: 'entry',
          header,
          position,
          payload: { toJSON: () => entry.payload ?? null },
        });
      }
    });
    await alice.sendText(conversationId, 'afterwards');
    await expect
      .poll(() => bob.listTexts(conversationId))
      .toEqual(expect.arrayContaining(['<unreadable>', 'afterwards']));
  },
);

test.for(CONTROLS.filter(({ scope }) => scope !== 'call'))(
  'malformed $type controls do not block the mailbox',
  async (control, { createDevice, alice, bob, chatId }) => {
    const sender = control.scope === 'self' ? await createDevice(bob) : alice;
    const conversationId = control.scope === 'group' ? await createTestGroup(alice, [bob]) : chatId;
    const address = {
      conversationId: control.scope === 'self' ? undefined : conversationId,
      deviceIds: [bob.deviceId],
    };

    for (const data of sampleControlData(control, [await bob.sendText(conversationId, 'hi')]))
      await sender.client.controls.sendControl(buildControl(control, data, address));
    await alice.sendText(chatId, 'afterwards');
    await expect.poll(() => bob.listTexts(chatId)).toContain('afterwards');
  },
);

test.for(CONTROLS.filter(({ scope }) => scope === 'call'))(
  'malformed $type controls neither end the call nor block the mailbox',
  async (control, { callerApp, calleeApp, alice, bob, chatId }) => {
    await connectCall(chatId, callerApp, calleeApp);
    const { callId } = callerApp.state;
    const address = { conversationId: chatId, callId, deviceIds: [bob.deviceId] };

    for (const data of sampleControlData(control, [callId]))
      await alice.client.controls.sendControl(buildControl(control, data, address));
    await alice.sendText(chatId, 'afterwards');
    await expect.poll(() => bob.listTexts(chatId)).toContain('afterwards');
    expect(calleeApp.state.phase).toBe('active');
  },
);
