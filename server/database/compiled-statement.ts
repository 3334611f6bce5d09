import type { CompiledQuery, RawBuilder } from 'kysely';
import type { Database } from './schema';

/** For the send path: compiles `statement`, which has `$1`-style placeholders, once instead of on every call. */
export function defineStatement<Row>(
  statement: RawBuilder<Row>,
): (database: Database, parameters: unknown[]) => Promise<Row[]> {
  let compiled: CompiledQuery<Row> | undefined;
  return async (database, parameters) => {
    compiled ??= statement.compile(database);
    return (await database.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
