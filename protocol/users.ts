import { z } from 'zod';
import { blobPointerSchema } from './blob-pointer';
import { defineEndpoint } from './contract';
import { defineErrors } from './errors';
import { LIMITS } from './limits';
import { createTextSchema, emptySchema, idSchema } from './primitives';

/** Maps a handle as people type it (" @Noor ", full-width letters) to its stored form. */
export function normalizeHandle(typedHandle: string): string {
  return typedHandle
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^@\s*/, '')
    .toLowerCase();
}

export const HANDLE_CHARACTERS = /^[a-z0-9_]*$/;

const handleSchema = z
  .string()
  .overwrite(normalizeHandle)
  .regex(HANDLE_CHARACTERS, 'Use only the letters a–z, digits and underscores')
  .min(LIMITS.handleMinLength, `Handle needs at least ${LIMITS.handleMinLength} characters`)
  .max(LIMITS.handleMaxLength, `Handle can have at most ${LIMITS.handleMaxLength} characters`);

export const profileSchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  avatar: blobPointerSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

/** `profile` is null until profile setup is complete. */
export const accountSchema = z.object({ id: idSchema, profile: profileSchema.nullable() });
export type Account = z.infer<typeof accountSchema>;

export const profileInputSchema = z.object({
  displayName: createTextSchema({
    label: 'Display name',
    maxLength: LIMITS.displayNameLength,
    isRequired: true,
  }),
  handle: handleSchema,
  /** Absent keeps the current avatar; null removes it. */
  avatar: blobPointerSchema.nullable().optional(),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const USER_ERRORS = defineErrors({
  handleTaken: [409, 'That handle is taken'],
  userNotFound: [404, "We couldn't find that person."],
});

export const getAccountEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/account',
  input: emptySchema,
  output: accountSchema,
});

export const saveProfileEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/account/profile',
  input: profileInputSchema,
  output: profileSchema,
});

export const searchUsersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/users',
  input: z.object({ handle: z.string().max(200).overwrite(normalizeHandle) }),
  output: z.array(profileSchema),
});

export const MAX_PROFILES_PER_LOOKUP = 500;

export const lookUpProfilesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/users/lookup',
  input: z.object({ userIds: z.array(idSchema).max(MAX_PROFILES_PER_LOOKUP) }),
  output: z.array(profileSchema),
});
