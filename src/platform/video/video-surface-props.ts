export interface VideoSurfaceProps {
  uri: string;
  /** The accessible name. */
  label: string;
  /** Playback starts when this is false, and pauses when it turns true. */
  isPaused: boolean;
  hasControls: boolean;
  onPlay(): void;
  /** Called with the played share, from 0 to 1. */
  onProgress?(fraction: number): void;
  onEnd?(): void;
  /** The platform cannot decode the video track. */
  onUnsupported(): void;
}
