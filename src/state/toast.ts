import { observable } from '@legendapp/state';
import { ApiError } from '@protocol/errors';

export const toast$ = observable<{ id: number; text: string } | null>(null);
let lastToastId = 0;

export function showToast(text: string): void {
  toast$.set({ id: ++lastToastId, text });
}

/** The sentence to show a user for a failure. */
export function describeError(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}

export function showErrorToast(error: unknown): void {
  if (!(error instanceof ApiError)) console.error(error);
  showToast(describeError(error));
}
