import { z } from 'zod';
import { defineEndpoint } from './contract';
import { defineErrors } from './errors';
import { LIMITS, MAX_DEVICES_PER_CONVERSATION } from './limits';
import {
  createTextSchema,
  emptySchema,
  idSchema,
  key32Schema,
  signatureSchema,
  timestampSchema,
} from './primitives';

export const signingPublicKeySchema = key32Schema.brand<'SigningPublicKey'>();
export type SigningPublicKey = z.infer<typeof signingPublicKeySchema>;

export const agreementPublicKeySchema = key32Schema.brand<'AgreementPublicKey'>();
export type AgreementPublicKey = z.infer<typeof agreementPublicKeySchema>;

export const deviceIdentitySchema = z.object({
  signingKey: signingPublicKeySchema,
  agreementKey: agreementPublicKeySchema,
  /** By `signingKey`, over the user id, the device id and `agreementKey`. */
  signature: signatureSchema,
});
export type DeviceIdentity = z.infer<typeof deviceIdentitySchema>;

export const publicDeviceSchema = z.object({
  id: idSchema,
  userId: idSchema,
  identity: deviceIdentitySchema,
});
export type PublicDevice = z.infer<typeof publicDeviceSchema>;

export const signedPrekeySchema = z.object({
  publicKey: agreementPublicKeySchema,
  signature: signatureSchema,
});
export type SignedPrekey = z.infer<typeof signedPrekeySchema>;

export const prekeyBundleSchema = z.object({
  device: publicDeviceSchema,
  signedPrekey: signedPrekeySchema,
  oneTimePrekey: agreementPublicKeySchema.nullable(),
});
export type PrekeyBundle = z.infer<typeof prekeyBundleSchema>;

export const devicePlatformSchema = z.enum(['ios', 'android', 'web']);
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;

export const linkedDeviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  platform: devicePlatformSchema,
  addedAt: timestampSchema,
  lastActiveAt: timestampSchema,
});
export type LinkedDevice = z.infer<typeof linkedDeviceSchema>;

export const DEVICE_ERRORS = defineErrors({
  deviceLimitReached: [
    409,
    `An account can have ${LIMITS.devicesPerAccount} devices. Remove one to add this one.`,
  ],
});
export const deviceLimitDetailsSchema = z.object({ devices: z.array(linkedDeviceSchema) });

/** Binds the session to a device. Repeating it with the same id and identity has no further effect. */
export const linkDeviceEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/devices',
  input: z.object({
    id: idSchema,
    name: createTextSchema({ label: 'Device name', maxLength: 100, isRequired: true }),
    platform: devicePlatformSchema,
    identity: deviceIdentitySchema,
    signedPrekey: signedPrekeySchema,
    /** A device to unlink in the same transaction, to stay within the device limit. */
    replacedDeviceId: idSchema.optional(),
  }),
  output: emptySchema,
});

export const listOwnDeviceKeysEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/account/device-keys',
  input: emptySchema,
  output: z.array(publicDeviceSchema),
});

export const publishPrekeysEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/prekeys',
  input: z.object({
    signedPrekey: signedPrekeySchema,
    oneTimePrekeys: z.array(agreementPublicKeySchema).max(LIMITS.oneTimePrekeysPerDevice),
  }),
  output: emptySchema,
});

/** Consumes one one-time prekey per device. Unlinked devices are left out of the response. */
export const claimPrekeyBundlesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/prekeys/claims',
  input: z.object({
    /** The conversation shared with the devices, or null for the caller's own devices. */
    conversationId: idSchema.nullable(),
    deviceIds: z.array(idSchema).min(1).max(MAX_DEVICES_PER_CONVERSATION),
  }),
  output: z.array(prekeyBundleSchema),
});
