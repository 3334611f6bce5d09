import type { Page } from '@playwright/test';

const AUDIO_SAMPLE_MS = 2500;

/** Records the page's peer connections and captured tracks, which stay the browser's own. */
export function installWebRtcProbe(page: Page) {
  return page.addInitScript(`
    globalThis.peerConnections = [];
    globalThis.capturedTracks = [];
    globalThis.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        peerConnections.push(this);
      }
    };
    const { getUserMedia } = MediaDevices.prototype;
    MediaDevices.prototype.getUserMedia = async function (constraints) {
      const stream = await getUserMedia.call(this, constraints);
      capturedTracks.push(...stream.getTracks());
      return stream;
    };
  `);
}

/** One value of an inbound RTP statistic per open peer connection. */
export function readInboundStatistic(
  page: Page,
  name: 'framesDecoded' | 'totalAudioEnergy',
): Promise<number[]> {
  return page.evaluate(`Promise.all(
    peerConnections
      .filter(({ signalingState }) => signalingState !== 'closed')
      .map(async (connection) => [...(await connection.getStats()).values()]
        .filter(({ type }) => type === 'inbound-rtp')
        .reduce((total, report) => total + (report.${name} ?? 0), 0)))`);
}

/** The number of peers whose sound is played within a period longer than the fake microphone's beep interval. */
export async function countAudiblePeers(page: Page) {
  const silenceEnergy = 1e-4;
  const initialEnergies = await readInboundStatistic(page, 'totalAudioEnergy');
  await page.waitForTimeout(AUDIO_SAMPLE_MS);
  const finalEnergies = await readInboundStatistic(page, 'totalAudioEnergy');
  return finalEnergies.filter((energy, index) => energy - (initialEnergies[index] ?? 0) > silenceEnergy)
    .length;
}

export function listLiveCaptureKinds(page: Page): Promise<string[]> {
  return page.evaluate(
    `capturedTracks.filter(({ readyState }) => readyState === 'live').map(({ kind }) => kind)`,
  );
}
