export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const KIB = 1024;
export const MIB = 1024 * KIB;

/** Lengths count grapheme clusters. */
export const LIMITS = {
  displayNameLength: 40,
  handleMinLength: 3,
  handleMaxLength: 20,
  devicesPerAccount: 8,
  oneTimePrekeysPerDevice: 100,
  pinnedChats: 5,
  groupMembers: 256,
  forwardTargets: 5,
  messageTextBytes: 64 * KIB,
  attachmentBytes: 100 * MIB,
  attachmentsPerMessage: 30,
  attachmentDescriptionLength: 1000,
  voiceNoteDurationMs: 5 * MINUTE_MS,
  editWindowMs: HOUR_MS,
  deleteForEveryoneWindowMs: HOUR_MS,
  sendAttempts: 3,
  socketFrameBytes: 4 * MIB,
  streamPageBytes: MIB,
  streamPageRows: 500,
} as const;

export const MAX_DEVICES_PER_CONVERSATION = LIMITS.groupMembers * LIMITS.devicesPerAccount;

export interface RateLimit {
  points: number;
  durationMs: number;
}

/** Per account, except `signIn`, which is per network address. */
export const DEFAULT_RATE_LIMITS = {
  signIn: { points: 120, durationMs: MINUTE_MS },
  request: { points: 6000, durationMs: MINUTE_MS },
  send: { points: 1200, durationMs: MINUTE_MS },
  control: { points: 2400, durationMs: MINUTE_MS },
  controlBytes: { points: 256 * MIB, durationMs: HOUR_MS },
  join: { points: 100, durationMs: HOUR_MS },
  invite: { points: 1000, durationMs: HOUR_MS },
  relationship: { points: 1000, durationMs: HOUR_MS },
  search: { points: 300, durationMs: MINUTE_MS },
  prekeyFetch: { points: 20_000, durationMs: HOUR_MS },
  contactMatch: { points: 20_000, durationMs: DAY_MS },
  linkPreview: { points: 120, durationMs: MINUTE_MS },
  upload: { points: 600, durationMs: MINUTE_MS },
  call: { points: 120, durationMs: HOUR_MS },
  publish: { points: 300, durationMs: HOUR_MS },
  report: { points: 60, durationMs: HOUR_MS },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimit>;
