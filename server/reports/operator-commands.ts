import { inspect } from 'node:util';
import { idSchema } from '@protocol/primitives';
import { normalizeHandle } from '@protocol/users';
import type { Database } from '../database/schema';
import { addToDirectory, removeFromDirectory } from '../groups/directory';

const DEFAULT_REPORT_COUNT = '50';

const USAGE = `Usage: npm run moderate -- COMMAND
  reports [COUNT]    list the latest reports (${DEFAULT_REPORT_COUNT} by default)
  suspend HANDLE     refuse the account's requests and disconnect its devices
  unsuspend HANDLE   undo suspend
  unlist GROUP_ID    take a public group out of Discover
  relist GROUP_ID    undo unlist`;

/** Invalid arguments. The message is for the operator. */
export class CommandError extends Error {}

/** Quotes users' text, and escapes the control characters that a terminal would interpret. */
function quoteText(text: string): string {
  return inspect(text, { maxStringLength: Infinity, breakLength: Infinity });
}

function formatHandle(handle: string | null): string {
  return handle === null ? 'a deleted account' : `@${handle}`;
}

async function listReports(database: Database, count: string): Promise<string> {
  if (!/^[1-9]\d{0,5}$/.test(count))
    throw new CommandError(`COUNT must be a positive integer, received ${quoteText(count)}`);
  const reports = await database
    .selectFrom('reports')
    .innerJoin('users as reporter', 'reporter.id', 'reporterId')
    .innerJoin('users as reported', 'reported.id', 'reportedUserId')
    .selectAll('reports')
    .select([
      'reporter.handle as reporterHandle',
      'reported.handle as reportedHandle',
      'reported.suspendedAt',
    ])
    .orderBy('reports.createdAt', 'desc')
    .limit(Number(count))
    .execute();

  const paragraphs = reports.map((report) =>
    [
      `${report.createdAt.toISOString()} ${report.subjectKind} ${report.subjectId}`,
      `  reason:  ${report.reason}, reported by ${formatHandle(report.reporterHandle)}`,
      `  account: ${formatHandle(report.reportedHandle)}${report.suspendedAt ? ' (suspended)' : ''}`,
      `  group:   ${report.groupId ?? 'none'}`,
      `  content: ${quoteText(report.content)}`,
    ].join('\n'),
  );
  return paragraphs.join('\n\n') || 'No reports.';
}

async function setSuspension(
  database: Database,
  typedHandle: string,
  suspendedAt: Date | null,
): Promise<string> {
  const handle = normalizeHandle(typedHandle);
  const { numUpdatedRows } = await database
    .updateTable('users')
    .set({ suspendedAt })
    .where('handle', '=', handle)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) throw new CommandError(`no account has the handle ${quoteText(handle)}`);
  return `@${handle} is ${suspendedAt ? 'suspended' : 'not suspended'}.`;
}

async function setListing(database: Database, groupId: string, isListed: boolean): Promise<string> {
  const notFoundError = new CommandError(`no public group has the id ${quoteText(groupId)}`);
  if (!idSchema.safeParse(groupId.toLowerCase()).success) throw notFoundError;
  const group = await database
    .selectFrom('groups')
    .select(['id', 'name', 'description'])
    .where((where) => where.and({ id: groupId, type: 'public', deletedAt: null }))
    .executeTakeFirstOrThrow(() => notFoundError);

  if (isListed) await addToDirectory(database, [group]);
  else await removeFromDirectory(database, group.id);
  return `${quoteText(group.name)} is ${isListed ? 'listed' : 'not listed'} in Discover.`;
}

/** Resolves to the text to print. */
export async function runOperatorCommand(
  database: Database,
  [command, argument]: string[],
  now: Date,
): Promise<string> {
  if (command === 'reports') return listReports(database, argument ?? DEFAULT_REPORT_COUNT);
  if (command === 'suspend' && argument) return setSuspension(database, argument, now);
  if (command === 'unsuspend' && argument) return setSuspension(database, argument, null);
  if (command === 'unlist' && argument) return setListing(database, argument, false);
  if (command === 'relist' && argument) return setListing(database, argument, true);
  throw new CommandError(USAGE);
}
