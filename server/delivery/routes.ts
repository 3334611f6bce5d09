import { sendMessageRequest, setReactionRequest } from '@protocol/entries';
import { fetchLogRequest, fetchMailboxRequest } from '@protocol/streams';
import type { ServerContext } from '../context';
import { registerControls } from './controls';
import { readLogPage } from './group-log';
import { readMailboxPage } from './mailbox';
import { createSendQueue } from './send-queue';

export function registerDelivery(context: ServerContext): void {
  const { sockets, deliveryDatabase: database } = context;
  const submitSend = createSendQueue(context);
  for (const request of [sendMessageRequest, setReactionRequest])
    sockets.addHandler(request, submitSend, 'send');

  sockets.addHandler(fetchMailboxRequest, ({ afterRowId }, { deviceId }) =>
    readMailboxPage(database, deviceId, afterRowId),
  );
  sockets.addHandler(fetchLogRequest, ({ conversationId, afterSeq }, caller) =>
    readLogPage(database, caller, conversationId, afterSeq),
  );
  registerControls(context);
}
