import type { IdentityProvider } from '@protocol/auth';
import type { BlobPointer } from '@protocol/blob-pointer';
import type { GroupType, MemberRole } from '@protocol/conversations';
import type { AgreementPublicKey, DeviceIdentity, DevicePlatform, SignedPrekey } from '@protocol/devices';
import type { Entry, MailboxItem } from '@protocol/entries';
import type { Notice } from '@protocol/notices';
import type { ContactPolicy, ProfileVisibility } from '@protocol/privacy';
import type { Generated, Kysely } from 'kysely';

export type BlobHolderKind = 'entry' | 'userAvatar' | 'groupAvatar' | 'post' | 'albumItem' | 'historyArchive';

/** The tables of the delivery core. Other domains add theirs by merging declarations in their `tables.ts`. */
export interface DatabaseSchema {
  users: {
    id: string;
    handle: string | null;
    displayName: string | null;
    avatar: BlobPointer | null;
    profileVisibility: Generated<ProfileVisibility>;
    messagePolicy: Generated<ContactPolicy>;
    callPolicy: Generated<ContactPolicy>;
    isLastSeenVisible: Generated<boolean>;
    isDiscoverableByEmail: Generated<boolean>;
    createdAt: Date;
    lastSeenAt: Date;
    suspendedAt: Date | null;
    deletedAt: Date | null;
  };
  identities: {
    provider: IdentityProvider;
    subject: string;
    userId: string;
    verifiedEmail: string | null;
    revocationToken: string | null;
  };
  signInNonces: { nonceHash: string; expiresAt: Date };
  sessions: {
    tokenHash: string;
    userId: string;
    deviceId: string | null;
    createdAt: Date;
    revokedAt: Date | null;
  };
  devices: {
    id: string;
    userId: string;
    name: string;
    platform: DevicePlatform;
    identity: DeviceIdentity;
    signedPrekey: SignedPrekey;
    pushToken: string | null;
    voipToken: string | null;
    addedAt: Date;
    lastActiveAt: Date;
    revokedAt: Date | null;
  };
  oneTimePrekeys: { deviceId: string; publicKey: AgreementPublicKey };
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
  /** Accepted follows only. */
  follows: { followerId: string; followeeId: string; createdAt: Date };
  /** People that the owner has written to or matched from an address book. */
  contacts: { ownerId: string; contactId: string };
  conversations: {
    id: string;
    kind: 'direct' | 'group';
    /** The two people of a direct conversation, in id order. */
    lowUserId: string | null;
    highUserId: string | null;
    lastSeq: Generated<number>;
    rosterVersion: Generated<number>;
    createdAt: Date;
    lastMessageAt: Date | null;
  };
  groups: {
    id: string;
    name: string;
    description: string;
    type: GroupType;
    avatar: BlobPointer | null;
    ownerId: string;
    memberCount: Generated<number>;
    sharesHistory: boolean;
    createdAt: Date;
    deletedAt: Date | null;
  };
  conversationMembers: {
    conversationId: string;
    userId: string;
    role: Generated<MemberRole>;
    joinedAt: Date;
    joinedSeq: Generated<number>;
    /** The last sequence number that a former member may read. Null for a current member. */
    leftSeq: number | null;
    /** The group as a former member last saw it. */
    formerGroup: { name: string; memberCount: number } | null;
    /** False hides an empty direct conversation from the person who did not start it. */
    hasOpened: Generated<boolean>;
    pinnedAt: Date | null;
    isArchived: Generated<boolean>;
    mutedUntil: Date | null;
    clearedSeq: Generated<number>;
    deliveredSeq: Generated<number>;
    readSeq: Generated<number>;
    lastReadAt: Date | null;
  };
  /** A device may read the log entries with `afterSeq < seq <= throughSeq`, and has stored them up to `cursorSeq`. */
  logGrants: {
    conversationId: string;
    deviceId: string;
    afterSeq: number;
    throughSeq: number | null;
    cursorSeq: number;
  };
  entries: {
    id: string;
    conversationId: string;
    seq: number;
    kind: Entry['kind'];
    senderId: string | null;
    senderDeviceId: string | null;
    targetId: string | null;
    blobIds: Generated<string[]>;
    sentAt: Date;
    /** Set in groups only; the envelopes of a direct conversation live in the mailbox. */
    envelope: string | null;
    notice: Notice | null;
    isDeleted: Generated<boolean>;
  };
  mailbox: { deviceId: string; id: Generated<number>; itemId: string; byteCount: number; item: MailboxItem };
  blobs: {
    id: string;
    ownerId: string;
    /** Ciphertext length. */
    byteCount: number;
    createdAt: Date;
    completedAt: Date | null;
    wasReferenced: Generated<boolean>;
    /** Post media are served by audience, and accept no further references. */
    isPostMedia: Generated<boolean>;
  };
  blobReferences: { holderKind: BlobHolderKind; holderId: string; blobId: string };
}

export type Database = Kysely<DatabaseSchema>;
