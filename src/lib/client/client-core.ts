import type { Clock } from '@protocol/clock';
import type { EntryHeader, Sender } from '@protocol/entries';
import { ERRORS, isTransientError, matchesError, type ErrorBody } from '@protocol/errors';
import { RestClient } from '../api/rest-client';
import { SocketConnection } from '../api/socket-connection';
import { EventChannel } from '../async/event-channel';
import { generateOwnDevice, type OwnDevice } from '../e2ee/device-identity';
import { loadSodium } from '../e2ee/sodium';
import { defineCollection, SINGLETON_ID } from '../storage/collection';
import type { FileStore } from '../storage/file-store';
import type { KeyValueStore } from '../storage/key-value-store';
import { LocalStore } from '../storage/local-store';
import { migrateLocalDatabase } from '../storage/migrations';
import { SealedKeyValueStore } from '../storage/sealed-key-value-store';
import { SealedTables } from '../storage/sealed-tables';
import { Sealer } from '../storage/sealer';
import type { SqlDatabase } from '../storage/sql-database';
import type { StoreChanges } from '../storage/store-changes';
import type { Message } from '../storage/stored-message';
import { ServerTime } from './server-time';

export interface ClientOptions {
  serverUrl: string;
  token: string;
  userId: string;
  /** Base64 of 32 random bytes. It seals everything in `database` and `keyValueStore`. */
  storeKey: string;
  database: SqlDatabase;
  keyValueStore: KeyValueStore;
  files: FileStore;
  clock: Clock;
  /** Receives unexpected failures of background work. */
  reportError(error: unknown): void;
}

export interface SendFailure {
  header: EntryHeader;
  /** The entry's message or target, as it was before the failure. */
  message: Message;
  error: ErrorBody;
}

export interface ClientEvents {
  storeChanged: EventChannel<StoreChanges>;
  /** An own message is about to be stored. `saved` rejects if that fails. */
  messageSaving: EventChannel<{ message: Message; saved: Promise<unknown> }>;
  /** A new unread message from someone else. Fires once per message. */
  messageReceived: EventChannel<Message>;
  /** An own entry was given up: a message is now failed, and an edit, reaction or deletion is undone. */
  sendFailed: EventChannel<SendFailure>;
  /** The device has caught up with its mailbox and logs. */
  synced: EventChannel;
}

/** The storage, transport and identity that every part of the client builds on. */
export interface ClientCore extends Pick<ClientOptions, 'userId' | 'files' | 'clock' | 'reportError'> {
  device: OwnDevice;
  /** This device's sender fields in a header. */
  sender: Sender;
  store: LocalStore;
  keyValues: SealedKeyValueStore;
  serverTime: ServerTime;
  rest: RestClient;
  socket: SocketConnection;
  events: ClientEvents;
  /** Aborts when the client closes. */
  closeSignal: AbortSignal;
  /** Reports a failure of `task`, unless it is a network failure, which the next sync makes up for. */
  runInBackground(task: Promise<unknown>): void;
  close(): Promise<void>;
}

const SESSION_ERRORS = [ERRORS.unauthorized, ERRORS.deviceRevoked, ERRORS.accountSuspended];

const ownDevices = defineCollection<OwnDevice>('ownDevice');

function loadOwnDevice(store: LocalStore, userId: string): Promise<OwnDevice> {
  return store.runTransaction(async (transaction) => {
    const storedDevice = await transaction.getRecord(ownDevices, SINGLETON_ID);
    if (storedDevice) return storedDevice;
    const device = generateOwnDevice(userId);
    transaction.putRecord(ownDevices, SINGLETON_ID, device);
    return device;
  });
}

export async function openClientCore(options: ClientOptions): Promise<ClientCore> {
  const { serverUrl, token, userId, files, clock } = options;
  await Promise.all([loadSodium(), migrateLocalDatabase(options.database)]);

  const events: ClientEvents = {
    storeChanged: new EventChannel(),
    messageSaving: new EventChannel(),
    messageReceived: new EventChannel(),
    sendFailed: new EventChannel(),
    synced: new EventChannel(),
  };
  const sealer = new Sealer(options.storeKey);
  const store = new LocalStore(new SealedTables(options.database, sealer), (changes) =>
    events.storeChanged.emitEvent(changes),
  );
  const keyValues = new SealedKeyValueStore(options.keyValueStore, sealer);
  const device = await loadOwnDevice(store, userId);
  const socket = new SocketConnection(serverUrl, token, clock);
  const closeController = new AbortController();

  function reportError(error: unknown): void {
    // The socket reports the end of a session, but a request may learn of it first.
    if (SESSION_ERRORS.some((expected) => matchesError(error, expected))) return;
    // Work that was under way when the client closed fails on the closed database.
    if (!closeController.signal.aborted) options.reportError(error);
  }

  return {
    userId,
    files,
    clock,
    device,
    sender: { senderId: userId, senderDeviceId: device.id },
    store,
    keyValues,
    serverTime: new ServerTime(clock, keyValues),
    rest: new RestClient(serverUrl, token),
    socket,
    events,
    closeSignal: closeController.signal,
    reportError,
    runInBackground(task) {
      task.catch((error: unknown) => {
        if (!isTransientError(error)) reportError(error);
      });
    },
    async close() {
      if (closeController.signal.aborted) return;
      closeController.abort();
      socket.disconnect();
      await store.close();
    },
  };
}
