import { z } from 'zod';
import { defineSocketRequest } from './contract';
import { defineErrors } from './errors';
import { LIMITS, MAX_DEVICES_PER_CONVERSATION, MIB } from './limits';
import { noticeSchema } from './notices';
import { emptySchema, idSchema, seqSchema, timestampSchema } from './primitives';

// Each attachment has a blob and a thumbnail; a link card adds one image.
const MAX_BLOBS_PER_ENTRY = 2 * LIMITS.attachmentsPerMessage + 1;

/** Dot-separated base64 and decimal fields that only devices interpret. */
export const envelopeSchema = z
  .string()
  .max(MIB, { abort: true })
  .regex(/^[A-Za-z0-9+/=.]+$/);

const addressedEnvelopeSchema = z.object({ deviceId: idSchema, envelope: envelopeSchema });
export type AddressedEnvelope = z.infer<typeof addressedEnvelopeSchema>;

/** The part of an entry that the sender chooses and the server reads. All of it is bound into the encryption. */
export const entryHeaderSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  kind: z.enum(['message', 'edit', 'reaction', 'delete']),
  targetId: idSchema.nullable(),
  blobIds: z.array(idSchema).max(MAX_BLOBS_PER_ENTRY),
});
export type EntryHeader = z.infer<typeof entryHeaderSchema>;

const senderSchema = z.object({ senderId: idSchema, senderDeviceId: idSchema });
export type Sender = z.infer<typeof senderSchema>;

const sendReceiptSchema = z.object({ seq: seqSchema, sentAt: timestampSchema });
export type SendReceipt = z.infer<typeof sendReceiptSchema>;

export type CommittedHeader = EntryHeader & Sender & SendReceipt;

const memberEntrySchema = z.object({
  ...entryHeaderSchema.shape,
  ...senderSchema.shape,
  ...sendReceiptSchema.shape,
  /** Null once the entry, or its target, is deleted for everyone. */
  envelope: z.string().nullable(),
});
export type MemberEntry = z.infer<typeof memberEntrySchema>;

const noticeEntrySchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  kind: z.literal('notice'),
  ...sendReceiptSchema.shape,
  notice: noticeSchema,
});
export type NoticeEntry = z.infer<typeof noticeEntrySchema>;

export const entrySchema = z.discriminatedUnion('kind', [memberEntrySchema, noticeEntrySchema]);
export type Entry = z.infer<typeof entrySchema>;

export const controlScopeSchema = z.enum(['direct', 'group', 'call', 'self']);
export type ControlScope = z.infer<typeof controlScopeSchema>;

/** A control carries protocol data between devices, and takes no sequence number. */
export const controlHeaderSchema = z.object({
  id: idSchema,
  kind: z.literal('control'),
  scope: controlScopeSchema,
  /** Null in scope `self`. */
  conversationId: idSchema.nullable(),
  /** Null outside scope `call`. */
  callId: idSchema.nullable(),
});
export type ControlHeader = z.infer<typeof controlHeaderSchema>;

const controlSchema = z.object({ ...controlHeaderSchema.shape, ...senderSchema.shape, envelope: z.string() });
export type Control = z.infer<typeof controlSchema>;

export const mailboxItemSchema = z.discriminatedUnion('kind', [
  memberEntrySchema,
  noticeEntrySchema,
  controlSchema,
]);
export type MailboxItem = z.infer<typeof mailboxItemSchema>;

export const ENTRY_ERRORS = defineErrors({
  // `details` holds the current roster.
  staleRoster: [409, 'The people in this chat changed. Try again.'],
  entryIdTaken: [409, "This message couldn't be sent."],
  // `details` holds `blobIds`.
  blobsMissing: [409, 'No longer available'],
  recipientHasNoDevice: [
    409,
    "This person isn't signed in on any device, so they can't receive messages now.",
  ],
  targetNotFound: [404, 'That message is no longer there.'],
  notAuthor: [403, 'You can only change your own messages.'],
  editWindowExpired: [403, 'Messages can be edited for one hour after sending.'],
  editAfterJoin: [403, 'Someone has joined since you sent this, and an edit would show it to them.'],
  deleteWindowExpired: [403, 'Messages can be deleted for everyone for one hour after sending.'],
});
export const missingBlobsDetailsSchema = z.object({ blobIds: z.array(idSchema) });

const sendEntryInputSchema = z.object({
  header: entryHeaderSchema.refine(
    ({ kind, targetId }) => (kind === 'message') === (targetId === null),
    'targetId must be null for kind "message" and set for every other kind',
  ),
  rosterVersion: seqSchema,
  /** One envelope per recipient device in a direct chat; a single sender-key envelope in a group. */
  ciphertext: z.union([z.array(addressedEnvelopeSchema).max(2 * LIMITS.devicesPerAccount), envelopeSchema]),
});
export type SendEntryInput = z.infer<typeof sendEntryInputSchema>;

export const sendMessageRequest = defineSocketRequest({
  event: 'message:send',
  input: sendEntryInputSchema,
  output: sendReceiptSchema,
});

export const setReactionRequest = defineSocketRequest({ ...sendMessageRequest, event: 'reaction:set' });

/** Envelopes addressed to devices outside the scope are discarded. */
export const sendControlRequest = defineSocketRequest({
  event: 'control:send',
  input: z.object({
    header: controlHeaderSchema.refine(
      ({ scope, conversationId, callId }) =>
        (scope === 'self') === (conversationId === null) && (scope === 'call') === (callId !== null),
      'conversationId and callId do not match scope',
    ),
    envelopes: z.array(addressedEnvelopeSchema).max(MAX_DEVICES_PER_CONVERSATION),
  }),
  output: emptySchema,
});
