import pLimit from 'p-limit';
import { Platform } from 'react-native';
import CallKeep, { CONSTANTS } from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';
import { RTCAudioSession } from 'react-native-webrtc';
import { EventChannel, type Unsubscribe } from '@/lib/async/event-channel';
import type {
  CallScreenAccess,
  SystemCall,
  SystemCallAction,
  SystemCallUi,
} from '@/lib/calls/system-call-ui';

const APP_NAME = 'Fernline';
const CALLKEEP_OPTIONS = {
  // Recents would copy who called whom to iCloud.
  ios: {
    appName: APP_NAME,
    supportsVideo: true,
    includesCallsInRecents: false,
    maximumCallGroups: '1',
    maximumCallsPerCallGroup: '1',
  },
  android: {
    alertTitle: "Ring on your phone's call screen",
    alertDescription: 'Turn on Fernline under calling accounts to answer its calls like any other.',
    cancelButton: 'Not now',
    okButton: 'Open settings',
    additionalPermissions: [],
    foregroundService: {
      channelId: 'ongoing-call',
      channelName: 'Ongoing call',
      notificationTitle: 'Fernline call',
      // The mipmap resource that prebuild generates from `adaptiveIcon.monochromeImage`.
      notificationIcon: 'ic_launcher_monochrome',
    },
  },
};
const CALL_FEATURES = {
  ios: { supportsHolding: false, supportsDTMF: false, supportsGrouping: false, supportsUngrouping: false },
};
const { REMOTE_ENDED } = CONSTANTS.END_CALL_REASONS;
const VIBRATION_PATTERN_MS = [0, 800, 600, 800];
const LOOP_RINGTONE = -1;
// iOS has no tone generator, so it plays assets/sounds/incallmanager_ringback.mp3.
const RINGBACK_TONE = Platform.OS === 'ios' ? '_BUNDLE_' : '_DTMF_';

/** CallKit on iOS and ConnectionService on Android. */
class PhoneCallUi implements SystemCallUi {
  readonly hasSpeakerSwitch = !(Platform.OS === 'ios' && Platform.isPad);
  private readonly actions = new EventChannel<SystemCallAction>();
  private readonly runSerially = pLimit(1);
  private call: SystemCall | null = null;
  private isAwaitingAnswer = false;
  private isMutedByHold = false;

  constructor() {
    // On Android, `setup` prompts for permissions, which waits until `requestCallScreenAccess`.
    if (Platform.OS === 'ios') CallKeep.setup(CALLKEEP_OPTIONS).catch(console.error);
    CallKeep.registerPhoneAccount(CALLKEEP_OPTIONS);
    CallKeep.registerAndroidEvents();
    CallKeep.setAvailable(true);

    CallKeep.addEventListener('didActivateAudioSession', () => RTCAudioSession.audioSessionDidActivate());
    CallKeep.addEventListener('didDeactivateAudioSession', () => RTCAudioSession.audioSessionDidDeactivate());
    CallKeep.addEventListener('didReceiveStartCallAction', ({ callUUID }) => {
      if (callUUID) this.handleCallStarted(callUUID);
    });
    CallKeep.addEventListener('didToggleHoldCallAction', ({ callUUID, hold }) =>
      this.handleHold(callUUID, hold),
    );
    CallKeep.addEventListener('endCall', ({ callUUID }) => this.emitAction(callUUID, 'hangUp'));
    CallKeep.addEventListener('answerCall', ({ callUUID }) => {
      this.isAwaitingAnswer = false;
      CallKeep.backToForeground();
      this.emitAction(callUUID, 'answer');
    });
    CallKeep.addEventListener('didPerformSetMutedCallAction', ({ callUUID, muted }) => {
      // Recorded first, so that the app's resulting update is not sent back to the system.
      if (this.call) this.call = { ...this.call, isMuted: muted };
      this.emitAction(callUUID, muted ? 'mute' : 'unmute');
    });
  }

  setCall(call: SystemCall | null): void {
    this.runSerially(async () => {
      const previous = this.call;
      this.call = call;
      if (previous && previous.id === call?.id) return this.updateCall(previous, call);
      if (previous) this.endCall(previous);
      if (call) await (call.phase === 'incoming' ? this.showIncomingCall(call) : this.showOutgoingCall(call));
    }).catch(console.error);
  }

