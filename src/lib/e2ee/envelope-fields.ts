import { z } from 'zod';
import { CryptoError } from './crypto-error';

const ENVELOPE_VERSION = '1';
const FIELD_SEPARATOR = '.';

export const indexFieldSchema = z
  .string()
  .regex(/^\d{1,9}$/)
  .transform(Number);

export function joinEnvelopeFields(fields: (string | number)[]): string {
  return [ENVELOPE_VERSION, ...fields].join(FIELD_SEPARATOR);
}

export function splitEnvelopeFields(envelope: string): string[] {
  const [version, ...fields] = envelope.split(FIELD_SEPARATOR);
  if (version !== ENVELOPE_VERSION) throw new CryptoError(`envelope version is not ${ENVELOPE_VERSION}`);
  return fields;
}

export function parseEnvelopeFields<Schema extends z.ZodType>(
  schema: Schema,
  fields: string[],
): z.output<Schema> {
  const result = schema.safeParse(fields);
  if (!result.success) throw new CryptoError('envelope fields are malformed', { cause: result.error });
  return result.data;
}
