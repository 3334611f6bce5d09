import type { Unsubscribe } from '../async/event-channel';

export interface SystemCall {
  id: string;
  title: string;
  isVideo: boolean;
  phase: 'incoming' | 'outgoing' | 'answered';
  isMuted: boolean;
  isSpeakerOn: boolean;
}

export type SystemCallAction = 'answer' | 'hangUp' | 'mute' | 'unmute';
export type CallScreenAccess = 'granted' | 'denied' | 'unsupported';

/** What the operating system contributes to a call: its call screen, ring tones and audio routing. */
export interface SystemCallUi {
  /** Whether audio can be switched between an earpiece and a loudspeaker. */
  hasSpeakerSwitch: boolean;
  /** Makes the system reflect `call`. Null ends what it shows. */
  setCall(call: SystemCall | null): void;
  /** Reports what the user does to the current call on the system's screen. */
  addActionListener(listener: (action: SystemCallAction) => void): Unsubscribe;
  getCallScreenAccess(): Promise<CallScreenAccess>;
  requestCallScreenAccess(): Promise<void>;
}
