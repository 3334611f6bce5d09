import { z } from 'zod';
import { defineServerEvent, defineSocketRequest } from './contract';
import { emptySchema, idSchema, seqSchema } from './primitives';
import { mailboxRowIdSchema } from './streams';

export const MAX_RECEIPTS_PER_REQUEST = 2000;

const watermarkSchema = z.object({ conversationId: idSchema, seq: seqSchema });
export type Watermark = z.infer<typeof watermarkSchema>;

const watermarksSchema = z.array(watermarkSchema).max(MAX_RECEIPTS_PER_REQUEST);

export const reportDeliveredRequest = defineSocketRequest({
  event: 'message:delivered',
  input: z.object({
    /** Mailbox rows that the device has stored, and that the server now deletes. */
    rowIds: z.array(mailboxRowIdSchema).max(MAX_RECEIPTS_PER_REQUEST),
    watermarks: watermarksSchema,
  }),
  output: emptySchema,
});

export const reportReadRequest = defineSocketRequest({
  event: 'message:read',
  input: z.object({ watermarks: watermarksSchema }),
  output: emptySchema,
});

/**
 * The two lowest watermarks of a conversation, ascending. One broadcast then serves every member:
 * the first item that is not their own is the minimum among the others.
 */
const lowestWatermarksSchema = z.object({
  conversationId: idSchema,
  lowest: z.array(z.object({ userId: idSchema, seq: seqSchema })),
});
export type LowestWatermarks = z.infer<typeof lowestWatermarksSchema>;

export const deliveredEvent = defineServerEvent({
  event: 'message:delivered',
  payload: lowestWatermarksSchema,
});
export const readEvent = defineServerEvent({ event: 'message:read', payload: lowestWatermarksSchema });

/** Tells a user's devices that one of them has read a conversation. */
export const ownReadEvent = defineServerEvent({ event: 'conversation:read', payload: watermarkSchema });
