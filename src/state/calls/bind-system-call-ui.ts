import { observable } from '@legendapp/state';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { CallState } from '@/lib/calls/call-state';
import type { SystemCall, SystemCallAction, SystemCallUi } from '@/lib/calls/system-call-ui';
import type { Client } from '@/lib/client/client';
import { getConversationTitle } from '@/lib/conversations/conversation-status';
import { isAppFocused$ } from '../app-focus';
import { chats$ } from '../chats';
import { dismissNotification, showNotification } from '../notifications/notification-store';
import { areAllChatsLoaded$ } from '../session/session-state';
import { combineCleanups } from '../session/store-binding';
import { call$, getCallManager, isCallOpen, isSpeakerOn$, runCallAction } from './call-store';

const INCOMING_CALL_NOTIFICATION_ID = 'incomingCall';
const HAS_REQUESTED_ACCESS_KEY = 'hasRequestedCallScreenAccess';
const SYSTEM_PHASES: Partial<Record<CallState['phase'], SystemCall['phase']>> = {
  incoming: 'incoming',
  ringing: 'outgoing',
};

const callPhase$ = observable(() => call$.get()?.phase);

function getCallTitle({ conversationId }: CallState): string {
  const conversation = chats$.peek()[conversationId]?.conversation;
  return conversation ? getConversationTitle(conversation) : 'Fernline';
}

function toSystemCall(call: CallState | null): SystemCall | null {
  if (!isCallOpen(call) || call.callId === null) return null;
  return {
    id: call.callId,
    title: getCallTitle(call),
    isVideo: call.media === 'video',
    phase: SYSTEM_PHASES[call.phase] ?? 'answered',
    isMuted: call.local.isMuted,
    isSpeakerOn: isSpeakerOn$.peek(),
  };
}

function notifyOfIncomingCall(describeCall: (call: CallState) => string): void {
  const call = call$.peek();
  if (call?.phase !== 'incoming' || isAppFocused$.peek()) return;
  showNotification({
    id: INCOMING_CALL_NOTIFICATION_ID,
    title: getCallTitle(call),
    body: describeCall(call),
    path: '/call',
  });
}

function handleSystemAction(action: SystemCallAction): void {
  if (action === 'hangUp') getCallManager().hangUp();
  else if (action !== 'answer') getCallManager().localMedia?.setMuted(action === 'mute');
  // The system's screen cannot show the address warning, so such a call is accepted on the app's own.
  else if (call$.peek()?.exposesAddress) notifyOfIncomingCall(() => 'Open Fernline to accept this call');
  else void runCallAction((manager) => manager.acceptCall());
}

/** Mirrors `call$` to the system's call screen, and applies what the user does there. */
export function bindSystemCallUi(client: Client, systemUi: SystemCallUi): Unsubscribe {
  function updateSystemCall(): void {
    // The system keeps a call's first title, which comes from its chat.
    if (areAllChatsLoaded$.peek() || !isCallOpen(call$.peek())) systemUi.setCall(toSystemCall(call$.peek()));
  }

  async function handlePhaseChange(phase: CallState['phase'] | undefined): Promise<void> {
    if (phase !== 'incoming') dismissNotification(INCOMING_CALL_NOTIFICATION_ID);
    const access = await systemUi.getCallScreenAccess();
    if (phase === 'incoming' && access !== 'granted')
      notifyOfIncomingCall(({ media }) => `Incoming ${media} call`);
    // Asked after the first call rather than during it, since the prompt leads out of the app.
    if (phase === undefined && access === 'denied' && !client.closeSignal.aborted && isAppFocused$.peek()) {
      if (client.keyValues.getValue(HAS_REQUESTED_ACCESS_KEY)) return;
      client.keyValues.setValue(HAS_REQUESTED_ACCESS_KEY, true);
      await systemUi.requestCallScreenAccess();
    }
  }

  return combineCleanups(
    systemUi.addActionListener(handleSystemAction),
    isSpeakerOn$.onChange(updateSystemCall),
    call$.onChange(updateSystemCall),
    areAllChatsLoaded$.onChange(updateSystemCall),
    callPhase$.onChange(() => client.runInBackground(handlePhaseChange(call$.peek()?.phase))),
  );
}
