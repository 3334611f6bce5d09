import { setTimeout as sleep } from 'node:timers/promises';
import { v5 as deriveUuid } from 'uuid';
import type { Client } from '@/lib/client/client';
import { conversations } from '@/lib/conversations/stored-conversations';
import { createGroup, joinGroup } from '@/lib/groups/group-actions';
import { changeMessage, sendMessage } from '@/lib/messages/message-actions';
import { loadMessages } from '@/lib/messages/message-queries';
import { SAMPLE_GROUPS, type SampleGroup, type SampleLine } from './sample-group-scripts';
import type { SampleMembers } from './sample-members';

const GROUP_ID_NAMESPACE = '6f1d1c0e-8a3b-4f57-9c1e-2b7a5d9e4c10';
const POLL_INTERVAL_MS = 10;

async function waitForCommittedMessage(client: Client, messageId: string): Promise<void> {
  for (;;) {
    const [message] = await loadMessages(client, [messageId]);
    if (message?.failure) throw new Error(`sample message ${messageId} failed: ${message.failure.code}`);
    if (message?.sendState === 'sent') return;
    await sleep(POLL_INTERVAL_MS);
  }
}

async function sendLines(members: SampleMembers, groupId: string, lines: SampleLine[]): Promise<void> {
  const messageIds: string[] = [];
  for (const { author, text, replyToIndex, reactions = [] } of lines) {
    const quotedId = replyToIndex === undefined ? undefined : messageIds[replyToIndex];
    const messageId = await sendMessage(members[author], groupId, {
      text,
      replyTo: quotedId ? { messageId: quotedId } : undefined,
    });
    await waitForCommittedMessage(members[author], messageId);
    messageIds.push(messageId);
    for (const [reactor, emoji] of reactions) {
      await waitForCommittedMessage(members[reactor], messageId);
      await changeMessage(members[reactor], messageId, { kind: 'reaction', emoji });
    }
  }
}

async function seedGroup(
  members: SampleMembers,
  { owner, joiners, lines, ...settings }: SampleGroup,
): Promise<void> {
  const groupId = deriveUuid(settings.name, GROUP_ID_NAMESPACE);
  if (await members[owner].store.getRecord(conversations, groupId)) return;
  await createGroup(members[owner], { ...settings, groupId, type: 'public', avatar: null, inviteeIds: [] });
  for (const joiner of joiners) await joinGroup(members[joiner], groupId);
  await sendLines(members, groupId, lines);
}

/** Creates each public sample group once. */
export async function seedSampleGroups(members: SampleMembers): Promise<void> {
  for (const group of SAMPLE_GROUPS) await seedGroup(members, group);
}
