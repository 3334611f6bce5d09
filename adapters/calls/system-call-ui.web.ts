import type { SystemCall, SystemCallUi } from '@/lib/calls/system-call-ui';

interface Tone {
  periodSeconds: number;
  volume: number;
  notes: { frequency: number; startSeconds: number; durationSeconds: number }[];
}

const RINGTONE_FREQUENCIES = [659, 831, 988, 831, 988, 1319];
const FADE_SECONDS = 0.02;

const TONES: Partial<Record<SystemCall['phase'], Tone>> = {
  incoming: {
    periodSeconds: 2.6,
    volume: 0.25,
    notes: RINGTONE_FREQUENCIES.map((frequency, index) => ({
      frequency,
      startSeconds: index * 0.18,
      durationSeconds: 0.17,
    })),
  },
  outgoing: {
    periodSeconds: 4,
    volume: 0.1,
    notes: [{ frequency: 425, startSeconds: 0, durationSeconds: 1 }],
  },
};

function renderTone(context: AudioContext, { periodSeconds, volume, notes }: Tone): AudioBuffer {
  const { sampleRate } = context;
  const buffer = context.createBuffer(1, periodSeconds * sampleRate, sampleRate);
  for (const { frequency, startSeconds, durationSeconds } of notes) {
    const samples = new Float32Array(Math.floor(durationSeconds * sampleRate)).map((_sample, index) => {
      const seconds = index / sampleRate;
      const gain = Math.min(1, seconds / FADE_SECONDS, (durationSeconds - seconds) / FADE_SECONDS);
      return volume * gain * Math.sin(2 * Math.PI * frequency * seconds);
    });
    buffer.copyToChannel(samples, 0, startSeconds * sampleRate);
  }
  return buffer;
}

/** Loops `tone` until the returned context is closed. */
function playTone(tone: Tone): AudioContext {
  const context = new AudioContext();
  const source = new AudioBufferSourceNode(context, { buffer: renderTone(context, tone), loop: true });
  source.connect(context.destination);
  source.start();
  return context;
}

/** Browsers have no call screen and no earpiece, so this only plays the ring tones. */
export function createSystemCallUi(): SystemCallUi {
  let currentTone: Tone | undefined;
  let audioContext: AudioContext | undefined;
  return {
    hasSpeakerSwitch: false,
    setCall(call) {
      const tone = call ? TONES[call.phase] : undefined;
      if (tone === currentTone) return;
      void audioContext?.close();
      currentTone = tone;
      audioContext = tone && playTone(tone);
    },
    addActionListener: () => () => undefined,
    getCallScreenAccess: async () => 'unsupported',
    requestCallScreenAccess: async () => undefined,
  };
}
