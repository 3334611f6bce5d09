import { BLOB_ERRORS } from '@protocol/blobs';
import type { ClientCore } from '../client/client-core';
import { outboxItems } from '../outbox/outbox-items';
import { recordSendFailure } from '../outbox/send-failure';

/** Marks a pending message as failed. It keeps its caption and attachments, and a retry resumes the upload. */
export function cancelMessageUpload(core: ClientCore, messageId: string): Promise<void> {
  return core.store.runTransaction(async (transaction) => {
    const item = await transaction.getRecord(outboxItems, messageId);
    if (item) await recordSendFailure(core, transaction, item, BLOB_ERRORS.uploadCancelled);
  });
}
