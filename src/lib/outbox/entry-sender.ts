import { CONVERSATION_ERRORS, rosterSchema, type Conversation } from '@protocol/conversations';
import {
  ENTRY_ERRORS,
  missingBlobsDetailsSchema,
  sendMessageRequest,
  setReactionRequest,
  type SendEntryInput,
  type SendReceipt,
} from '@protocol/entries';
import { ApiError, ERRORS, matchesError } from '@protocol/errors';
import { SECOND_MS } from '@protocol/limits';
import type { ClientCore } from '../client/client-core';
import { listRecipientDeviceIds, loadRoster, saveRoster, type StoredRoster } from '../conversations/rosters';
import { conversations } from '../conversations/stored-conversations';
import { encodePlaintext } from '../e2ee/plaintext';
import type { GroupEncryptor } from '../keys/group-encryptor';
import type { PairwiseCipher } from '../keys/pairwise-cipher';
import type { OutgoingEntry } from './outbox-items';

const MAX_IMMEDIATE_RETRIES = 8;

/** Both methods reject with `ERRORS.offline` to keep the entry pending, and with a refusal to fail it. */
export interface BlobUploader {
  /** Uploads those of `blobIds` that were made on this device and are not on the server yet. */
  uploadBlobs(blobIds: string[], signal?: AbortSignal): Promise<void>;
  /** Uploads the local copies of blobs that the server reported missing. */
  uploadBlobsAgain(blobIds: string[], signal?: AbortSignal): Promise<void>;
}

/** Encrypts one entry for the current roster and transmits it. */
export class EntrySender {
  constructor(
    private readonly core: ClientCore,
    private readonly pairwise: PairwiseCipher,
    private readonly groupEncryptor: GroupEncryptor,
    private readonly blobUploader: BlobUploader,
  ) {}

  async sendEntry(entry: OutgoingEntry, signal: AbortSignal): Promise<SendReceipt> {
    if (entry.header.blobIds.length > 0) await this.blobUploader.uploadBlobs(entry.header.blobIds, signal);
    try {
      return await this.sendToCurrentRoster(entry, signal);
    } catch (error) {
      if (!matchesError(error, ENTRY_ERRORS.blobsMissing)) throw error;
      await this.blobUploader.uploadBlobsAgain(
        missingBlobsDetailsSchema.parse(error.details).blobIds,
        signal,
      );
      return this.sendToCurrentRoster(entry, signal);
    }
  }

  private async sendToCurrentRoster(entry: OutgoingEntry, signal: AbortSignal): Promise<SendReceipt> {
    const { store, socket, serverTime } = this.core;
    const { header } = entry;
    const conversation = await store.getRecord(conversations, header.conversationId);
    if (!conversation) throw new ApiError(CONVERSATION_ERRORS.notMember);
    const request = header.kind === 'reaction' ? setReactionRequest : sendMessageRequest;

    let roster = await loadRoster(this.core, conversation);
    for (let retryCount = 0; retryCount < MAX_IMMEDIATE_RETRIES; retryCount++) {
      const ciphertext = await this.encryptEntry(conversation, roster, entry);
      if (signal.aborted) throw new Error(`entry ${header.id} was cancelled`);
      try {
        return await socket.sendRequest(request, { header, rosterVersion: roster.version, ciphertext });
      } catch (error) {
        if (!matchesError(error, ENTRY_ERRORS.staleRoster)) throw error;
        const current = rosterSchema.parse(error.details);
        roster = await store.runTransaction((transaction) =>
          saveRoster(transaction, conversation.id, current, serverTime.now()),
        );
      }
    }
    // The roster is changing faster than this device can encrypt. Pause without spending an attempt.
    throw new ApiError(ERRORS.rateLimited, { retryAfterMs: SECOND_MS });
  }

  private encryptEntry(
    conversation: Conversation,
    roster: StoredRoster,
    { header, payload }: OutgoingEntry,
  ): Promise<SendEntryInput['ciphertext']> {
    const plaintext = encodePlaintext(payload);
    return conversation.kind === 'group'
      ? this.groupEncryptor.encryptEntry(header, roster, plaintext)
      : this.pairwise.encryptForDevices(header, listRecipientDeviceIds(this.core, roster), plaintext);
  }
}
