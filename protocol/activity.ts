import { z } from 'zod';
import { defineServerEvent } from './contract';
import { idSchema } from './primitives';

const activitySubjectSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['invitation', 'joinRequest']), groupId: idSchema, groupName: z.string() }),
  z.object({ kind: z.literal('comment'), postId: idSchema }),
  z.object({ kind: z.enum(['follow', 'followRequest']) }),
  z.object({ kind: z.literal('missedCall'), conversationId: idSchema }),
]);
export type ActivitySubject = z.infer<typeof activitySubjectSchema>;

/** Something other than a message that deserves a notification. */
const activitySchema = z.object({
  id: idSchema,
  actorId: idSchema,
  actorName: z.string(),
  subject: activitySubjectSchema,
});
export type Activity = z.infer<typeof activitySchema>;

export const newActivityEvent = defineServerEvent({ event: 'activity:new', payload: activitySchema });
