import type { Control, Entry, MemberEntry } from '@protocol/entries';
import { entryPayloadSchema } from '@protocol/message-content';
import type { ClientCore } from '../client/client-core';
import type { Controls } from '../delivery/controls';
import { encodeGroupAssociatedData } from '../e2ee/associated-data';
import { CryptoError } from '../e2ee/crypto-error';
import type { MessageKey } from '../e2ee/key-types';
import { decodePlaintext } from '../e2ee/plaintext';
import {
  decodeGroupEnvelope,
  decryptGroupEnvelope,
  takeGroupMessageKey,
  type GroupEnvelope,
  type SenderKey,
} from '../e2ee/sender-key';
import type { PairwiseCipher } from '../keys/pairwise-cipher';
import { pinnedDevices } from '../keys/pinned-devices';
import { getReceivingChainId, receivingChains } from '../keys/receiving-chains';
import { hasRepairTimedOut, takeRepairAttempt } from '../keys/repair-limit';
import { senderKeyControl, senderKeyRequestControl } from '../keys/sender-key-controls';
import { applyEntry, applyErasedEntry, applyMessageEntry } from '../messages/apply-entry';
import { enqueueControl } from '../outbox/outbox-items';
import { defineCollection } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';

/** By `${receivingChainId}/${entryId}`: ciphertext that waits for its sender key. */
const entriesAwaitingKeys = defineCollection<{ entry: MemberEntry; keyId: string; failedAt: number }>(
  'entriesAwaitingKeys',
);

type DecryptionListener = (
  transaction: StoreTransaction,
  entry: MemberEntry,
  messageKey: MessageKey,
) => Promise<void>;

/** Null for an erased or malformed envelope. */
function parseEnvelope({ envelope }: MemberEntry): GroupEnvelope | null {
  try {
    return envelope === null ? null : decodeGroupEnvelope(envelope);
  } catch (error) {
    if (error instanceof CryptoError) return null;
    throw error;
  }
}

/** Decrypts and applies the entries of group logs. */
export class GroupEntryReceiver {
  private readonly decryptionListeners: DecryptionListener[] = [];

  constructor(
    private readonly core: ClientCore,
    private readonly pairwise: PairwiseCipher,
    controls: Controls,
  ) {
    controls.addHandler(senderKeyControl, (transaction, senderKey, control) =>
      this.installSenderKey(transaction, senderKey, control),
    );
    core.events.synced.addListener(() => core.runInBackground(this.repeatKeyRequests()));
  }

  /** `listener` runs in the transaction that applies the entry. */
  addDecryptionListener(listener: DecryptionListener): void {
    this.decryptionListeners.push(listener);
  }

  async hasKeysForEntries(entries: Entry[]): Promise<boolean> {
    const chainIds = new Set<string>();
    for (const entry of entries) {
      if (entry.kind === 'notice') continue;
      const envelope = parseEnvelope(entry);
      if (envelope)
        chainIds.add(getReceivingChainId(entry.conversationId, entry.senderDeviceId, envelope.keyId));
    }
    return (await this.core.store.getRecords(receivingChains, [...chainIds])).size === chainIds.size;
  }

  async receiveEntry(transaction: StoreTransaction, entry: MemberEntry): Promise<void> {
    if (entry.envelope === null) return applyErasedEntry(this.core, transaction, entry);
    const envelope = parseEnvelope(entry);
    if (!envelope) return applyEntry(this.core, transaction, entry, null);

    const chainId = getReceivingChainId(entry.conversationId, entry.senderDeviceId, envelope.keyId);
    const receiving = await transaction.getRecord(receivingChains, chainId);
    if (!receiving) {
      transaction.putRecord(entriesAwaitingKeys, `${chainId}/${entry.id}`, {
        entry,
        keyId: envelope.keyId,
        failedAt: this.core.serverTime.now(),
      });
      if (entry.kind === 'message')
        await applyMessageEntry(this.core, transaction, entry, { type: 'awaitingKeys' });
      return this.requestSenderKey(transaction, entry, envelope.keyId);
    }

    try {
      const step = takeGroupMessageKey(receiving, envelope.index);
      await this.decryptAndApply(transaction, entry, envelope, step.messageKey);
      transaction.putRecord(receivingChains, chainId, step.receiving);
    } catch (error) {
      if (!(error instanceof CryptoError)) throw error;
      await applyEntry(this.core, transaction, entry, null);
    }
  }

