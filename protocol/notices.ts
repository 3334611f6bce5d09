import { z } from 'zod';
import { idSchema } from './primitives';

export const groupNoticeSchema = z.object({
  type: z.literal('group'),
  action: z.enum([
    'created',
    'joined',
    'left',
    'removed',
    'promoted',
    'edited',
    'historyEnabled',
    'historyDisabled',
    'deleted',
    'messagesRemoved',
  ]),
  actorId: idSchema,
  /** The member that the action was applied to, when that is not the actor. */
  subjectId: idSchema.optional(),
});
export type GroupNotice = z.infer<typeof groupNoticeSchema>;

export const callNoticeSchema = z.object({
  type: z.literal('call'),
  callId: idSchema,
  /** The caller. */
  actorId: idSchema,
  media: z.enum(['audio', 'video']),
  outcome: z.enum(['ended', 'missed', 'declined']),
  durationMs: z.int().nonnegative(),
});
export type CallNotice = z.infer<typeof callNoticeSchema>;

/** A line in a conversation that the server writes. It holds only what the server already knows. */
export const noticeSchema = z.discriminatedUnion('type', [groupNoticeSchema, callNoticeSchema]);
export type Notice = z.infer<typeof noticeSchema>;
