import { CONVERSATION_ERRORS } from '@protocol/conversations';
import { ENTRY_ERRORS } from '@protocol/entries';
import { ERRORS, type ErrorBody } from '@protocol/errors';
import { LIMITS } from '@protocol/limits';
import type { SendFacts, SendRequest, StoredEntry } from './send-facts';

interface SendCheck {
  request: SendRequest;
  facts: SendFacts;
  target: StoredEntry | undefined;
  referableBlobIds: Set<string>;
  now: number;
}

/** A message can be deleted for everyone even when the peer can no longer be written to. */
function isFirstDeletion({ request, target }: SendCheck): boolean {
  return request.header.kind === 'delete' && target?.isDeleted === false;
}

function checkPermission(check: SendCheck): ErrorBody | null {
  const { facts } = check;
  if (facts.role === null) return CONVERSATION_ERRORS.notMember;
  if (isFirstDeletion(check)) return null;
  return facts.direct && !facts.direct.acceptsMessages ? ERRORS.messagesRefused : null;
}

function checkTarget({ request: { header, caller }, facts, target, now }: SendCheck): ErrorBody | null {
  if (header.kind === 'message') return null;
  if (target?.conversationId !== header.conversationId || target.kind !== 'message')
    return ENTRY_ERRORS.targetNotFound;
  if (target.isDeleted && header.kind !== 'delete') return ENTRY_ERRORS.targetNotFound;
  if (header.kind === 'reaction' || (header.kind === 'delete' && facts.role === 'admin')) return null;
  if (target.senderId !== caller.userId) return ENTRY_ERRORS.notAuthor;

  const ageMs = now - target.sentAt;
  if (header.kind === 'delete')
    return ageMs > LIMITS.deleteForEveryoneWindowMs ? ENTRY_ERRORS.deleteWindowExpired : null;
  if (ageMs > LIMITS.editWindowMs) return ENTRY_ERRORS.editWindowExpired;
  // An edit carries the whole text, and every current member can decrypt it.
  return target.seq <= (facts.latestJoinedSeq ?? 0) ? ENTRY_ERRORS.editAfterJoin : null;
}

function checkRecipients(check: SendCheck): ErrorBody | null {
  const { ciphertext, rosterVersion } = check.request;
  const { facts } = check;
  if (rosterVersion !== facts.rosterVersion) return ENTRY_ERRORS.staleRoster;
  if (typeof ciphertext === 'string') return facts.direct ? ERRORS.invalidInput : null;
  if (!facts.direct) return ERRORS.invalidInput;
  const { peerDeviceIds, otherOwnDeviceIds } = facts.direct;
  const unaddressedIds = new Set([...peerDeviceIds, ...otherOwnDeviceIds]);
  if (!ciphertext.every(({ deviceId }) => unaddressedIds.delete(deviceId))) return ERRORS.invalidInput;
  if (isFirstDeletion(check)) return null;
  // The sender may skip a device whose prekey bundle does not verify, but not all of the peer's devices.
  return peerDeviceIds.every((deviceId) => unaddressedIds.has(deviceId))
    ? ENTRY_ERRORS.recipientHasNoDevice
    : null;
}

function checkBlobs({ request, referableBlobIds }: SendCheck): ErrorBody | null {
  const blobIds = request.header.blobIds.filter((blobId) => !referableBlobIds.has(blobId));
  return blobIds.length > 0 ? { ...ENTRY_ERRORS.blobsMissing, details: { blobIds } } : null;
}

/** Returns why a new entry must be refused, or null. Permission comes first, so a stranger learns nothing. */
export function findSendRefusal(check: SendCheck): ErrorBody | null {
  return checkPermission(check) ?? checkTarget(check) ?? checkRecipients(check) ?? checkBlobs(check);
}
