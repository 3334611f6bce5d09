import type { Call, CallParticipant } from '@protocol/calls';
import type { DeliveryEngine } from '../delivery/delivery-engine';
import type { CallSignal, SignalBody } from './call-signals';
import type { PeerState } from './call-state';
import type { LocalMedia } from './local-media';
import { PeerLink } from './peer-link';

const MAX_BUFFERED_SIGNALS = 500;

function getLinkId(deviceId: string, linkVersion: number): string {
  return `${deviceId}/${linkVersion}`;
}

/** Keeps one link to each other participant of a call. */
export class PeerMesh {
  private readonly links = new Map<string, PeerLink>();
  /** A signal can overtake the snapshot that lists its sender. */
  private readonly bufferedSignals: { linkId: string; body: SignalBody }[] = [];

  constructor(
    private readonly engine: DeliveryEngine,
    private readonly localMedia: LocalMedia,
    private readonly onChange: () => void,
  ) {}

  get peers(): PeerState[] {
    return [...this.links.values()].map((link) => link.state);
  }

  get hasStalledLink(): boolean {
    return [...this.links.values()].some((link) => link.isStalled);
  }

  updateLinks(call: Call, self: CallParticipant): void {
    const { session: mediaSession, state: mediaState } = this.localMedia;
    if (!mediaSession) return;
    const staleLinks = new Map(this.links);
    for (const peer of call.participants.filter((participant) => participant !== self)) {
      const linkVersion = Math.max(self.joinVersion, peer.joinVersion);
      const linkId = getLinkId(peer.deviceId, linkVersion);
      if (staleLinks.delete(linkId)) continue;
      const link = new PeerLink(this.engine, {
        call,
        peer,
        linkVersion,
        mediaSession,
        onChange: this.onChange,
      });
      this.links.set(linkId, link);
      link.sendMediaState(mediaState);
    }
    for (const [linkId, link] of staleLinks) {
      link.close();
      this.links.delete(linkId);
    }
    for (const { linkId, body } of this.bufferedSignals.splice(0)) this.routeSignal(linkId, body);
  }

  receiveSignal(senderDeviceId: string, { linkVersion, body }: CallSignal): void {
    this.routeSignal(getLinkId(senderDeviceId, linkVersion), body);
  }

  broadcastMediaState(): void {
    for (const link of this.links.values()) link.sendMediaState(this.localMedia.state);
  }

  close(): void {
    for (const link of this.links.values()) link.close();
    this.links.clear();
  }

  private routeSignal(linkId: string, body: SignalBody): void {
    const link = this.links.get(linkId);
    if (link) link.receiveSignal(body);
    else this.bufferedSignals.push({ linkId, body });
    if (this.bufferedSignals.length > MAX_BUFFERED_SIGNALS) this.bufferedSignals.shift();
  }
}
