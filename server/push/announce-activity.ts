import { randomUUID } from 'node:crypto';
import { newActivityEvent, type ActivitySubject } from '@protocol/activity';
import { sql } from 'kysely';
import type { Transaction } from '../database/transaction';
import { getUserRoom } from '../infrastructure/realtime';
import { buildIsBlockedEitherWay } from '../privacy/relationships';

interface Announcement {
  actorId: string;
  recipientIds: string[];
  subject: ActivitySubject;
}

/** Notifies the recipients' connected devices after commit. Skips the actor, and anyone blocked either way. */
export async function announceActivity(
  { database, afterCommit }: Transaction,
  { actorId, recipientIds, subject }: Announcement,
): Promise<void> {
  const { rows } = await sql<{ recipientId: string; actorName: string }>`
    select recipient_id, actor.display_name as actor_name
    from users actor, unnest(${recipientIds}::uuid[]) recipient_id
    where actor.id = ${actorId} and recipient_id <> actor.id
      and not ${buildIsBlockedEitherWay(actorId, sql.ref('recipientId'))}`.execute(database);
  if (!rows[0]) return;

  const activity = { id: randomUUID(), actorId, actorName: rows[0].actorName, subject };
  const rooms = rows.map(({ recipientId }) => getUserRoom(recipientId));
  afterCommit((realtime) => realtime.emitEvent(rooms, newActivityEvent, activity));
}
