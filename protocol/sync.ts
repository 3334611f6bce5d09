import { z } from 'zod';
import { defineServerEvent, defineSocketRequest } from './contract';
import { conversationSnapshotSchema } from './conversations';
import { agreementPublicKeySchema } from './devices';
import { emptySchema, idSchema, timestampSchema } from './primitives';
import { profileSchema } from './users';

/** "0" at first, and then a transaction id and the epoch of the database. */
const syncCursorSchema = z.string().regex(/^\d{1,18}(@[0-9a-f-]{36})?$/);

const syncResultSchema = z.object({
  cursor: syncCursorSchema,
  serverTime: timestampSchema,
  profile: profileSchema,
  blockedUserIds: z.array(idSchema),
  /** Conversations that may have changed since the request's cursor. */
  conversations: z.array(conversationSnapshotSchema),
  hasMailboxRows: z.boolean(),
  signedPrekey: agreementPublicKeySchema,
  oneTimePrekeyCount: z.int(),
});
export type SyncResult = z.infer<typeof syncResultSchema>;

export const syncRequest = defineSocketRequest({
  event: 'sync:fetch',
  input: z.object({ cursor: syncCursorSchema }),
  output: syncResultSchema,
});

/** Tells a device that `syncRequest` has something new for it. */
export const syncRequiredEvent = defineServerEvent({ event: 'sync:required', payload: emptySchema });

/** Tells a device that its cached responses of the REST endpoints with these paths are stale. */
export const queriesInvalidatedEvent = defineServerEvent({
  event: 'queries:invalidated',
  payload: z.object({ paths: z.array(z.string()) }),
});

/** Distinguishes a dead connection from a slow request. */
export const probeRequest = defineSocketRequest({
  event: 'connection:probe',
  input: emptySchema,
  output: emptySchema,
});
