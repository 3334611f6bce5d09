import { z } from 'zod';
import { blobPointerSchema } from './blob-pointer';
import { defineEndpoint } from './contract';
import { groupTypeSchema, memberRoleSchema, type GroupType, type MemberRole } from './conversations';
import { defineErrors } from './errors';
import { LIMITS } from './limits';
import { createPageSchema } from './paging';
import { createTextSchema, emptySchema, idSchema, timestampSchema } from './primitives';
import { profileSchema } from './users';

export const GROUP_LIMITS = {
  nameLength: 60,
  descriptionLength: 500,
  /** UTF-16 code units. */
  searchQueryLength: 200,
  discoverPageSize: 30,
  historyMessages: 200,
} as const;

export const GROUP_ERRORS = defineErrors({
  groupNotFound: [404, "This group doesn't exist any more."],
  inviteOnly: [403, 'This group is for invited people only.'],
  adminOnly: [403, "Only this group's admins can do that."],
  bannedFromGroup: [403, "An admin banned you from this group, so you can't join it."],
  ownerProtected: [403, "The group's owner can't be removed."],
  selfRemoval: [403, 'To remove yourself, leave the group.'],
  lastAdmin: [403, 'Make someone else an admin before you leave.'],
  createdWithOtherType: [
    409,
    'Your earlier attempt already created this group, with another type. Delete it in My groups, then start again.',
  ],
  memberNotFound: [404, "That person isn't in this group."],
});

/** Also decides who sees the group's invite link. */
export function canInviteToGroup(type: GroupType, role: MemberRole): boolean {
  return type !== 'exclusive' || role === 'admin';
}

/** What someone sees of a group before joining it. */
export const groupSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  type: groupTypeSchema,
  avatar: blobPointerSchema.nullable(),
  memberCount: z.int(),
  sharesHistory: z.boolean(),
  lastMessageAt: timestampSchema.nullable(),
  viewerStatus: z.enum(['none', 'member', 'banned', 'requested']),
});
export type GroupSummary = z.infer<typeof groupSummarySchema>;

/** What a member sees of a group. Lists that the member's role may not see are empty. */
const groupDetailsSchema = z.object({
  description: z.string(),
  ownerId: idSchema,
  /** Null in a public group, and for a member who may not invite. */
  inviteCode: z.string().nullable(),
  members: z.array(z.object({ profile: profileSchema, role: memberRoleSchema })),
  /** Admins see every pending invitation; other members see their own. */
  invitees: z.array(profileSchema),
  joinRequesters: z.array(profileSchema),
  bannedUsers: z.array(profileSchema),
});
export type GroupDetails = z.infer<typeof groupDetailsSchema>;

export const groupSettingsSchema = z.object({
  name: createTextSchema({ label: 'Name', maxLength: GROUP_LIMITS.nameLength, isRequired: true }),
  description: createTextSchema({ label: 'Description', maxLength: GROUP_LIMITS.descriptionLength }),
  avatar: blobPointerSchema.nullable(),
  /** Has no effect outside public groups. */
  sharesHistory: z.boolean(),
});
export type GroupSettings = z.infer<typeof groupSettingsSchema>;

const newGroupSchema = groupSettingsSchema.extend({
  /** Chosen by the client, so that a repeated request creates one group. */
  groupId: idSchema,
  type: groupTypeSchema,
  inviteeIds: z
    .array(idSchema)
    .max(LIMITS.groupMembers - 1, `A group can have at most ${LIMITS.groupMembers} members`),
});
export type NewGroup = z.infer<typeof newGroupSchema>;

export const groupAddressSchema = z.object({ groupId: idSchema });
export const groupUserAddressSchema = groupAddressSchema.extend({ userId: idSchema });

export const createGroupEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/groups',
  input: newGroupSchema,
  output: z.object({ refusedInviteeIds: z.array(idSchema) }),
});

export const discoverGroupsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/groups',
  input: z.object({
    query: z
      .string()
      .max(
        GROUP_LIMITS.searchQueryLength,
        `A search can have at most ${GROUP_LIMITS.searchQueryLength} characters`,
      )
      .default(''),
    cursor: z.string().optional(),
  }),
  output: createPageSchema(groupSummarySchema),
});

export const getGroupEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/groups/:groupId',
  input: groupAddressSchema,
  output: groupSummarySchema,
});

export const getGroupDetailsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/groups/:groupId/details',
  input: groupAddressSchema,
  output: groupDetailsSchema,
});

/** An absent field stays unchanged. */
export const updateGroupEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/api/groups/:groupId',
  input: groupSettingsSchema.partial().extend(groupAddressSchema.shape),
  output: emptySchema,
});

export const deleteGroupEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/groups/:groupId',
  input: groupAddressSchema,
  output: emptySchema,
});

export const joinGroupEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/groups/:groupId/membership',
  input: groupAddressSchema,
  output: emptySchema,
});

export const leaveGroupEndpoint = defineEndpoint({ ...joinGroupEndpoint, method: 'DELETE' });

/** In a public group this also bans. */
export const removeMemberEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/groups/:groupId/members/:userId',
  input: groupUserAddressSchema,
  output: emptySchema,
});

export const promoteMemberEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/groups/:groupId/admins/:userId',
  input: groupUserAddressSchema,
  output: emptySchema,
});

/** Applies to current and former members. */
export const banMemberEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/groups/:groupId/bans/:userId',
  input: groupUserAddressSchema,
  output: emptySchema,
});

export const unbanMemberEndpoint = defineEndpoint({ ...banMemberEndpoint, method: 'DELETE' });

export const deleteMemberMessagesEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/groups/:groupId/members/:userId/messages',
  input: groupUserAddressSchema,
  output: emptySchema,
});

const memberReceiptSchema = z.object({
  profile: profileSchema,
  state: z.enum(['read', 'delivered', 'sent']),
});
export type MemberReceipt = z.infer<typeof memberReceiptSchema>;

/** For the message's author. Covers everyone who was a member at sending, and still is. */
export const listMessageReceiptsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/groups/:groupId/messages/:messageId/receipts',
  input: groupAddressSchema.extend({ messageId: idSchema }),
  output: z.array(memberReceiptSchema),
});
