import { useValue } from '@legendapp/state/react';
import { SECOND_MS } from '@protocol/limits';
import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useMissedCallCountSync } from '@/state/calls/call-history';
import { call$, callErrors, dismissEndedCall, isCallOpen } from '@/state/calls/call-store';
import { explainCallError, openCallScreen } from './call-flows';
import { showIncomingCallPrompt } from './incoming-call-prompt';
import { ReturnToCallBar } from './ReturnToCallBar';

const ENDED_DISPLAY_MS = 2.5 * SECOND_MS;

/** Opens the call screen when a call begins, and offers the way back to it from every other screen. */
export function CallHost(): ReactNode {
  const call = useValue(call$);
  const isOnCallScreen = usePathname() === '/call';
  const isOpen = isCallOpen(call);
  const isIncoming = call?.phase === 'incoming';
  // On the call screen, an unsuccessful call stays until the user closes it or calls again.
  const shouldAutoDismiss = call?.phase === 'ended' && (call.endReason === 'ended' || !isOnCallScreen);

  useMissedCallCountSync();
  useEffect(() => callErrors.addListener(explainCallError), []);
  useEffect(() => {
    if (isOpen) openCallScreen();
  }, [isOpen]);
  useEffect(() => (isIncoming ? showIncomingCallPrompt() : undefined), [isIncoming]);
  useEffect(() => {
    if (!shouldAutoDismiss) return undefined;
    const timer = setTimeout(dismissEndedCall, ENDED_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [shouldAutoDismiss]);

  return call && !isOnCallScreen ? <ReturnToCallBar call={call} /> : null;
}
