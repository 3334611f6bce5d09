import { KIB } from '@protocol/limits';
import { seqSchema } from '@protocol/primitives';
import { z } from 'zod';
import { defineControl } from '../delivery/controls';

const signalBodySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('transport'), signal: z.string().max(64 * KIB) }),
  z.object({ type: z.literal('mediaState'), isMuted: z.boolean(), isCameraOn: z.boolean() }),
]);
export type SignalBody = z.infer<typeof signalBodySchema>;

export const callSignalControl = defineControl({
  type: 'callSignal',
  scope: 'call',
  schema: z.object({
    /** The higher `joinVersion` of the two devices. It tells a rejoin from the connection before it. */
    linkVersion: seqSchema,
    body: signalBodySchema,
  }),
});
export type CallSignal = z.infer<typeof callSignalControl.schema>;
