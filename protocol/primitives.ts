import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Lower case only: ids are compared as strings and bound into ciphertexts. */
export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const seqSchema = z.int32().nonnegative();
/** Milliseconds since the Unix epoch, up to the end of the year 9999. */
export const MAX_TIMESTAMP = 253_402_300_799_000;
export const timestampSchema = z.int().nonnegative().max(MAX_TIMESTAMP);
export const emptySchema = z.object({});

export const key32Schema = z.string().regex(/^[A-Za-z0-9+/]{43}=$/);
export const signatureSchema = z.string().regex(/^[A-Za-z0-9+/]{86}==$/);

// One grapheme cluster can hold any number of combining marks, so code units are capped as well.
const MAX_CODE_UNITS_PER_GRAPHEME = 32;
// PostgreSQL rejects NUL in text, and unpaired surrogates in JSON.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

interface TextSchemaOptions {
  /** The field's name as users see it. */
  label: string;
  maxLength: number;
  isRequired?: boolean;
}

/** User-typed text that the server stores: trimmed, NFC-normalized and measured in grapheme clusters. */
export function createTextSchema({ label, maxLength, isRequired = false }: TextSchemaOptions): z.ZodString {
  const tooLongMessage = `${label} can have at most ${maxLength.toLocaleString('en')} characters`;
  return z
    .string()
    .trim()
    .max(maxLength * MAX_CODE_UNITS_PER_GRAPHEME, { error: tooLongMessage, abort: true })
    .normalize('NFC')
    .refine((text) => !isRequired || /[^\s\p{Cf}]/u.test(text), `${label} can't be empty`)
    .refine((text) => countGraphemes(text) <= maxLength, tooLongMessage)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), `${label} contains a character that can't be saved`);
}
