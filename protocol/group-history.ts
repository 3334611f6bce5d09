import { z } from 'zod';
import { defineSocketRequest } from './contract';
import { publicDeviceSchema } from './devices';
import { entrySchema } from './entries';
import { groupAddressSchema } from './groups';
import { emptySchema, idSchema, seqSchema } from './primitives';

/** The entries of one group with `afterSeq < seq <= throughSeq`. */
const logRangeSchema = groupAddressSchema.extend({ afterSeq: seqSchema, throughSeq: seqSchema });
export type LogRange = z.infer<typeof logRangeSchema>;

/** Asks a member's device to send the message keys of a range to the newcomer's device `deviceId`. */
const historyOfferSchema = logRangeSchema.extend({ deviceId: idSchema });
export type HistoryOffer = z.infer<typeof historyOfferSchema>;

export const pollHistoryRequest = defineSocketRequest({
  event: 'history:poll',
  input: z.object({
    /** The ranges for which the calling device holds message keys. */
    heldRanges: z.array(logRangeSchema),
  }),
  output: z.object({
    offers: z.array(historyOfferSchema),
    /** The groups in which no member has answered the calling device's own request yet. */
    awaitedGroupIds: z.array(idSchema),
  }),
});

const historyPageSchema = z.object({
  entries: z.array(entrySchema),
  /** The devices that signed `entries`, including those unlinked since. */
  authors: z.array(publicDeviceSchema),
  hasMore: z.boolean(),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;

/** The page is empty unless the calling device has an open request. */
export const fetchHistoryRequest = defineSocketRequest({
  event: 'history:fetch',
  input: groupAddressSchema.extend({ afterSeq: seqSchema }),
  output: historyPageSchema,
});

export const reportHistoryRequest = defineSocketRequest({
  event: 'history:report',
  input: groupAddressSchema.extend({
    /** The last entry that the device still cannot decrypt. Null closes the request. */
    lastMissingSeq: seqSchema.nullable(),
  }),
  output: emptySchema,
});
