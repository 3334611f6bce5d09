import { splitIntoChunks } from '@protocol/collections';
import type { Control, MailboxItem, MemberEntry } from '@protocol/entries';
import { LIMITS } from '@protocol/limits';
import { entryPayloadSchema } from '@protocol/message-content';
import { emptySchema } from '@protocol/primitives';
import { fetchMailboxRequest, type MailboxRow } from '@protocol/streams';
import type { z } from 'zod';
import { runInSlices } from '../async/run-in-slices';
import type { ClientCore } from '../client/client-core';
import { recordSeenDevices } from '../conversations/rosters';
import { conversations } from '../conversations/stored-conversations';
import type { Controls } from '../delivery/controls';
import type { Receipts } from '../delivery/receipts';
import { CryptoError } from '../e2ee/crypto-error';
import { decodePlaintext } from '../e2ee/plaintext';
import type { PairwiseCipher } from '../keys/pairwise-cipher';
import { applyEntry, applyErasedEntry, applyNoticeEntry, prefetchEntryState } from '../messages/apply-entry';
import { enqueueControl } from '../outbox/outbox-items';
import { defineCollection, getRecordKey } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';
import type { DirectRepair } from './direct-repair';
import { drainPages } from '../async/drain-pages';
import { isolateItemFailure } from './isolate-item-failure';

/** A commit rewrites most index pages whatever its size, but other writers wait for the whole transaction. */
export const ITEMS_PER_TRANSACTION = LIMITS.streamPageRows;
/** Bounds how long decryption keeps the JavaScript thread. */
export const ITEMS_PER_SLICE = 100;

/** By `getReceivedItemId`. A repeat must be dropped before decryption, where it would look like a broken session. */
const receivedItems = defineCollection<true>('receivedItems');

function getReceivedItemId(item: MailboxItem): string {
  // The server keeps entry ids unique, but not control ids.
  return item.kind === 'control' ? `${item.senderDeviceId}/${item.id}` : item.id;
}

/** Stores the device's pairwise stream, and acknowledges rows only after they are committed. */
export class MailboxReader {
  constructor(
    private readonly core: ClientCore,
    private readonly pairwise: PairwiseCipher,
    private readonly controls: Controls,
    private readonly repair: DirectRepair,
    private readonly receipts: Receipts,
    private readonly ensureConversations: (conversationIds: string[]) => Promise<void>,
  ) {}

  drainMailbox(): Promise<void> {
    return drainPages<z.output<typeof fetchMailboxRequest.output>>({
      fetchPage: (previousPage) => {
        const afterRowId = previousPage?.rows.at(-1)?.rowId ?? 0;
        return this.core.socket.sendRequest(fetchMailboxRequest, { afterRowId }, LIMITS.streamPageBytes);
      },
      processPage: ({ rows }) => this.storeRows(rows),
    });
  }

  async storeRows(rows: MailboxRow[]): Promise<void> {
    await this.ensureConversations(rows.flatMap(({ item }) => item.conversationId ?? []));
    for (const chunk of splitIntoChunks(rows, ITEMS_PER_TRANSACTION)) {
      const items = chunk.map(({ item }) => item);
      await this.core.store.runTransaction(async (transaction) => {
        const entries = items.filter((item) => item.kind !== 'control' && item.kind !== 'notice');
        await prefetchEntryState(
          transaction,
          entries,
          items.map((item) => getRecordKey(receivedItems, getReceivedItemId(item))),
        );
        await runInSlices(items, ITEMS_PER_SLICE, (item) =>
          isolateItemFailure(this.core, this.receiveItem(transaction, item)),
        );
      });
      const watermarks = items.flatMap((item) => (item.kind === 'control' ? [] : [item]));
      this.receipts.reportDelivered(
        chunk.map(({ rowId }) => rowId),
        watermarks,
      );
    }
  }

  private async receiveItem(transaction: StoreTransaction, item: MailboxItem): Promise<void> {
    if (await transaction.getRecord(receivedItems, getReceivedItemId(item))) return;
    transaction.putRecord(receivedItems, getReceivedItemId(item), true);
    if (item.kind === 'notice') await applyNoticeEntry(transaction, item);
    else if (item.kind === 'control') await this.receiveControl(transaction, item);
    else await this.receiveDirectEntry(transaction, item);
  }

  /** The server cannot file a third person's words, or a pairwise entry of a group, under a direct chat. */
  private async isDirectParticipant(
    transaction: StoreTransaction,
    { conversationId, senderId }: MemberEntry | Control,
  ): Promise<boolean> {
    const conversation = await transaction.getRecord(conversations, conversationId ?? '');
    return (
      conversation?.kind === 'direct' && (senderId === conversation.peer.id || senderId === this.core.userId)
    );
  }

  /** Returns null when the envelope does not decrypt. */
  private async decryptItem(
    transaction: StoreTransaction,
    item: MemberEntry | Control,
    envelope: string,
  ): Promise<Uint8Array | null> {
    try {
      return await this.pairwise.decryptEnvelope(transaction, item, envelope);
    } catch (error) {
      if (error instanceof CryptoError) return null;
      throw error;
    }
  }

  private async receiveDirectEntry(transaction: StoreTransaction, entry: MemberEntry): Promise<void> {
    if (!(await this.isDirectParticipant(transaction, entry))) return;
    const { envelope, ...header } = entry;
    if (envelope === null) return applyErasedEntry(this.core, transaction, header);

    // A device that the server left out of the roster still gets its notice.
    const sighting = {
      devices: [{ id: entry.senderDeviceId, userId: entry.senderId }],
      snapshotSeq: entry.seq,
    };
    await recordSeenDevices(transaction, entry.conversationId, sighting, entry.sentAt);
    const plaintext = await this.decryptItem(transaction, entry, envelope);
    if (plaintext)
      await applyEntry(this.core, transaction, header, decodePlaintext(plaintext, entryPayloadSchema));
    else await this.repair.startRepair(transaction, header);
  }

  private async receiveControl(transaction: StoreTransaction, control: Control): Promise<void> {
    if (control.scope === 'direct' && !(await this.isDirectParticipant(transaction, control))) return;
    const plaintext = await this.decryptItem(transaction, control, control.envelope);
    if (plaintext) return this.controls.dispatchControl(transaction, control, plaintext);

    // An empty control carries the new handshake, so that the sender's next envelope decrypts.
    if (await this.pairwise.requestRenewal(transaction, control.senderDeviceId)) {
      const { scope, conversationId, callId, senderDeviceId } = control;
      const address = {
        conversationId: conversationId ?? undefined,
        callId: callId ?? undefined,
        deviceIds: [senderDeviceId],
      };
      await enqueueControl(transaction, { type: 'sessionRenewal', scope, schema: emptySchema }, {}, address);
    }
  }
}
