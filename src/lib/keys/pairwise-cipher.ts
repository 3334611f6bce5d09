import { claimPrekeyBundlesEndpoint, type PrekeyBundle, type PublicDevice } from '@protocol/devices';
import type { AddressedEnvelope, ControlHeader, EntryHeader, Sender } from '@protocol/entries';
import { ERRORS, matchesError } from '@protocol/errors';
import { MINUTE_MS } from '@protocol/limits';
import pLimit from 'p-limit';
import { runInSlices } from '../async/run-in-slices';
import type { ClientCore } from '../client/client-core';
import { encodePairwiseAssociatedData } from '../e2ee/associated-data';
import { CryptoError } from '../e2ee/crypto-error';
import { decodePairwiseEnvelope } from '../e2ee/pairwise-envelope';
import {
  activateSession,
  createInboundSession,
  createOutboundSession,
  decryptWithSessions,
  encryptWithSessions,
  hasUsableSession,
  type Session,
} from '../e2ee/sesame';
import { defineCollection } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';
import { pinnedDevices, trustDevice } from './pinned-devices';
import { deleteOneTimePrekey, getHandshakePrekeys } from './prekeys';

// Sized so that one slice stays within about two frames.
const HANDSHAKES_PER_SLICE = 24;
const ENCRYPTIONS_PER_SLICE = 128;
const MIN_RENEWAL_INTERVAL_MS = MINUTE_MS;

interface DeviceSessions {
  sessions: Session[];
  /** The next envelope to this device starts a new session. */
  needsRenewal?: boolean;
  renewalRequestedAt?: number;
}

/** By remote device id. */
export const deviceSessions = defineCollection<DeviceSessions>('deviceSessions');

/** One device with an invalid bundle or a changed identity must not stop the message to everyone else. */
async function skipInvalidDevice(processDevice: () => void | Promise<void>): Promise<void> {
  try {
    await processDevice();
  } catch (error) {
    if (!(error instanceof CryptoError)) throw error;
  }
}

/** Encrypts to and decrypts from single devices, and keeps their sessions in the store. */
export class PairwiseCipher {
  // Concurrent callers would each spend a one-time prekey on the same device.
  private readonly runSetupSerially = pLimit(1);

  constructor(private readonly core: ClientCore) {}

  /** `conversationId` is the conversation shared with the devices, or null for the user's own devices. */
  async establishSessions(conversationId: string | null, deviceIds: string[]): Promise<void> {
    if ((await this.listDevicesWithoutSession(deviceIds)).length === 0) return;
    await this.runSetupSerially(async () => {
      const missingIds = await this.listDevicesWithoutSession(deviceIds);
      if (missingIds.length === 0) return;
      const bundles = await this.core.rest.callEndpoint(claimPrekeyBundlesEndpoint, {
        conversationId,
        deviceIds: missingIds,
      });
      await this.startSessions(bundles);
    });
  }

  /** Ratchet state is committed before this returns. A device without a valid bundle gets no envelope. */
  async encryptForDevices(
    header: EntryHeader | ControlHeader,
    deviceIds: string[],
    plaintext: Uint8Array,
  ): Promise<AddressedEnvelope[]> {
    await this.establishSessions(header.conversationId, deviceIds).catch((error: unknown) => {
      // A deletion passes a block, and every device that received its target already has a session.
      if (header.kind !== 'delete' || !matchesError(error, ERRORS.messagesRefused)) throw error;
    });
    const envelopes: AddressedEnvelope[] = [];
    await this.core.store.runTransaction((transaction) =>
      runInSlices(deviceIds, ENCRYPTIONS_PER_SLICE, async (deviceId) => {
        const record = await transaction.getRecord(deviceSessions, deviceId);
        if (!record?.sessions.length) return;
        const associatedData = encodePairwiseAssociatedData({ ...header, ...this.core.sender }, deviceId);
        const { sessions, envelope } = encryptWithSessions(record.sessions, plaintext, associatedData);
        transaction.putRecord(deviceSessions, deviceId, { ...record, sessions });
        envelopes.push({ deviceId, envelope });
      }),
    );
    return envelopes;
  }

