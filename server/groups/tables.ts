import type { Generated } from 'kysely';

export type InvitationStatus = 'pending' | 'accepted' | 'declined' | 'revoked';

declare module '../database/schema' {
  interface DatabaseSchema {
    groupLogs: {
      groupId: string;
      /** The end of the log when history was last turned on. Earlier entries are never handed over. */
      historyAfterSeq: Generated<number>;
      /** Entries up to here no longer have ciphertext. */
      prunedSeq: Generated<number>;
    };
    /** One row per group that Discover lists. */
    groupDirectory: { groupId: string; liveliness: number; searchName: string; searchText: string };
    /** The vocabulary of the directory, for correcting typos. */
    groupSearchWords: { word: string; variants: string[] };
    groupInvitations: {
      id: string;
      groupId: string;
      inviterId: string;
      inviteeId: string;
      status: InvitationStatus;
      createdAt: Date;
    };
    /** One row per private or exclusive group. */
    groupInviteLinks: { groupId: string; code: string };
    groupJoinRequests: { groupId: string; userId: string; createdAt: Date };
    groupBans: { groupId: string; userId: string; createdAt: Date };
    /** A newcomer's device that lacks message keys for entries up to `throughSeq`. */
    groupHistoryRequests: {
      groupId: string;
      deviceId: string;
      userId: string;
      throughSeq: number;
      isAnswered: Generated<boolean>;
      offeredDeviceIds: Generated<string[]>;
      nextOfferAt: Date;
      lastOfferedAt: Date | null;
    };
  }
}
