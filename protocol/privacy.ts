import { z } from 'zod';
import { defineEndpoint } from './contract';
import { emptySchema, idSchema } from './primitives';
import { profileSchema } from './users';

export const contactPolicySchema = z.enum(['everyone', 'contacts', 'nobody']);
export type ContactPolicy = z.infer<typeof contactPolicySchema>;

export const profileVisibilitySchema = z.enum(['everyone', 'followers', 'nobody']);
export type ProfileVisibility = z.infer<typeof profileVisibilitySchema>;

export const privacySettingsSchema = z.object({
  profileVisibility: profileVisibilitySchema,
  messagePolicy: contactPolicySchema,
  callPolicy: contactPolicySchema,
  isLastSeenVisible: z.boolean(),
  isDiscoverableByEmail: z.boolean(),
});
export type PrivacySettings = z.infer<typeof privacySettingsSchema>;

export const getPrivacySettingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/privacy',
  input: emptySchema,
  output: privacySettingsSchema,
});

export const updatePrivacySettingsEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/api/privacy',
  input: privacySettingsSchema
    .partial()
    .refine((changes) => Object.keys(changes).length > 0, 'No setting given'),
  output: privacySettingsSchema,
});

export const listBlockedUsersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/blocks',
  input: emptySchema,
  output: z.array(profileSchema),
});

export const setBlockedEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/blocks/:userId',
  input: z.object({ userId: idSchema, isBlocked: z.boolean() }),
  output: emptySchema,
});
