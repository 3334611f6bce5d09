import pLimit from 'p-limit';
import type { LocalMediaState } from './call-state';
import type { CallTransport, CameraFacing, MediaSession } from './call-transport';

/** The microphone and camera of one call. Opening and closing run in order, so a late capture is still released. */
export class LocalMedia {
  state: LocalMediaState = { isMuted: false, video: null, facing: 'user', cameraCount: 0 };
  session: MediaSession | null = null;
  private readonly runSerially = pLimit(1);

  constructor(
    private readonly transport: CallTransport,
    private readonly onChange: () => void,
  ) {}

  openMicrophone(): Promise<void> {
    return this.runSerially(async () => {
      this.session ??= await this.transport.openMediaSession();
      this.session.setMuted(this.state.isMuted);
      this.updateState({ cameraCount: await this.session.countCameras() });
    });
  }

  setMuted(isMuted: boolean): void {
    this.session?.setMuted(isMuted);
    this.updateState({ isMuted });
  }

  setCameraOn(isOn: boolean): Promise<void> {
    return this.runSerially(() => this.replaceCamera(isOn ? this.state.facing : null));
  }

  switchCamera(): Promise<void> {
    return this.runSerially(async () => {
      if (this.state.video) await this.replaceCamera(this.state.facing === 'user' ? 'environment' : 'user');
    });
  }

  close(): Promise<void> {
    return this.runSerially(() => {
      this.updateState({ video: null });
      this.session?.close();
      this.session = null;
    });
  }

  private async replaceCamera(facing: CameraFacing | null): Promise<void> {
    if (!this.session) return;
    // A phone cannot run two cameras at once, so the old one stops first.
    this.updateState({ video: null });
    this.session.stopCamera();
    if (facing === null) return;
    const video = await this.session.startCamera(facing);
    // A browser lists every camera only after one has been granted.
    this.updateState({ video, facing, cameraCount: await this.session.countCameras() });
  }

  private updateState(changes: Partial<LocalMediaState>): void {
    this.state = { ...this.state, ...changes };
    this.onChange();
  }
}
