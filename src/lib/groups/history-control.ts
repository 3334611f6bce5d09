import { key32Schema, seqSchema } from '@protocol/primitives';
import { z } from 'zod';
import { defineControl } from '../delivery/controls';
import type { MessageKey } from '../e2ee/key-types';

// Reactions are not capped, so a hand-over can need several envelopes.
export const MAX_KEYS_PER_CONTROL = 4000;

const entryKeySchema = z.object({
  seq: seqSchema,
  messageKey: key32Schema.transform((key) => key as MessageKey),
});
export type EntryKey = z.infer<typeof entryKeySchema>;

/** Carries keys only. The entries come from the server, so the sender cannot add or alter one. */
export const historyKeysControl = defineControl({
  type: 'historyKeys',
  scope: 'group',
  schema: z.object({ keys: z.array(entryKeySchema).max(MAX_KEYS_PER_CONTROL) }),
});
