import { key32Schema } from '@protocol/primitives';
import { z } from 'zod';
import { defineControl } from '../delivery/controls';
import type { ChainKey } from '../e2ee/key-types';
import { senderKeyIdSchema } from '../e2ee/sender-key';

export const senderKeyControl = defineControl({
  type: 'senderKey',
  scope: 'group',
  schema: z.object({
    keyId: senderKeyIdSchema,
    chain: z.object({ key: key32Schema.transform((key) => key as ChainKey), index: z.int32().nonnegative() }),
  }),
});

export const senderKeyRequestControl = defineControl({
  type: 'senderKeyRequest',
  scope: 'group',
  schema: z.object({ keyId: senderKeyIdSchema }),
});