  /** Returns false, and writes nothing, unless the author's signature verifies and `messageKey` decrypts. */
  async receiveHistoryEntry(
    transaction: StoreTransaction,
    entry: MemberEntry,
    messageKey: MessageKey,
  ): Promise<boolean> {
    const envelope = parseEnvelope(entry);
    if (!envelope) return false;
    try {
      await this.decryptAndApply(transaction, entry, envelope, messageKey);
      return true;
    } catch (error) {
      if (error instanceof CryptoError) return false;
      throw error;
    }
  }

  private async decryptAndApply(
    transaction: StoreTransaction,
    entry: MemberEntry,
    envelope: GroupEnvelope,
    messageKey: MessageKey,
  ): Promise<void> {
    const isOwnEntry = entry.senderDeviceId === this.core.device.id;
    const author = isOwnEntry
      ? this.core.device
      : await transaction.getRecord(pinnedDevices, entry.senderDeviceId);
    if (author?.userId !== entry.senderId)
      throw new CryptoError(`device ${entry.senderDeviceId} is not pinned to senderId`);

    const plaintext = decryptGroupEnvelope(
      envelope,
      messageKey,
      author.identity.signingKey,
      encodeGroupAssociatedData(entry),
    );
    await applyEntry(this.core, transaction, entry, decodePlaintext(plaintext, entryPayloadSchema));
    for (const listener of this.decryptionListeners) await listener(transaction, entry, messageKey);
  }

  private async installSenderKey(
    transaction: StoreTransaction,
    { keyId, chain }: SenderKey,
    control: Control,
  ): Promise<void> {
    if (!control.conversationId) return;
    const chainId = getReceivingChainId(control.conversationId, control.senderDeviceId, keyId);
    if (await transaction.getRecord(receivingChains, chainId)) return;
    transaction.putRecord(receivingChains, chainId, { chain, skippedKeys: [] });

    const waiting = [...(await transaction.listRecords(entriesAwaitingKeys, chainId))];
    for (const [recordId, { entry }] of waiting.sort(
      ([, first], [, second]) => first.entry.seq - second.entry.seq,
    )) {
      transaction.deleteRecord(entriesAwaitingKeys, recordId);
      await this.receiveEntry(transaction, entry);
    }
  }

  private async requestSenderKey(
    transaction: StoreTransaction,
    { conversationId, senderDeviceId }: MemberEntry,
    keyId: string,
  ): Promise<void> {
    if (
      !(await takeRepairAttempt(
        transaction,
        'request',
        `${senderDeviceId}/${keyId}`,
        this.core.serverTime.now(),
      ))
    )
      return;
    // A broken session is the usual reason for a missing key.
    await this.pairwise.requestRenewal(transaction, senderDeviceId);
    await enqueueControl(
      transaction,
      senderKeyRequestControl,
      { keyId },
      { conversationId, deviceIds: [senderDeviceId] },
    );
  }

  private repeatKeyRequests(): Promise<void> {
    return this.core.store.runTransaction(async (transaction) => {
      for (const [recordId, { entry, keyId, failedAt }] of await transaction.listRecords(
        entriesAwaitingKeys,
      )) {
        if (hasRepairTimedOut(failedAt, this.core.serverTime.now())) {
          transaction.deleteRecord(entriesAwaitingKeys, recordId);
          await applyEntry(this.core, transaction, entry, null);
        } else {
          await this.requestSenderKey(transaction, entry, keyId);
        }
      }
    });
  }
}
