import { sql } from 'kysely';
import type { Database } from '../../server/database/schema';
import { waitUntil } from './wait-until';

const BLOCKED_STATEMENTS = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

export function waitForBlockedStatement(database: Database) {
  return waitUntil(
    async () => (await BLOCKED_STATEMENTS.execute(database)).rows.length > 0,
    'a statement to wait for a lock',
  );
}
