import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool } from 'pg';

/** Names each distinct statement, which makes pg prepare it once per connection. Kysely has no option for this. */
export function prepareAllStatements(pool: Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string): string {
    const name = namesByText.get(text) ?? `statement_${namesByText.size}`;
    namesByText.set(text, name);
    return name;
  }

  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({ name: getStatementName(text), text, values });
      // The cast drops the overload for cursors, which nothing here uses.
      return { query: query as PostgresPoolClient['query'], release: () => client.release() };
    },
    end: () => pool.end(),
  };
}
