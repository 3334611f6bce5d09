import { HOUR_MS, SECOND_MS } from '@protocol/limits';
import { fileReportEndpoint } from '@protocol/reports';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/transaction';
import { getUserRoom } from '../infrastructure/realtime';
import { loadEvidence } from './report-subjects';

const SUSPENSION_CHECK_INTERVAL_MS = 10 * SECOND_MS;

/** The operator's command runs in a process of its own, so it cannot close sockets that are already open. */
async function disconnectSuspendedUsers({ database, clock, realtime }: ServerContext): Promise<void> {
  const users = await database
    .selectFrom('users')
    .select('id')
    .where('suspendedAt', '>', new Date(clock.now() - HOUR_MS))
    .execute();
  for (const { id } of users) realtime.disconnectRoom(getUserRoom(id));
}

/** Reports quote the user's name and text. One about a group stays, because the group can outlive its owner. */
async function deleteReportsAboutUser({ database }: Transaction, userId: string): Promise<void> {
  await database
    .deleteFrom('reports')
    .where('reportedUserId', '=', userId)
    .where('subjectKind', '<>', 'group')
    .execute();
}

export function registerReports(context: ServerContext): void {
  const { rest, database, rateLimiter, clock, jobs, hooks } = context;
  rest.addRoute(fileReportEndpoint, async ({ subject, reason }, { userId }) => {
    await rateLimiter.consumePoints('report', userId);
    const now = new Date(clock.now());
    const report = { ...(await loadEvidence(database, { userId, now }, subject)), reason, createdAt: now };
    await database
      .insertInto('reports')
      .values({ ...report, reporterId: userId, subjectKind: subject.kind, subjectId: subject.id })
      .onConflict((conflict) =>
        conflict.columns(['reporterId', 'subjectKind', 'subjectId']).doUpdateSet(report),
      )
      .execute();
    return {};
  });
  jobs.addJob('disconnectSuspendedUsers', SUSPENSION_CHECK_INTERVAL_MS, () =>
    disconnectSuspendedUsers(context),
  );
  hooks.accountDeletion.push(deleteReportsAboutUser);
}
