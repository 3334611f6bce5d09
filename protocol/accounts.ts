import { z } from 'zod';
import { defineEndpoint } from './contract';
import { linkedDeviceSchema } from './devices';
import { emptySchema, idSchema } from './primitives';

/** Oldest first. */
export const listDevicesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/devices',
  input: emptySchema,
  output: z.array(linkedDeviceSchema),
});

/** Does nothing unless the device is linked to the caller's account. */
export const removeDeviceEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/devices/:deviceId',
  input: z.object({ deviceId: idSchema }),
  output: emptySchema,
});

export const deleteAccountEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/account',
  input: emptySchema,
  output: emptySchema,
});
