import { z } from 'zod';
import { defineEndpoint, defineServerEvent, defineSocketRequest } from './contract';
import { defineErrors } from './errors';
import { SECOND_MS } from './limits';
import { callNoticeSchema } from './notices';
import { emptySchema, idSchema, seqSchema, timestampSchema } from './primitives';

export const CALL_LIMITS = {
  participants: 6,
  /** Larger groups, and public ones, only show that a call is on. */
  ringingGroupMembers: 16,
  ringTimeoutMs: 45 * SECOND_MS,
  /** A participant whose device has no socket for this long is removed. */
  disconnectTimeoutMs: 20 * SECOND_MS,
  /** A media connection that stays down for this long has failed. */
  connectTimeoutMs: 30 * SECOND_MS,
  historyPageSize: 50,
} as const;

export const CALL_ERRORS = defineErrors({
  alreadyInCall: [409, 'Finish your current call first.'],
  callEnded: [409, 'This call has ended.'],
  callFull: [409, `This call is full. A call can have ${CALL_LIMITS.participants} people.`],
  nobodyToCall: [409, "There's nobody else in this group to call."],
});

const callMediaSchema = callNoticeSchema.shape.media;
export type CallMedia = z.infer<typeof callMediaSchema>;

const callParticipantSchema = z.object({
  userId: idSchema,
  deviceId: idSchema,
  /** The call's version when this device joined. Of two participants, the later one sends the offer. */
  joinVersion: seqSchema,
});
export type CallParticipant = z.infer<typeof callParticipantSchema>;

const callSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  callerId: idSchema,
  media: callMediaSchema,
  state: z.enum(['ringing', 'active', 'ended', 'missed', 'declined']),
  /** Rises with every change, so that a device can discard a snapshot that arrives late. */
  version: seqSchema,
  answeredAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  participants: z.array(callParticipantSchema).max(CALL_LIMITS.participants),
  ringingUserIds: z.array(idSchema),
});
export type Call = z.infer<typeof callSchema>;

const callIdInputSchema = z.object({ callId: idSchema });

/** Starts a call, or joins the one that the conversation already has. */
export const ringCallRequest = defineSocketRequest({
  event: 'call:ring',
  input: z.object({ conversationId: idSchema, media: callMediaSchema }),
  output: callSchema,
});

export const acceptCallRequest = defineSocketRequest({
  event: 'call:accept',
  input: callIdInputSchema,
  output: callSchema,
});

/** Has no effect unless the call is ringing for the user. */
export const declineCallRequest = defineSocketRequest({
  event: 'call:decline',
  input: callIdInputSchema,
  output: emptySchema,
});

/** Has no effect unless the device is in the call. */
export const endCallRequest = defineSocketRequest({ ...declineCallRequest, event: 'call:end' });

/** Each event names what happened, and carries the whole call as it is afterwards. */
export const CALL_EVENTS = {
  ring: defineServerEvent({ event: ringCallRequest.event, payload: callSchema }),
  accept: defineServerEvent({ event: acceptCallRequest.event, payload: callSchema }),
  decline: defineServerEvent({ event: declineCallRequest.event, payload: callSchema }),
  end: defineServerEvent({ event: endCallRequest.event, payload: callSchema }),
};

/** The ongoing calls of the user's conversations, and the latest state of `knownCallIds`. */
export const listCallsRequest = defineSocketRequest({
  event: 'call:list',
  input: z.object({ knownCallIds: z.array(idSchema).max(1000) }),
  output: z.array(callSchema),
});

const turnServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type TurnServer = z.infer<typeof turnServerSchema>;

const callRoutingSchema = z.object({
  turnServer: turnServerSchema.nullable(),
  /** The members of the conversation who are the user's contacts. */
  contactIds: z.array(idSchema),
  /** True when there is no TURN server and the conversation has a member who is not a contact. */
  exposesAddress: z.boolean(),
});
export type CallRouting = z.infer<typeof callRoutingSchema>;

export const getCallRoutingRequest = defineSocketRequest({
  event: 'call:routing',
  input: callIdInputSchema,
  output: callRoutingSchema,
});

/** A call as one user experienced it. */
const callRecordSchema = callNoticeSchema
  .pick({ callId: true, media: true, outcome: true, durationMs: true })
  .extend({
    conversationId: idSchema,
    direction: z.enum(['incoming', 'outgoing']),
    startedAt: timestampSchema,
  });
export type CallRecord = z.infer<typeof callRecordSchema>;

/** Newest first. */
export const listCallHistoryEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/calls',
  input: z.object({ cursor: z.coerce.number<number>().int().nonnegative().optional() }),
  output: z.object({ records: z.array(callRecordSchema), nextCursor: z.int().nullable() }),
});
export type CallHistoryPage = z.infer<typeof listCallHistoryEndpoint.output>;

export const countUnseenMissedCallsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/calls/unseen',
  input: emptySchema,
  output: z.object({ count: z.int() }),
});

export const markMissedCallsSeenEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/calls/unseen',
  input: emptySchema,
  output: emptySchema,
});
