import { z } from 'zod';
import { defineServerEvent, defineSocketRequest } from './contract';
import { entrySchema, mailboxItemSchema } from './entries';
import { idSchema, seqSchema } from './primitives';

export const mailboxRowIdSchema = z.int().nonnegative();

/** An item of the device's mailbox, or, when `rowId` is null, an entry of a group's log. */
const deliverySchema = z.object({ rowId: mailboxRowIdSchema.nullable(), item: mailboxItemSchema });
export type Delivery = z.infer<typeof deliverySchema>;

const mailboxRowSchema = z.object({ rowId: mailboxRowIdSchema, item: mailboxItemSchema });
export type MailboxRow = z.infer<typeof mailboxRowSchema>;

export const newMessagesEvent = defineServerEvent({ event: 'message:new', payload: z.array(deliverySchema) });

export const fetchMailboxRequest = defineSocketRequest({
  event: 'mailbox:fetch',
  input: z.object({ afterRowId: mailboxRowIdSchema }),
  output: z.object({ rows: z.array(mailboxRowSchema), hasMore: z.boolean() }),
});

export const fetchLogRequest = defineSocketRequest({
  event: 'log:fetch',
  input: z.object({ conversationId: idSchema, afterSeq: seqSchema }),
  output: z.object({
    entries: z.array(entrySchema),
    /** The device's next cursor: `entries` holds everything up to here that it may read. */
    throughSeq: seqSchema,
    hasMore: z.boolean(),
  }),
});
