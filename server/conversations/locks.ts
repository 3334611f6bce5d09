import { sql } from 'kysely';
import type { Database } from '../database/schema';

/**
 * Takes the row locks that order sends, joins, removals and device changes within each conversation.
 * Read the state that they guard in a later statement: this one's snapshot predates the wait.
 */
export async function lockConversations(database: Database, conversationIds: string[]): Promise<void> {
  await sql`select from conversations where id = any(${conversationIds}) order by id for no key update`.execute(
    database,
  );
}
