import type { ControlHeader, EntryHeader, Sender } from '@protocol/entries';

// Every field is an id or an enum value, so none can contain the separator.

function encodeHeader(header: (EntryHeader | ControlHeader) & Sender): string {
  const details =
    header.kind === 'control' ? [header.scope, header.callId] : [header.targetId, header.blobIds.join(',')];
  return [
    header.senderId,
    header.senderDeviceId,
    header.conversationId,
    header.id,
    header.kind,
    ...details,
  ].join('|');
}

export function encodePairwiseAssociatedData(
  header: (EntryHeader | ControlHeader) & Sender,
  recipientDeviceId: string,
): string {
  return `fernline-pairwise-1|${recipientDeviceId}|${encodeHeader(header)}`;
}

export function encodeGroupAssociatedData(header: EntryHeader & Sender): string {
  return `fernline-group-1|${encodeHeader(header)}`;
}
