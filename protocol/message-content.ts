import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { blobPointerSchema } from './blob-pointer';
import { KIB, LIMITS } from './limits';
import { createTextSchema, idSchema } from './primitives';

// These schemas describe plaintext that exists only on devices. The server never sees it.

export const messageTextSchema = z
  .string()
  .refine(
    (text) => utf8fromStringLoose(text).length <= LIMITS.messageTextBytes,
    `This message is too long. The limit is ${LIMITS.messageTextBytes / KIB} KB of text.`,
  );

const pixelCountSchema = z.int().positive().max(1_000_000);

export const imagePointerSchema = z.object({
  blob: blobPointerSchema,
  mimeType: z.string().max(255),
  width: pixelCountSchema,
  height: pixelCountSchema,
});
export type ImagePointer = z.infer<typeof imagePointerSchema>;

export const attachmentSchema = z.object({
  kind: z.enum(['photo', 'video', 'file', 'voice']),
  blob: blobPointerSchema,
  mimeType: z.string().max(255),
  fileName: z.string().max(1024),
  width: pixelCountSchema.optional(),
  height: pixelCountSchema.optional(),
  durationMs: z.int().nonnegative().optional(),
  /** Base64 ThumbHash, drawn until the image is available. */
  thumbhash: z.base64().max(64).optional(),
  /** A small rendition of a photo, or the poster of a video. */
  thumbnail: imagePointerSchema.optional(),
  description: createTextSchema({
    label: 'Description',
    maxLength: LIMITS.attachmentDescriptionLength,
  }).optional(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const linkPreviewSchema = z.object({
  url: z
    .string()
    .max(8192)
    .regex(/^https?:\/\//i),
  title: z.string().max(2048),
  description: z.string().max(4096),
  image: imagePointerSchema.optional(),
});
export type LinkPreview = z.infer<typeof linkPreviewSchema>;

export const replyTargetSchema = z.object({
  messageId: idSchema,
  attachmentIndex: z.int().nonnegative().lt(LIMITS.attachmentsPerMessage).optional(),
});
export type ReplyTarget = z.infer<typeof replyTargetSchema>;

export const messageContentSchema = z.object({
  /** The body of a text message, or the caption of its attachments. */
  text: messageTextSchema,
  attachments: z
    .array(attachmentSchema)
    .max(
      LIMITS.attachmentsPerMessage,
      `A message can carry at most ${LIMITS.attachmentsPerMessage} attachments.`,
    )
    .optional(),
  linkPreview: linkPreviewSchema.optional(),
  replyTo: replyTargetSchema.optional(),
  isForwarded: z.boolean().optional(),
});
export type MessageContent = z.infer<typeof messageContentSchema>;

export const emojiSchema = z
  .string()
  .max(32)
  .refine((emoji) => countGraphemes(emoji) === 1);

/** The plaintext of an entry. `kind` must equal the kind in the entry's header. */
export const entryPayloadSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('message'), content: messageContentSchema }),
  // An absent field stays unchanged; a null `linkPreview` removes the card.
  z.object({
    kind: z.literal('edit'),
    text: messageTextSchema.optional(),
    linkPreview: linkPreviewSchema.nullable().optional(),
  }),
  z.object({ kind: z.literal('reaction'), emoji: emojiSchema.nullable() }),
  z.object({ kind: z.literal('delete') }),
]);
export type EntryPayload = z.infer<typeof entryPayloadSchema>;
export type ChangePayload = Exclude<EntryPayload, { kind: 'message' }>;

export function listContentBlobIds(content: {
  attachments?: Attachment[];
  linkPreview?: LinkPreview | null;
}): string[] {
  const attachments = content.attachments ?? [];
  const holders = [
    ...attachments,
    ...attachments.map(({ thumbnail }) => thumbnail),
    content.linkPreview?.image,
  ];
  return [...new Set(holders.flatMap((holder) => (holder ? [holder.blob.blobId] : [])))];
}

export function listPayloadBlobIds(payload: EntryPayload): string[] {
  if (payload.kind === 'message') return listContentBlobIds(payload.content);
  return payload.kind === 'edit' ? listContentBlobIds(payload) : [];
}
