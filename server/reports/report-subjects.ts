import { ApiError, ERRORS } from '@protocol/errors';
import type { ReportSubject } from '@protocol/reports';
import { sql, type NotNull, type RawBuilder } from 'kysely';
import type { Database, DatabaseSchema } from '../database/schema';
import { buildCanReadPost, buildIsInAudience, type Viewer } from '../feed/access-rules';

type Evidence = Pick<DatabaseSchema['reports'], 'reportedUserId' | 'groupId' | 'content'>;

/** Former members may report too. */
function buildWasMember(conversationColumn: string, userId: string): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from conversation_members member
    where member.conversation_id = ${sql.ref(conversationColumn)} and member.user_id = ${userId})`;
}

function findEvidence(
  database: Database,
  reporter: Viewer,
  subject: ReportSubject,
): Promise<Evidence | undefined> {
  switch (subject.kind) {
    case 'message':
      return (
        database
          .selectFrom('entries')
          .leftJoin('groups', 'groups.id', 'conversationId')
          // PostgreSQL rejects NUL in text.
          .select([
            'senderId as reportedUserId',
            'groups.id as groupId',
            sql.val(subject.text.replaceAll('\0', '')).as('content'),
          ])
          .where('entries.id', '=', subject.id)
          .where('kind', '=', 'message')
          .where(buildWasMember('entries.conversationId', reporter.userId))
          .$narrowType<{ reportedUserId: NotNull }>()
          .executeTakeFirst()
      );
    case 'person':
      return database
        .selectFrom('users')
        .select([
          'id as reportedUserId',
          sql<null>`null`.as('groupId'),
          sql<string>`display_name || ' @' || handle`.as('content'),
        ])
        .where('id', '=', subject.id)
        .where('handle', 'is not', null)
        .executeTakeFirst();
    case 'group':
      return database
        .selectFrom('groups')
        .select([
          'ownerId as reportedUserId',
          'id as groupId',
          sql<string>`name || ': ' || description`.as('content'),
        ])
        .where('id', '=', subject.id)
        .where((where) =>
          where.or([where('type', '=', 'public'), buildWasMember('groups.id', reporter.userId)]),
        )
        .executeTakeFirst();
    case 'post':
      return database
        .selectFrom('posts')
        .select(['authorId as reportedUserId', 'groupId', 'text as content'])
        .where('id', '=', subject.id)
        .where(buildCanReadPost(reporter))
        .executeTakeFirst();
    case 'comment':
      return database
        .selectFrom('comments')
        .innerJoin('posts', 'posts.id', 'postId')
        .select(['comments.authorId as reportedUserId', 'groupId', 'comments.text as content'])
        .where('comments.id', '=', subject.id)
        .where(buildIsInAudience(reporter.userId))
        .executeTakeFirst();
  }
}

/** The author comes from the server's own records. A subject that the reporter cannot see is not found. */
export async function loadEvidence(
  database: Database,
  reporter: Viewer,
  subject: ReportSubject,
): Promise<Evidence> {
  const evidence = await findEvidence(database, reporter, subject);
  if (!evidence) throw new ApiError(ERRORS.notFound);
  return evidence;
}
