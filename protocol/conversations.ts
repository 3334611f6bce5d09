import { z } from 'zod';
import { blobPointerSchema } from './blob-pointer';
import { defineEndpoint } from './contract';
import { publicDeviceSchema } from './devices';
import { defineErrors } from './errors';
import { emptySchema, idSchema, seqSchema, timestampSchema } from './primitives';
import { profileSchema } from './users';

export const memberRoleSchema = z.enum(['admin', 'member']);
export type MemberRole = z.infer<typeof memberRoleSchema>;

export const groupTypeSchema = z.enum(['public', 'private', 'exclusive']);
export type GroupType = z.infer<typeof groupTypeSchema>;

/** The linked devices of every current member. `version` rises with each change to that list. */
export const rosterSchema = z.object({
  version: seqSchema,
  /** The conversation's last sequence number when the list was read. */
  snapshotSeq: seqSchema,
  devices: z.array(publicDeviceSchema),
});
export type Roster = z.infer<typeof rosterSchema>;

const conversationBaseSchema = z.object({
  id: idSchema,
  lastSeq: seqSchema,
  rosterVersion: seqSchema,
  isMember: z.boolean(),
  role: memberRoleSchema,
  /** The last sequence number before the user's latest join. */
  joinedSeq: seqSchema,
  joinedAt: timestampSchema,
  pinnedAt: timestampSchema.nullable(),
  isArchived: z.boolean(),
  mutedUntil: timestampSchema.nullable(),
  /** Entries up to here were deleted with "Delete for me" on the chat. */
  clearedSeq: seqSchema,
  readSeq: seqSchema,
  /** The lowest watermarks among the other current members. */
  othersDeliveredSeq: seqSchema,
  othersReadSeq: seqSchema,
});

/** A conversation as one member sees it. A group's id is also its conversation's id. */
export const conversationSchema = z.discriminatedUnion('kind', [
  conversationBaseSchema.extend({ kind: z.literal('direct'), peer: profileSchema }),
  conversationBaseSchema.extend({
    kind: z.literal('group'),
    group: z.object({
      name: z.string(),
      type: groupTypeSchema,
      avatar: blobPointerSchema.nullable(),
      memberCount: z.int(),
      sharesHistory: z.boolean(),
      isDeleted: z.boolean(),
    }),
  }),
]);
export type Conversation = z.infer<typeof conversationSchema>;
export type DirectConversation = Extract<Conversation, { kind: 'direct' }>;
export type GroupConversation = Extract<Conversation, { kind: 'group' }>;

/** `roster` is null for groups, whose rosters are large and fetched on demand. */
export const conversationSnapshotSchema = z.object({
  conversation: conversationSchema,
  roster: rosterSchema.nullable(),
});
export type ConversationSnapshot = z.infer<typeof conversationSnapshotSchema>;

export const CONVERSATION_ERRORS = defineErrors({
  notMember: [403, "You're not in this chat."],
  selfConversation: [400, "That's your own handle."],
  pinLimitReached: [409, 'Unpin a chat first'],
  groupFull: [409, 'Group is full'],
});

export const openDirectConversationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/conversations/direct',
  input: z.object({ userId: idSchema }),
  output: z.object({ conversationId: idSchema }),
});

export const conversationSettingsSchema = z.object({
  isPinned: z.boolean().optional(),
  isArchived: z.boolean().optional(),
  mutedUntil: timestampSchema.nullable().optional(),
  clearedSeq: seqSchema.optional(),
});
export type ConversationSettings = z.infer<typeof conversationSettingsSchema>;

export const updateConversationEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/api/conversations/:conversationId',
  input: conversationSettingsSchema.extend({ conversationId: idSchema }),
  output: emptySchema,
});

export const getRosterEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/conversations/:conversationId/roster',
  input: z.object({ conversationId: idSchema }),
  output: rosterSchema,
});
