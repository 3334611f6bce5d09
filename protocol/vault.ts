import { defineErrors } from './errors';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './limits';
import { createTextSchema } from './primitives';

// The vault exists only on a device. The server has no part in it.

export const VAULT_LIMITS = {
  pinLength: 6,
  backgroundLockDelayMs: MINUTE_MS,
  /** From this many consecutive wrong PINs on, each is followed by a delay, which doubles every time. */
  attemptsBeforeDelay: 5,
  firstRetryDelayMs: 30 * SECOND_MS,
  maxRetryDelayMs: HOUR_MS,
  noteLength: 20_000,
} as const;

export const VAULT_ERRORS = defineErrors({
  wrongPin: [403, 'Wrong PIN. Try again.'],
  pinThrottled: [429, 'Too many wrong tries.'],
  vaultLocked: [423, 'The vault locked before this finished. Unlock it and try again.'],
});

export const vaultNoteSchema = createTextSchema({
  label: 'Note',
  maxLength: VAULT_LIMITS.noteLength,
  isRequired: true,
});
