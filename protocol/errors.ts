import { z } from 'zod';

/** The one error shape of REST responses and socket acknowledgements. `message` is shown to users. */
export const errorBodySchema = z.object({
  status: z.number(),
  code: z.string(),
  message: z.string(),
  details: z.unknown().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: unknown;

  constructor(body: ErrorBody, details: unknown = body.details) {
    super(body.message);
    this.name = 'ApiError';
    this.status = body.status;
    this.code = body.code;
    this.details = details;
  }

  toBody(): ErrorBody {
    return { status: this.status, code: this.code, message: this.message, details: this.details };
  }
}

/** Builds an error catalogue from `code: [status, message]` pairs. */
export function defineErrors<Code extends string>(
  definitions: Record<Code, readonly [status: number, message: string]>,
): Record<Code, ErrorBody> {
  const catalogue = {} as Record<Code, ErrorBody>;
  for (const code in definitions) {
    const [status, message] = definitions[code];
    catalogue[code] = { status, code, message };
  }
  return catalogue;
}

export function matchesError(error: unknown, expected: ErrorBody): error is ApiError {
  return error instanceof ApiError && error.code === expected.code;
}

export const ERRORS = defineErrors({
  // Status 0: the request produced no response.
  offline: [0, "You're offline"],
  timeout: [0, "The server didn't answer. Try again."],
  invalidInput: [400, "That request wasn't valid."],
  signInFailed: [401, 'Sign-in failed, try again'],
  unauthorized: [401, 'Sign in again to continue.'],
  deviceRevoked: [401, 'This device was removed from your account.'],
  forbidden: [403, "You can't do that."],
  accountSuspended: [403, 'This account has been suspended.'],
  setupIncomplete: [403, 'Finish setting up your profile first.'],
  messagesRefused: [403, "This person isn't accepting messages"],
  notFound: [404, "We couldn't find that."],
  tooLarge: [413, "That's too large to send."],
  rateLimited: [429, "You're doing that too often. Wait a moment and try again."],
  unavailable: [503, 'Fernline is unavailable for a moment. Try again.'],
  internal: [500, 'Something went wrong on our side. Try again.'],
});

export const rateLimitDetailsSchema = z.object({ retryAfterMs: z.number() });

/** True when repeating the same request may succeed. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500);
}
