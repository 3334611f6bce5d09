import { z } from 'zod';
import { defineEndpoint } from './contract';
import { defineErrors } from './errors';
import { createPageSchema } from './paging';
import { emptySchema, idSchema, timestampSchema } from './primitives';
import { HANDLE_CHARACTERS, profileSchema } from './users';

export const SOCIAL_LIMITS = { peoplePerPage: 50, emailsPerMatch: 1000 } as const;

export const SOCIAL_ERRORS = defineErrors({
  followBlockedUser: [403, 'Unblock this person to follow them.'],
  followRequestNotFound: [404, 'That request was withdrawn.'],
});

const userIdInputSchema = z.object({ userId: idSchema });

const followStateSchema = z.enum(['none', 'requested', 'following']);
export type FollowState = z.infer<typeof followStateSchema>;

/** A block by the owner gives the same values as the strictest privacy settings. */
const profileDetailsSchema = z.object({
  profile: profileSchema,
  isVisible: z.boolean(),
  canMessage: z.boolean(),
  /** From the viewer to the owner. */
  outgoingFollow: followStateSchema,
  /** From the owner to the viewer. */
  incomingFollow: followStateSchema,
});
export type ProfileDetails = z.infer<typeof profileDetailsSchema>;

export const getProfileDetailsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/users/:userId/profile',
  input: userIdInputSchema,
  output: profileDetailsSchema,
});

const presenceSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('hidden') }),
  z.object({ status: z.literal('online') }),
  z.object({ status: z.literal('offline'), lastSeenAt: timestampSchema }),
]);
export type Presence = z.infer<typeof presenceSchema>;

export const getPresenceEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/users/:userId/presence',
  input: userIdInputSchema,
  output: presenceSchema,
});

export const followUserEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/following/:userId',
  input: userIdInputSchema,
  output: z.object({ state: followStateSchema }),
});

/** Also withdraws a request. */
export const unfollowUserEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/following/:userId',
  input: userIdInputSchema,
  output: emptySchema,
});

const peoplePageInputSchema = z.object({ cursor: z.string().regex(HANDLE_CHARACTERS).optional() });

export const listFollowersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/followers',
  input: peoplePageInputSchema,
  output: createPageSchema(profileSchema),
});

export const listFollowRequestsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/follow-requests',
  input: peoplePageInputSchema,
  output: createPageSchema(profileSchema),
});

export const acceptFollowerEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/followers/:userId',
  input: userIdInputSchema,
  output: emptySchema,
});

/** Also declines a request. */
export const removeFollowerEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/followers/:userId',
  input: userIdInputSchema,
  output: emptySchema,
});

/** Maps an address as an address book holds it to the form in which verified emails are stored. */
export const contactEmailSchema = z
  .string()
  .overwrite((email) => email.replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .max(254)
  .regex(/^[^\s@\p{C}]+@[^\s@\p{C}]+$/u);

export const matchContactsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/contacts/match',
  input: z.object({ emails: z.array(contactEmailSchema).min(1).max(SOCIAL_LIMITS.emailsPerMatch) }),
  output: z.array(profileSchema),
});
