import { groupBy } from '@protocol/collections';
import type { SendReceipt } from '@protocol/entries';
import { sql } from 'kysely';
import QuickLRU from 'quick-lru';
import type { ServerContext } from '../context';
import { buildAcceptsContact } from '../privacy/relationships';
import { buildAcceptedSend, type AcceptedSend } from './accepted-send';
import { buildMailboxInsert, serializeMailboxWrites } from './mailbox';
import type { SendFacts, SendRequest } from './send-facts';
import { findSendRefusal } from './send-rules';
import { announceEntryWrites, listMailboxWrites } from './write-entries';

const CACHE_SIZE = 10_000;
const NO_BLOB_IDS = new Set<string>();

// The roster version covers membership and devices. Blocks and policies have no version, so they are read again.
const INSERT_MESSAGES = sql`
  with verified as (
    update conversations set last_seq = seq, last_message_at = $3, changed_xid = default
    from json_to_recordset($1) as message (
      "entryId" uuid, "conversationId" uuid, seq integer, "rosterVersion" integer,
      "senderId" uuid, "senderDeviceId" uuid, "peerId" uuid, envelope text)
    where id = "conversationId" and last_seq = seq - 1 and roster_version = "rosterVersion"
      and ("peerId" is null or ${buildAcceptsContact(sql`"peerId"`, sql`"senderId"`, 'message')})
    returning message.*
  ), new_entries as (
    insert into entries (id, conversation_id, seq, kind, sender_id, sender_device_id, sent_at, envelope)
    select "entryId", "conversationId", seq, 'message', "senderId", "senderDeviceId", $3, envelope from verified
  ), new_rows as (${buildMailboxInsert(sql`$2`, sql`"itemId" = any(array(select "entryId" from verified))`)})
  select to_json(array(select "entryId" from verified)), to_json(array(select id from new_rows order by id))`;

const getSenderKey = ({ header, caller }: SendRequest): string => header.conversationId + caller.deviceId;

/**
 * Commits messages in one round trip, on the facts of each device's previous send.
 * The statement verifies those facts, so nothing has to invalidate them, in this process or another.
 */
export class SendFastPath {
  private readonly factsBySender = new QuickLRU<string, SendFacts>({ maxSize: CACHE_SIZE });
  private readonly lastSeqByConversation = new QuickLRU<string, number>({ maxSize: CACHE_SIZE });
  private readonly statementText: string;

  constructor(private readonly context: ServerContext) {
    this.statementText = INSERT_MESSAGES.compile(context.deliveryDatabase).sql;
  }

  cacheFacts(request: SendRequest, facts: SendFacts, { seq }: SendReceipt): void {
    this.factsBySender.set(getSenderKey(request), facts);
    // The receipt of a repeated send holds an earlier sequence number.
    this.lastSeqByConversation.set(request.header.conversationId, Math.max(facts.lastSeq, seq));
  }

  /** Returns the receipts of the requests that it committed. It refuses none: cached facts may be stale. */
  async commitMessages(requests: SendRequest[]): Promise<Map<SendRequest, SendReceipt>> {
    const now = this.context.clock.now();
    // The statement matches mailbox rows to messages by entry id, so an id must not repeat.
    const sendsByEntryId = new Map<string, AcceptedSend>();
    for (const [request, nextRequest] of groupBy(requests, ({ header }) => header.conversationId).values()) {
      // One statement can update a conversation only once.
      const send = request && !nextRequest ? this.acceptFromCache(request, now) : null;
      if (send && !sendsByEntryId.has(send.entry.id)) sendsByEntryId.set(send.entry.id, send);
    }

    const receipts = new Map<SendRequest, SendReceipt>();
    if (sendsByEntryId.size === 0) return receipts;
    for (const { request, entry } of await this.writeMessages([...sendsByEntryId.values()], now)) {
      this.lastSeqByConversation.set(entry.conversationId, entry.seq);
      receipts.set(request, { seq: entry.seq, sentAt: now });
    }
    return receipts;
  }

  private acceptFromCache(request: SendRequest, now: number): AcceptedSend | null {
    const facts = this.factsBySender.get(getSenderKey(request));
    const lastSeq = this.lastSeqByConversation.get(request.header.conversationId);
    if (!facts || lastSeq === undefined) return null;
    // Other kinds depend on their target, and a first message also stores a contact.
    if (request.header.kind !== 'message' || facts.direct?.isPeerContact === false) return null;
    const refusal = findSendRefusal({
      request,
      facts,
      target: undefined,
      referableBlobIds: NO_BLOB_IDS,
      now,
    });
    return refusal ? null : buildAcceptedSend(request, facts, { seq: lastSeq + 1, sentAt: now });
  }

  /** Stores and announces the sends whose facts still hold, and returns them. */
  private async writeMessages(sends: AcceptedSend[], now: number): Promise<AcceptedSend[]> {
    // Conversations are locked in id order.
    sends.sort((first, second) => (first.entry.conversationId < second.entry.conversationId ? -1 : 1));
    const records = sends.map(({ entry, rosterVersion, facts }) => {
      const { id: entryId, conversationId, seq, senderId, senderDeviceId, envelope } = entry;
      const peerId = facts.direct?.peerId;
      return { entryId, conversationId, seq, rosterVersion, senderId, senderDeviceId, peerId, envelope };
    });
    const { rows } = await this.context.deliveryPool.query<[entryIds: string[], rowIds: number[]]>({
      name: 'insert_messages',
      text: this.statementText,
      values: [
        JSON.stringify(records),
        serializeMailboxWrites(listMailboxWrites(sends)),
        new Date(now).toISOString(),
      ],
      rowMode: 'array',
    });

    const [entryIds = [], rowIds = []] = rows[0] ?? [];
    const storedIds = new Set(entryIds);
    const storedSends = sends.filter(({ entry }) => storedIds.has(entry.id));
    announceEntryWrites(this.context.realtime, storedSends, rowIds);
    return storedSends;
  }
}
