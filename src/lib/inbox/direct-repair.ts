import { entryHeaderSchema, type CommittedHeader, type Control } from '@protocol/entries';
import { entryPayloadSchema, type EntryPayload } from '@protocol/message-content';
import { idSchema } from '@protocol/primitives';
import { z } from 'zod';
import type { ClientCore } from '../client/client-core';
import { deviceFirstSeenSeqs, rosters } from '../conversations/rosters';
import { defineControl, type Controls } from '../delivery/controls';
import type { PairwiseCipher } from '../keys/pairwise-cipher';
import { hasRepairTimedOut, takeRepairAttempt } from '../keys/repair-limit';
import { applyEntry, applyMessageEntry } from '../messages/apply-entry';
import { applyPendingChanges } from '../messages/message-changes';
import { enqueueControl } from '../outbox/outbox-items';
import { defineCollection } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';
import type { Message } from '../storage/stored-message';

const resendRequestSchema = entryHeaderSchema.pick({ id: true, kind: true, targetId: true });
type ResendRequest = z.infer<typeof resendRequestSchema>;

export const resendRequestControl = defineControl({
  type: 'resendRequest',
  scope: 'direct',
  schema: resendRequestSchema,
});
export const resendControl = defineControl({
  type: 'resend',
  scope: 'direct',
  schema: z.object({ entryId: idSchema, payload: entryPayloadSchema }),
});

/** By entry id. */
const entriesAwaitingResend = defineCollection<{ header: CommittedHeader; failedAt: number }>(
  'entriesAwaitingResend',
);

/** The current state of what this user contributed to `message` with an entry of `kind`. */
function buildResendPayload(
  { userId, device }: ClientCore,
  message: Message,
  kind: ResendRequest['kind'],
): EntryPayload | null {
  if (kind === 'reaction') return { kind, emoji: message.reactions?.[userId]?.emoji ?? null };
  if (message.senderId !== userId) return null;
  if (kind === 'delete') return message.body.type === 'deleted' ? { kind } : null;
  if (message.body.type !== 'content') return null;

  const { content } = message.body;
  if (kind === 'message') return message.senderDeviceId === device.id ? { kind, content } : null;
  return {
    kind,
    text: message.textEdit ? content.text : undefined,
    linkPreview: content.linkPreview ?? null,
  };
}

/** Recovers entries of direct conversations that a device could not decrypt. */
export class DirectRepair {
  constructor(
    private readonly core: ClientCore,
    private readonly pairwise: PairwiseCipher,
    controls: Controls,
  ) {
    controls.addHandler(resendRequestControl, (transaction, request, control) =>
      this.resendEntry(transaction, request, control),
    );
    controls.addHandler(resendControl, async (transaction, { entryId, payload }, control) => {
      const header = (await transaction.getRecord(entriesAwaitingResend, entryId))?.header;
      if (header?.senderDeviceId !== control.senderDeviceId || header.senderId !== control.senderId) return;
      if (header.conversationId !== control.conversationId) return;
      transaction.deleteRecord(entriesAwaitingResend, entryId);
      await applyEntry(core, transaction, header, payload);
    });
    core.events.synced.addListener(() => core.runInBackground(this.repeatResendRequests()));
  }

  async startRepair(transaction: StoreTransaction, header: CommittedHeader): Promise<void> {
    transaction.putRecord(entriesAwaitingResend, header.id, { header, failedAt: this.core.serverTime.now() });
    if (header.kind === 'message')
      await applyMessageEntry(this.core, transaction, header, { type: 'awaitingKeys' });
    await this.requestResend(transaction, header);
  }

  private async requestResend(transaction: StoreTransaction, header: CommittedHeader): Promise<void> {
    const { id, kind, targetId, conversationId, senderDeviceId } = header;
    if (!(await takeRepairAttempt(transaction, 'request', id, this.core.serverTime.now()))) return;
    await this.pairwise.requestRenewal(transaction, senderDeviceId);
    await enqueueControl(
      transaction,
      resendRequestControl,
      { id, kind, targetId },
      { conversationId, deviceIds: [senderDeviceId] },
    );
  }

  private repeatResendRequests(): Promise<void> {
    return this.core.store.runTransaction(async (transaction) => {
      for (const { header, failedAt } of (await transaction.listRecords(entriesAwaitingResend)).values()) {
        if (hasRepairTimedOut(failedAt, this.core.serverTime.now())) {
          transaction.deleteRecord(entriesAwaitingResend, header.id);
          await applyEntry(this.core, transaction, header, null);
        } else {
          await this.requestResend(transaction, header);
        }
      }
    });
  }

  private async wasDeviceRecipient(
    transaction: StoreTransaction,
    deviceId: string,
    message: Message,
  ): Promise<boolean> {
    const roster = await transaction.getRecord(rosters, message.conversationId);
    const firstSeenSeq = (await transaction.getRecord(deviceFirstSeenSeqs, message.conversationId))?.[
      deviceId
    ];
    if (firstSeenSeq === undefined || !roster?.devices.some(({ id }) => id === deviceId)) return false;
    // The request can overtake the acknowledgement. A message without one is addressed to the current roster.
    return message.seq === null || message.seq > firstSeenSeq;
  }

  private async resendEntry(
    transaction: StoreTransaction,
    request: ResendRequest,
    control: Control,
  ): Promise<void> {
    const deviceId = control.senderDeviceId;
    const message = await transaction.getMessage(
      request.kind === 'message' ? request.id : (request.targetId ?? ''),
    );
    if (message?.conversationId !== control.conversationId) return;
    const payload = buildResendPayload(
      this.core,
      applyPendingChanges(message, this.core.userId),
      request.kind,
    );
    if (!payload || !(await this.wasDeviceRecipient(transaction, deviceId, message))) return;
    if (
      await takeRepairAttempt(
        transaction,
        'response',
        `${deviceId}/${request.id}`,
        this.core.serverTime.now(),
      )
    ) {
      const address = { conversationId: message.conversationId, deviceIds: [deviceId] };
      await enqueueControl(transaction, resendControl, { entryId: request.id, payload }, address);
    }
  }
}
