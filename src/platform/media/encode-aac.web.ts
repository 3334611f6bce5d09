import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AudioBufferSource, BufferTarget, Mp4OutputFormat, Output } from 'mediabunny';

// Import this module on demand: it holds a WebAssembly encoder, since not every browser has one for AAC.
registerAacEncoder();

/** Returns an MP4 file. `bitrate` is in bits per second. */
export async function encodeAac(audio: AudioBuffer, bitrate: number): Promise<Uint8Array> {
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new BufferTarget(),
  });
  const track = new AudioBufferSource({ codec: 'aac', bitrate, transform: { numberOfChannels: 1 } });
  output.addAudioTrack(track);
  await output.start();
  await track.add(audio);
  await output.finalize();
  if (!output.target.buffer) throw new Error('output.target has no buffer after finalize');
  return new Uint8Array(output.target.buffer);
}
