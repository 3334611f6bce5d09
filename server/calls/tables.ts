import type { Call, CallMedia } from '@protocol/calls';
import type { Generated } from 'kysely';

export type CallMemberStatus = 'ringing' | 'joined' | 'left' | 'declined' | 'missed';

/** A user has one of these in at most one call, and is busy for every other. */
export const BUSY_STATUSES: CallMemberStatus[] = ['ringing', 'joined'];

declare module '../database/schema' {
  interface DatabaseSchema {
    calls: {
      id: string;
      conversationId: string;
      callerId: string;
      media: CallMedia;
      state: Generated<Call['state']>;
      version: Generated<number>;
      startedAt: Date;
      /** Null once it has been enforced. */
      ringDeadline: Date | null;
      answeredAt: Date | null;
      endedAt: Date | null;
    };
    /** Everyone who was called or took part. Each row is also an entry of that user's call history. */
    callMembers: {
      id: Generated<number>;
      callId: string;
      userId: string;
      status: CallMemberStatus;
      /** Null, like the next two columns, until the user joins. */
      deviceId: string | null;
      joinVersion: number | null;
      lastConnectedAt: Date | null;
      isSeen: Generated<boolean>;
    };
  }
}