  /** Throws a CryptoError, and writes nothing, unless the envelope is authentic. */
  async decryptEnvelope(
    transaction: StoreTransaction,
    header: (EntryHeader | ControlHeader) & Sender,
    encodedEnvelope: string,
  ): Promise<Uint8Array> {
    const pinned = await transaction.getRecord(pinnedDevices, header.senderDeviceId);
    if (pinned && pinned.userId !== header.senderId)
      throw new CryptoError(`device ${header.senderDeviceId} is not pinned to senderId`);

    const envelope = decodePairwiseEnvelope(encodedEnvelope);
    const { handshake } = envelope;
    const record = (await transaction.getRecord(deviceSessions, header.senderDeviceId)) ?? { sessions: [] };
    const associatedData = encodePairwiseAssociatedData(header, this.core.device.id);

    let result: { sessions: Session[]; plaintext: Uint8Array };
    if (handshake && !record.sessions.some(({ ephemeralKey }) => ephemeralKey === handshake.ephemeralKey)) {
      const remoteDevice = {
        id: header.senderDeviceId,
        userId: header.senderId,
        identity: handshake.identity,
      };
      const prekeys = await getHandshakePrekeys(transaction, handshake);
      const now = this.core.serverTime.now();
      const session = createInboundSession({
        ownDevice: this.core.device,
        remoteDevice,
        handshake,
        ...prekeys,
        now,
      });
      result = decryptWithSessions([session, ...record.sessions], envelope, associatedData);
      await trustDevice(transaction, remoteDevice);
      deleteOneTimePrekey(transaction, handshake);
    } else {
      result = decryptWithSessions(record.sessions, envelope, associatedData);
    }
    transaction.putRecord(deviceSessions, header.senderDeviceId, { ...record, sessions: result.sessions });
    return result.plaintext;
  }

  /** Makes the next envelope to the device start a new session. Returns false when rate-limited. */
  async requestRenewal(transaction: StoreTransaction, deviceId: string): Promise<boolean> {
    const now = this.core.serverTime.now();
    const record = (await transaction.getRecord(deviceSessions, deviceId)) ?? { sessions: [] };
    if (now - (record.renewalRequestedAt ?? 0) < MIN_RENEWAL_INTERVAL_MS) return false;
    transaction.putRecord(deviceSessions, deviceId, {
      ...record,
      needsRenewal: true,
      renewalRequestedAt: now,
    });
    return true;
  }

  private async listDevicesWithoutSession(deviceIds: string[]): Promise<string[]> {
    const records = await this.core.store.getRecords(deviceSessions, deviceIds);
    return deviceIds.filter((deviceId) => {
      const record = records.get(deviceId);
      return !record || record.needsRenewal || !hasUsableSession(record.sessions, this.core.serverTime.now());
    });
  }

  /** Handshakes read no stored state, so they run outside the store's queue and share one commit. */
  private async startSessions(bundles: PrekeyBundle[]): Promise<void> {
    const { device: ownDevice, serverTime, store } = this.core;
    const started: { device: PublicDevice; session: Session }[] = [];
    await runInSlices(bundles, HANDSHAKES_PER_SLICE, (bundle) =>
      skipInvalidDevice(() => {
        started.push({
          device: bundle.device,
          session: createOutboundSession(ownDevice, bundle, serverTime.now()),
        });
      }),
    );

    await store.runTransaction(async (transaction) => {
      await transaction.getRecords(
        pinnedDevices,
        started.map(({ device }) => device.id),
      );
      for (const { device, session } of started) {
        await skipInvalidDevice(async () => {
          await trustDevice(transaction, device);
          const record = await transaction.getRecord(deviceSessions, device.id);
          const sessions = activateSession(record?.sessions ?? [], session);
          transaction.putRecord(deviceSessions, device.id, { ...record, sessions, needsRenewal: false });
        });
      }
    });
  }
}
