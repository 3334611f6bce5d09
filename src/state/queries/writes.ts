import type { Endpoint } from '@protocol/contract';
import { MutationObserver } from '@tanstack/react-query';
import type { z } from 'zod';
import type { Client } from '@/lib/client/client';
import { getClient } from '../session/session-state';
import { showErrorToast } from '../toast';
import { queryClient } from './query-client';

/** Runs an idempotent server write, retrying transient failures. */
export function runWrite<Result>(write: (client: Client) => Promise<Result>): Promise<Result> {
  return new MutationObserver(queryClient, { mutationFn: () => write(getClient()) }).mutate();
}

/** Like `runWrite`, but shows a failure as a toast. Resolves to whether the write succeeded. */
export async function runWriteOrToast(write: (client: Client) => Promise<unknown>): Promise<boolean> {
  try {
    await runWrite(write);
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

/** `runWriteOrToast` for a single request. */
export function callEndpointOrToast<Input extends z.ZodType>(
  endpoint: Endpoint<Input>,
  input: z.input<Input>,
): Promise<boolean> {
  return runWriteOrToast(({ rest }) => rest.callEndpoint(endpoint, input));
}
