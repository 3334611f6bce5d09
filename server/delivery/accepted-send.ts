import type { MemberEntry, SendReceipt } from '@protocol/entries';
import type { SendFacts, SendRequest } from './send-facts';
import type { EntryWrite } from './write-entries';

export interface AcceptedSend extends EntryWrite {
  request: SendRequest;
  facts: SendFacts;
  entry: MemberEntry;
}

// Spelled out because object spread is many times slower, and this runs for every copy of every message.
function buildEntry(
  { header, caller }: SendRequest,
  { seq, sentAt }: SendReceipt,
  envelope: string | null,
): MemberEntry {
  const { id, conversationId, kind, targetId, blobIds } = header;
  const { userId: senderId, deviceId: senderDeviceId } = caller;
  return { id, conversationId, kind, targetId, blobIds, seq, sentAt, senderId, senderDeviceId, envelope };
}

export function buildAcceptedSend(
  request: SendRequest,
  facts: SendFacts,
  receipt: SendReceipt,
): AcceptedSend {
  const { ciphertext, rosterVersion } = request;
  const isGroupEntry = typeof ciphertext === 'string';
  const entry = buildEntry(request, receipt, isGroupEntry ? ciphertext : null);
  const mailboxWrites = isGroupEntry
    ? null
    : ciphertext.map(({ deviceId, envelope }) => ({
        deviceId,
        item: buildEntry(request, receipt, envelope),
      }));
  return { request, facts, entry, rosterVersion, mailboxWrites };
}
