import { CALL_ERRORS, type CallMedia } from '@protocol/calls';
import { ApiError } from '@protocol/errors';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { confirmAction } from '@/components/popups/confirm-action';
import { showPermissionRefusal } from '@/components/popups/show-permission-refusal';
import { CaptureError } from '@/lib/calls/call-transport';
import { call$, isCallOpen, runCallAction } from '@/state/calls/call-store';
import { chats$ } from '@/state/chats';
import { isOnline$ } from '@/state/connection';
import { showErrorToast, showToast } from '@/state/toast';

export const GROUP_ADDRESS_WARNING =
  "People in this call who aren't your contacts will see your network address.";

const CAPTURE_CONSEQUENCES = {
  microphone: "You can't make or answer calls without the microphone.",
  camera: "People in the call can hear you, but they can't see you.",
};

export function openCallScreen(): void {
  Keyboard.dismiss();
  router.navigate('/call');
}

/** Starts a call in the conversation, joins the one that it has, or returns to it. */
export function placeCall(conversationId: string, media: CallMedia): Promise<void> {
  return runCallAction(async (manager) => {
    const currentCall = call$.peek();
    if (isCallOpen(currentCall) && currentCall.conversationId === conversationId) return openCallScreen();

    const isGroup = chats$.peek()[conversationId]?.conversation.kind === 'group';
    const groupCall =
      isGroup && isOnline$.peek() ? manager.directory.findOngoingCall(conversationId) : undefined;
    if (groupCall && (await manager.checkAddressExposure(groupCall.id))) {
      const isConfirmed = await confirmAction({
        title: 'Join this call?',
        message: GROUP_ADDRESS_WARNING,
        confirmLabel: 'Join',
      });
      if (!isConfirmed) return;
      // Otherwise the answer to "Join" would start a new call and ring everyone.
      if (!manager.directory.findOngoingCall(conversationId)) throw new ApiError(CALL_ERRORS.callEnded);
    }
    await manager.startCall(conversationId, media);
  });
}

export function explainCallError(error: unknown): void {
  if (!(error instanceof CaptureError)) showErrorToast(error);
  else if (error.reason === 'denied')
    void showPermissionRefusal(error.device, CAPTURE_CONSEQUENCES[error.device]);
  else showToast(`Your ${error.device} isn't connected, or another app is using it.`);
}