  addActionListener(listener: (action: SystemCallAction) => void): Unsubscribe {
    return this.actions.addListener(listener);
  }

  async getCallScreenAccess(): Promise<CallScreenAccess> {
    if (!(await CallKeep.isConnectionServiceAvailable())) return 'unsupported';
    return (await CallKeep.hasPhoneAccount()) ? 'granted' : 'denied';
  }

  async requestCallScreenAccess(): Promise<void> {
    // `setup` rejects when the user chooses "Not now".
    await CallKeep.setup(CALLKEEP_OPTIONS).catch(() => undefined);
  }

  private emitAction(callId: string, action: SystemCallAction): void {
    if (callId.toLowerCase() === this.call?.id) this.actions.emitEvent(action);
  }

  /** The system creates an outgoing call asynchronously, and ignores reports about it until now. */
  private handleCallStarted(callId: string): void {
    CallKeep.backToForeground();
    if (callId.toLowerCase() !== this.call?.id) CallKeep.reportEndCallWithUUID(callId, REMOTE_ENDED);
    else if (this.call.phase === 'answered') this.reportOutgoingCallAnswered(this.call);
  }

  /** The system offers Hold whatever the app declares, and leaves it to the app to stop sending audio. */
  private handleHold(callId: string, isOnHold: boolean): void {
    if (isOnHold ? this.call?.isMuted : !this.isMutedByHold) return;
    this.isMutedByHold = isOnHold;
    this.emitAction(callId, isOnHold ? 'mute' : 'unmute');
  }

  private async showIncomingCall({ id, title, isVideo }: SystemCall): Promise<void> {
    this.isAwaitingAnswer = true;
    if ((await this.getCallScreenAccess()) === 'granted')
      CallKeep.displayIncomingCall(id, APP_NAME, title, 'generic', isVideo, CALL_FEATURES);
    else InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', LOOP_RINGTONE);
  }

  private showOutgoingCall(call: SystemCall): void {
    CallKeep.startCall(call.id, APP_NAME, call.title, 'generic', call.isVideo);
    this.startAudio(call);
  }

  private updateCall(previous: SystemCall, call: SystemCall): void {
    if (previous.phase === 'outgoing' && call.phase === 'answered') this.reportOutgoingCallAnswered(call);
    if (previous.phase === 'incoming' && call.phase === 'answered') {
      InCallManager.stopRingtone();
      if (this.isAwaitingAnswer) CallKeep.answerIncomingCall(call.id);
      this.startAudio(call);
      this.activateAndroidConnection(call);
    }
    if (previous.isMuted !== call.isMuted) {
      // CallKeep does not tell Android of a mute, so the next change of audio route would unmute the call.
      // This mute is device-wide, so a hold must not apply it to the call that caused the hold.
      if (Platform.OS === 'android') InCallManager.setMicrophoneMute(call.isMuted && !this.isMutedByHold);
      else CallKeep.setMutedCall(call.id, call.isMuted);
    }
    if (previous.isSpeakerOn !== call.isSpeakerOn) {
      InCallManager.setForceSpeakerphoneOn(call.isSpeakerOn);
      CallKeep.toggleAudioRouteSpeaker(call.id, call.isSpeakerOn);
    }
  }

  private startAudio({ isVideo, phase }: SystemCall): void {
    InCallManager.start({
      media: isVideo ? 'video' : 'audio',
      ringback: phase === 'outgoing' ? RINGBACK_TONE : '',
    });
  }

  private reportOutgoingCallAnswered(call: SystemCall): void {
    InCallManager.stopRingback();
    CallKeep.reportConnectedOutgoingCallWithUUID(call.id);
    this.activateAndroidConnection(call);
  }

  private activateAndroidConnection({ id, isSpeakerOn }: SystemCall): void {
    CallKeep.setCurrentCallActive(id);
    if (isSpeakerOn) CallKeep.toggleAudioRouteSpeaker(id, true);
  }

  private endCall({ id }: SystemCall): void {
    this.isMutedByHold = false;
    CallKeep.reportEndCallWithUUID(id, REMOTE_ENDED);
    InCallManager.stopRingtone();
    InCallManager.stop();
  }
}

export function createSystemCallUi(): SystemCallUi {
  return new PhoneCallUi();
}
