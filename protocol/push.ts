import { z } from 'zod';
import { defineEndpoint } from './contract';
import { emptySchema } from './primitives';

const tokenSchema = z
  .string()
  .regex(/^[\x20-\x7e]{1,4096}$/)
  .nullable();

const pushTokensSchema = z.object({ pushToken: tokenSchema, voipToken: tokenSchema });
export type PushTokens = z.infer<typeof pushTokensSchema>;

export const savePushTokensEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/push-tokens',
  input: pushTokensSchema,
  output: emptySchema,
});
