import { ApiError, ERRORS, type ErrorBody } from '@protocol/errors';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { isDatabaseOutage } from '../database/errors';

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError(
    { ...ERRORS.invalidInput, message: issue?.message ?? ERRORS.invalidInput.message },
    { field: issue?.path.join('.') },
  );
}

function getClientErrorStatus(error: unknown): number | null {
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : NaN;
  return status >= 400 && status < 500 ? status : null;
}

/** Maps anything thrown by a handler to the wire format. Unexpected errors are logged and not disclosed. */
export function toErrorBody(error: unknown, logger: Logger): ErrorBody {
  if (error instanceof ApiError) return error.toBody();
  const status = getClientErrorStatus(error);
  if (status === ERRORS.tooLarge.status) return ERRORS.tooLarge;
  if (status !== null) return { ...ERRORS.invalidInput, status };
  logger.error({ err: error }, 'request failed');
  return isDatabaseOutage(error) ? ERRORS.unavailable : ERRORS.internal;
}
