import type { ClientCore } from '../client/client-core';
import { GroupEntryReceiver } from '../inbox/group-entry-receiver';
import { Inbox } from '../inbox/inbox';
import { GroupEncryptor } from '../keys/group-encryptor';
import { PairwiseCipher } from '../keys/pairwise-cipher';
import { registerHideMessagesHandler } from '../messages/hide-messages';
import type { BlobUploader } from '../outbox/blob-uploader';
import { EntrySender } from '../outbox/entry-sender';
import { Outbox } from '../outbox/outbox';
import { outboxItems } from '../outbox/outbox-items';
import { Controls } from './controls';
import { Receipts } from './receipts';

/** The core with encrypted sending and receiving. Features build on this. */
export interface DeliveryEngine extends ClientCore {
  pairwise: PairwiseCipher;
  controls: Controls;
  receipts: Receipts;
  groupReceiver: GroupEntryReceiver;
  inbox: Inbox;
}

export async function createDeliveryEngine(
  core: ClientCore,
  blobUploader: BlobUploader,
): Promise<DeliveryEngine> {
  const pairwise = new PairwiseCipher(core);
  const controls = new Controls(core, pairwise);
  const receipts = new Receipts(core);
  const groupReceiver = new GroupEntryReceiver(core, pairwise, controls);
  const inbox = new Inbox(core, pairwise, controls, groupReceiver, receipts);
  registerHideMessagesHandler(controls);

  const entrySender = new EntrySender(core, pairwise, new GroupEncryptor(core, controls), blobUploader);
  const storedItems = [...(await core.store.listRecords(outboxItems)).values()];
  new Outbox(core, entrySender, controls, storedItems).startSending();

  return { ...core, pairwise, controls, receipts, groupReceiver, inbox };
}
