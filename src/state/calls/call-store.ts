import { observable, observablePrimitive } from '@legendapp/state';
import type { Call } from '@protocol/calls';
import { EventChannel } from '@/lib/async/event-channel';
import type { CallManager } from '@/lib/calls/call-manager';
import type { CallState } from '@/lib/calls/call-state';

/** This device's call. An ended one stays until `dismissEndedCall`. */
export const call$ = observablePrimitive<CallState | null>(null);
/** The calls going on in the user's conversations, with or without this device. */
export const ongoingCalls$ = observablePrimitive<Call[]>([]);
export const isSpeakerOn$ = observable(false);
export const unseenMissedCallCount$ = observable(0);
/** Failures that the user should be told about, wherever the action came from. */
export const callErrors = new EventChannel<unknown>();

let currentManager: CallManager | null = null;

export function setCallManager(manager: CallManager): void {
  currentManager = manager;
}

export function getCallManager(): CallManager {
  if (!currentManager) throw new Error('getCallManager was called before sign-in');
  return currentManager;
}

export async function runCallAction(
  action: (manager: CallManager) => Promise<void> | undefined,
): Promise<void> {
  try {
    await action(getCallManager());
  } catch (error) {
    callErrors.emitEvent(error);
  }
}

export function isCallOpen(call: CallState | null): call is CallState {
  return call !== null && call.phase !== 'ended';
}

export function dismissEndedCall(): void {
  if (!isCallOpen(call$.peek())) call$.set(null);
}
