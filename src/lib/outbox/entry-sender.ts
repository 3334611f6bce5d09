import { CONVERSATION_ERRORS, rosterSchema, type Conversation } from '@protocol/conversations';
import {
  ENTRY_ERRORS,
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
import { sendWithBlobs, type BlobUploader } from './blob-uploader';
import type { OutgoingEntry } from './outbox-items';

const MAX_IMMEDIATE_RETRIES = 8;

/** Encrypts one entry for the current roster and transmits it. */
export class EntrySender {
  constructor(
    private readonly core: ClientCore,
    private readonly pairwise: PairwiseCipher,
    private readonly groupEncryptor: GroupEncryptor,
    private readonly blobUploader: BlobUploader,
  ) {}

  sendEntry(entry: OutgoingEntry, signal: AbortSignal): Promise<SendReceipt> {
    return sendWithBlobs(
      this.blobUploader,
      entry.header.blobIds,
      () => this.sendToCurrentRoster(entry, signal),
      signal,
    );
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
