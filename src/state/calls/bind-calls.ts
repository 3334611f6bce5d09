import { ObservableHint } from '@legendapp/state';
import { CallManager } from '@/lib/calls/call-manager';
import type { CallState } from '@/lib/calls/call-state';
import { combineCleanups, type StoreBinding } from '../session/store-binding';
import { bindSystemCallUi } from './bind-system-call-ui';
import { call$, callErrors, isCallOpen, isSpeakerOn$, ongoingCalls$, setCallManager } from './call-store';

function storeCallState(call: CallState): void {
  const isNewCall = !isCallOpen(call$.peek());
  if (isNewCall) isSpeakerOn$.set(call.media === 'video');
  // Legend State's deep comparison misses a change from null to a MediaStream, which has no own properties.
  call$.set(call.endReason === 'dismissed' ? null : ObservableHint.opaque(call));
}

export const bindCalls: StoreBinding = (client, { calls }) => {
  const manager = new CallManager(client, calls.transport);
  setCallManager(manager);
  return combineCleanups(
    manager.stateChanged.addListener(storeCallState),
    manager.cameraFailed.addListener((error) => callErrors.emitEvent(error)),
    manager.directory.changed.addListener(() => ongoingCalls$.set(manager.directory.listOngoingCalls())),
    () => call$.set(null),
    () => ongoingCalls$.set([]),
    bindSystemCallUi(client, calls.systemUi),
  );
};
