import type { CallMedia } from '@protocol/calls';
import type { CameraFacing, VideoSource } from './call-transport';

export interface PeerState {
  userId: string;
  status: 'connecting' | 'connected' | 'reconnecting' | 'failed';
  isMuted: boolean;
  /** Null while the peer's camera is off. */
  video: VideoSource | null;
}

export interface LocalMediaState {
  isMuted: boolean;
  /** Null while the camera is off. */
  video: VideoSource | null;
  facing: CameraFacing;
  cameraCount: number;
}

/** `dismissed`: the call never began on this device, so there is nothing to report. */
export type CallEndReason = 'ended' | 'missed' | 'declined' | 'failed' | 'dismissed';

/** The call that this device is in or is being rung for. */
export interface CallState {
  /** Null until the server has created the call. */
  callId: string | null;
  conversationId: string;
  media: CallMedia;
  phase: 'incoming' | 'starting' | 'ringing' | 'connecting' | 'active' | 'reconnecting' | 'ended';
  endReason: CallEndReason | null;
  answeredAt: number | null;
  /** Whether a non-contact can learn this device's network address by taking part. */
  exposesAddress: boolean;
  local: LocalMediaState;
  peers: PeerState[];
}
