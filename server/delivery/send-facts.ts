import type { MemberRole } from '@protocol/conversations';
import type { Entry, SendEntryInput } from '@protocol/entries';
import { sql } from 'kysely';
import type { Caller } from '../auth/sessions';
import { defineStatement } from '../database/compiled-statement';
import type { Database } from '../database/schema';
import { buildAcceptsContact } from '../privacy/relationships';

export interface SendRequest extends SendEntryInput {
  caller: Caller;
}

export interface StoredEntry {
  id: string;
  conversationId: string;
  seq: number;
  kind: Entry['kind'];
  senderId: string | null;
  senderDeviceId: string | null;
  sentAt: number;
  isDeleted: boolean;
}

/** The database state that decides one send. */
export interface SendFacts {
  /** Null unless the sender is a current member on a linked device. */
  role: MemberRole | null;
  lastSeq: number;
  rosterVersion: number;
  /** Null in a group. */
  direct: {
    peerId: string;
    acceptsMessages: boolean;
    isPeerContact: boolean;
    peerDeviceIds: string[];
    /** The sender's linked devices, without the sending one. */
    otherOwnDeviceIds: string[];
  } | null;
  /** For a change in a group without shared history: some current member lacks the entries up to here. */
  latestJoinedSeq: number | null;
  /** The stored entries with the request's `id` or `targetId`. */
  storedEntries: StoredEntry[] | null;
}

const selectFacts = defineStatement(sql<SendFacts>`
    select
      (select role from conversation_members
        where conversation_id = request.conversation_id and user_id = request.user_id and left_seq is null
          and (select revoked_at is null from devices where id = request.device_id)) as role,
      coalesce(conversation.last_seq, 0) as last_seq,
      coalesce(conversation.roster_version, 0) as roster_version,
      case when conversation.peer_id is not null then json_build_object(
        'peerId', conversation.peer_id,
        'acceptsMessages', ${buildAcceptsContact(sql.ref('conversation.peerId'), sql.ref('request.userId'), 'message')},
        'isPeerContact', exists (select from contacts where owner_id = request.user_id and contact_id = conversation.peer_id),
        'peerDeviceIds', array(select id from devices where user_id = conversation.peer_id and revoked_at is null),
        'otherOwnDeviceIds', array(
          select id from devices where user_id = request.user_id and revoked_at is null and id <> request.device_id)
      ) end as direct,
      case when request.target_id is not null then (
        select max(joined_seq) from groups join conversation_members on conversation_id = groups.id and left_seq is null
        where groups.id = request.conversation_id and not shares_history
      ) end as latest_joined_seq,
      (select json_agg(json_build_object(
          'id', id, 'conversationId', conversation_id, 'seq', seq, 'kind', kind, 'senderId', sender_id,
          'senderDeviceId', sender_device_id, 'sentAt', (extract(epoch from sent_at) * 1000)::bigint, 'isDeleted', is_deleted))
        from entries where id in (request.entry_id, request.target_id)) as stored_entries
    from unnest(
      $1::uuid[],
      $2::uuid[],
      $3::uuid[],
      $4::uuid[],
      $5::uuid[]
    ) with ordinality as request (conversation_id, user_id, device_id, entry_id, target_id, index)
    left join lateral (
      select last_seq, roster_version, case when low_user_id = request.user_id then high_user_id else low_user_id end as peer_id
      from conversations where id = request.conversation_id limit 1
    ) conversation on true
    order by request.index`);

/** Returns the facts of each request, in order, from one statement. */
export function loadSendFacts(database: Database, requests: SendRequest[]): Promise<SendFacts[]> {
  return selectFacts(database, [
    requests.map(({ header }) => header.conversationId),
    requests.map(({ caller }) => caller.userId),
    requests.map(({ caller }) => caller.deviceId),
    requests.map(({ header }) => header.id),
    requests.map(({ header }) => header.targetId),
  ]);
}
