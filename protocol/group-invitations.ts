import { z } from 'zod';
import { defineEndpoint } from './contract';
import { defineErrors } from './errors';
import { groupAddressSchema, groupSummarySchema, groupUserAddressSchema } from './groups';
import { emptySchema } from './primitives';
import { profileSchema } from './users';

export const INVITATION_ERRORS = defineErrors({
  invitationNotFound: [404, 'This invitation is no longer open.'],
  inviteLinkNotFound: [404, 'This invite link no longer works.'],
  joinRequestNotFound: [404, 'This request is no longer open.'],
  inviteeBanned: [403, 'This person is banned from the group.'],
});

const invitationSchema = z.object({ group: groupSummarySchema, inviter: profileSchema });
export type Invitation = z.infer<typeof invitationSchema>;

export const inviteUserEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/groups/:groupId/invitations/:userId',
  input: groupUserAddressSchema,
  output: emptySchema,
});

/** For admins, and for the member who sent the invitation. */
export const revokeInvitationEndpoint = defineEndpoint({ ...inviteUserEndpoint, method: 'DELETE' });

export const listInvitationsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/invitations',
  input: emptySchema,
  output: z.array(invitationSchema),
});

export const acceptInvitationEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/invitations/:groupId',
  input: groupAddressSchema,
  output: emptySchema,
});

export const declineInvitationEndpoint = defineEndpoint({ ...acceptInvitationEndpoint, method: 'DELETE' });

/** Replaces the group's invite code, which revokes the previous link. */
export const resetInviteLinkEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/groups/:groupId/invite-link',
  input: groupAddressSchema,
  output: emptySchema,
});

const inviteLinkAddressSchema = z.object({
  code: z.string().regex(/^\w+$/, INVITATION_ERRORS.inviteLinkNotFound.message),
});

export const getInviteLinkEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/invite-links/:code',
  input: inviteLinkAddressSchema,
  output: groupSummarySchema,
});

export const requestToJoinEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/invite-links/:code/request',
  input: inviteLinkAddressSchema,
  output: emptySchema,
});

export const approveJoinRequestEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/groups/:groupId/join-requests/:userId',
  input: groupUserAddressSchema,
  output: emptySchema,
});

export const declineJoinRequestEndpoint = defineEndpoint({ ...approveJoinRequestEndpoint, method: 'DELETE' });
