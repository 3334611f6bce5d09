import type { Control, EntryHeader } from '@protocol/entries';
import { DAY_MS } from '@protocol/limits';
import type { ClientCore } from '../client/client-core';
import { listRecipientDeviceIds, type StoredRoster } from '../conversations/rosters';
import { buildControl, type Controls } from '../delivery/controls';
import { encodeGroupAssociatedData } from '../e2ee/associated-data';
import { encryptWithSenderKey, generateSenderKey, type SenderKey } from '../e2ee/sender-key';
import type { Chain } from '../e2ee/symmetric-ratchet';
import { enqueueControl } from '../outbox/outbox-items';
import { defineCollection } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';
import { getReceivingChainId, receivingChains } from './receiving-chains';
import { takeRepairAttempt } from './repair-limit';
import { senderKeyControl, senderKeyRequestControl } from './sender-key-controls';

const ROTATION_INTERVAL_MS = 7 * DAY_MS;
// Counted from creation: a key is in use for at most one rotation interval.
const GRANT_RETENTION_MS = ROTATION_INTERVAL_MS + 30 * DAY_MS;

interface OwnSenderKey extends SenderKey {
  createdAt: number;
  /** The roster version whose devices all hold the key. */
  distributedRosterVersion: number | null;
}

/** Who was given a key, and from which position. Kept apart so that an ordinary send does not rewrite it. */
interface SenderKeyGrants {
  createdAt: number;
  grants: { chain: Chain; deviceIds: string[]; isAcknowledged: boolean }[];
}

/** By group id. */
const ownSenderKeys = defineCollection<OwnSenderKey>('ownSenderKeys');
/** By `${groupId}/${keyId}`. */
const senderKeyGrants = defineCollection<SenderKeyGrants>('senderKeyGrants');

/** Owns this device's sender keys. The outbox calls it for one entry of a group at a time. */
export class GroupEncryptor {
  private lastPrunedAt = 0;

  constructor(
    private readonly core: ClientCore,
    private readonly controls: Controls,
  ) {
    controls.addHandler(senderKeyRequestControl, (transaction, { keyId }, control) =>
      this.resendKey(transaction, keyId, control),
    );
    core.events.synced.addListener(() => core.runInBackground(this.pruneGrants()));
  }

  async encryptEntry(header: EntryHeader, roster: StoredRoster, plaintext: Uint8Array): Promise<string> {
    const groupId = header.conversationId;
    const stored = await this.core.store.getRecord(ownSenderKeys, groupId);
    const isReady = stored?.distributedRosterVersion === roster.version && !this.isExpired(stored);
    const senderKey = isReady ? stored : await this.distributeKey(groupId, roster);

    const associatedData = encodeGroupAssociatedData({ ...header, ...this.core.sender });
    return this.core.store.runTransaction((transaction) => {
      const { chain, envelope } = encryptWithSenderKey(
        senderKey,
        this.core.device.signingPrivateKey,
        plaintext,
        associatedData,
      );
      transaction.putRecord(ownSenderKeys, groupId, {
        ...senderKey,
        chain,
        distributedRosterVersion: roster.version,
      });
      return envelope;
    });
  }

  private isExpired({ createdAt }: OwnSenderKey): boolean {
    return this.core.serverTime.now() - createdAt >= ROTATION_INTERVAL_MS;
  }

  private async distributeKey(groupId: string, roster: StoredRoster): Promise<OwnSenderKey> {
    const { store } = this.core;
    const recipientIds = listRecipientDeviceIds(this.core, roster);
    const { senderKey, grants } = await store.runTransaction((transaction) =>
      this.selectKey(transaction, groupId, new Set(recipientIds)),
    );
    const acknowledgedGrants = grants.filter(({ isAcknowledged }) => isAcknowledged);
    const holderIds = new Set(acknowledgedGrants.flatMap((grant) => grant.deviceIds));
    const deviceIds = recipientIds.filter((id) => !holderIds.has(id));
    if (deviceIds.length === 0) return senderKey;

    const { keyId, chain, createdAt } = senderKey;
    const saveGrant = (isAcknowledged: boolean): Promise<void> =>
      store.runTransaction((transaction) => {
        const record = { createdAt, grants: [...acknowledgedGrants, { chain, deviceIds, isAcknowledged }] };
        transaction.putRecord(senderKeyGrants, `${groupId}/${keyId}`, record);
      });
    // Recorded before sending: a device that may hold the key must force a rotation when it goes.
    await saveGrant(false);
    await this.controls.sendControl(
      buildControl(senderKeyControl, { keyId, chain }, { conversationId: groupId, deviceIds }),
    );
    await saveGrant(true);
    return senderKey;
  }

  /** Keeps the current key unless it has expired or a device that was given it has gone. */
  private async selectKey(
    transaction: StoreTransaction,
    groupId: string,
    recipientIds: Set<string>,
  ): Promise<{ senderKey: OwnSenderKey; grants: SenderKeyGrants['grants'] }> {
    const current = await transaction.getRecord(ownSenderKeys, groupId);
    if (current && !this.isExpired(current)) {
      const grants =
        (await transaction.getRecord(senderKeyGrants, `${groupId}/${current.keyId}`))?.grants ?? [];
      if (grants.every(({ deviceIds }) => deviceIds.every((id) => recipientIds.has(id))))
        return { senderKey: current, grants };
    }

    const senderKey = {
      ...generateSenderKey(),
      createdAt: this.core.serverTime.now(),
      distributedRosterVersion: null,
    };
    transaction.putRecord(ownSenderKeys, groupId, senderKey);
    // This device reads its own entries back from the log, like everyone else's.
    const ownChainId = getReceivingChainId(groupId, this.core.device.id, senderKey.keyId);
    transaction.putRecord(receivingChains, ownChainId, { chain: senderKey.chain, skippedKeys: [] });
    return { senderKey, grants: [] };
  }

  private async resendKey(
    transaction: StoreTransaction,
    keyId: string,
    { conversationId, senderDeviceId }: Control,
  ): Promise<void> {
    const record = await transaction.getRecord(senderKeyGrants, `${conversationId}/${keyId}`);
    const grant = record?.grants.find(({ deviceIds }) => deviceIds.includes(senderDeviceId));
    if (!grant || !conversationId) return;
    if (
      await takeRepairAttempt(
        transaction,
        'response',
        `${senderDeviceId}/${keyId}`,
        this.core.serverTime.now(),
      )
    ) {
      await enqueueControl(
        transaction,
        senderKeyControl,
        { keyId, chain: grant.chain },
        { conversationId, deviceIds: [senderDeviceId] },
      );
    }
  }

  /** A grant holds an early chain key, so keeping it would keep old entries decryptable. */
  private async pruneGrants(): Promise<void> {
    const now = this.core.serverTime.now();
    if (now - this.lastPrunedAt < DAY_MS) return;
    this.lastPrunedAt = now;
    await this.core.store.runTransaction(async (transaction) => {
      for (const [id, { createdAt }] of await transaction.listRecords(senderKeyGrants)) {
        if (now - createdAt >= GRANT_RETENTION_MS) transaction.deleteRecord(senderKeyGrants, id);
      }
    });
  }
}
