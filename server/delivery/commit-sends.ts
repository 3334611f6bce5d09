import { ENTRY_ERRORS, type SendReceipt } from '@protocol/entries';
import { ApiError } from '@protocol/errors';
import { sql } from 'kysely';
import { insertBlobReferences, lockReferableBlobs } from '../blobs/references';
import { loadRoster } from '../conversations/rosters';
import type { Transaction } from '../database/transaction';
import { buildAcceptedSend, type AcceptedSend } from './accepted-send';
import { announceEntryAgain } from './announcements';
import { eraseMessages } from './erasure';
import type { SendFacts, SendRequest, StoredEntry } from './send-facts';
import { findSendRefusal } from './send-rules';
import { writeEntries } from './write-entries';

export type SendResult = SendReceipt | ApiError;

function toStoredEntry({ entry }: AcceptedSend): StoredEntry {
  const { id, conversationId, seq, kind, senderId, senderDeviceId, sentAt } = entry;
  return { id, conversationId, seq, kind, senderId, senderDeviceId, sentAt, isDeleted: false };
}

async function writeAcceptedSends(transaction: Transaction, sends: AcceptedSend[]): Promise<void> {
  const { database } = transaction;
  await writeEntries(transaction, sends);

  const references = sends.flatMap(({ entry }) =>
    entry.blobIds.map((blobId) => ({ holderId: entry.id, blobId })),
  );
  await insertBlobReferences(database, 'entry', references);

  const newContacts = sends.flatMap(({ entry, facts: { direct } }) =>
    entry.kind === 'message' && direct && !direct.isPeerContact
      ? [{ ownerId: entry.senderId, contactId: direct.peerId }]
      : [],
  );
  if (newContacts.length > 0) {
    await sql`
      insert into contacts (owner_id, contact_id)
      select * from json_to_recordset(${JSON.stringify(newContacts)}) as contact ("ownerId" uuid, "contactId" uuid)
      on conflict do nothing`.execute(database);
  }

  for (const { entry } of sends) {
    if (entry.kind === 'delete' && entry.targetId)
      await eraseMessages(database, entry.conversationId, [entry.targetId]);
  }
}

/** Decides and stores a batch of sends. A refusal affects only its own request. */
export async function commitSends(
  transaction: Transaction,
  requests: SendRequest[],
  factsByIndex: SendFacts[],
): Promise<SendResult[]> {
  const { database } = transaction;
  const now = transaction.now.getTime();
  const referableBlobIds = await lockReferableBlobs(
    database,
    requests.flatMap(({ header }) => header.blobIds),
  );

  // These two maps also take in the batch's own entries, so that later requests see earlier ones.
  const entriesById = new Map<string, StoredEntry>(
    factsByIndex.flatMap(({ storedEntries }) => storedEntries ?? []).map((entry) => [entry.id, entry]),
  );
  const lastSeqByConversation = new Map<string, number>();
  const acceptedSends: AcceptedSend[] = [];

  async function decideSend(request: SendRequest, facts: SendFacts): Promise<SendResult> {
    const { id, conversationId, kind, targetId } = request.header;
    const original = entriesById.get(id);
    if (original) {
      const isRepeat =
        original.senderDeviceId === request.caller.deviceId && original.conversationId === conversationId;
      if (!isRepeat) return new ApiError(ENTRY_ERRORS.entryIdTaken);
      const { direct } = facts;
      await announceEntryAgain(
        transaction,
        id,
        direct && [...direct.peerDeviceIds, ...direct.otherOwnDeviceIds],
      );
      return { seq: original.seq, sentAt: original.sentAt };
    }

    const target = targetId === null ? undefined : entriesById.get(targetId);
    const refusal = findSendRefusal({ request, facts, target, referableBlobIds, now });
    if (refusal === ENTRY_ERRORS.staleRoster)
      return new ApiError(refusal, await loadRoster(database, conversationId));
    if (refusal) return new ApiError(refusal);

    const receipt = { seq: (lastSeqByConversation.get(conversationId) ?? facts.lastSeq) + 1, sentAt: now };
    const send = buildAcceptedSend(request, facts, receipt);
    lastSeqByConversation.set(conversationId, receipt.seq);
    entriesById.set(id, toStoredEntry(send));
    if (target && kind === 'delete') target.isDeleted = true;
    acceptedSends.push(send);
    return receipt;
  }

  const results: SendResult[] = [];
  for (const [index, request] of requests.entries()) {
    const facts = factsByIndex[index];
    if (!facts) throw new Error(`factsByIndex has no facts for request ${index}`);
    results.push(await decideSend(request, facts));
  }
  if (acceptedSends.length > 0) await writeAcceptedSends(transaction, acceptedSends);
  return results;
}
