import { CamelCasePlugin, Kysely, Migrator, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS } from '../migrations';
import type { Database, DatabaseSchema } from './schema';

const CONNECTION_TIMEOUT_MS = 10_000;

function createPool(databaseUrl: string, logger: Logger): Pool {
  const typeOverrides = new TypeOverrides();
  // Counts, byte sizes and row ids all stay far below 2^53.
  typeOverrides.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: databaseUrl,
    types: typeOverrides,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Every query here is short; JIT compilation would only add latency.
    options: '-c jit=off',
  });
  // Without these listeners a PostgreSQL restart would crash the process.
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection failed'));
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ err: error }, 'database connection failed')),
  );
  return pool;
}

/** Connects to PostgreSQL and applies pending migrations. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const database = new Kysely<DatabaseSchema>({
    dialect: new PostgresDialect({ pool: createPool(databaseUrl, logger) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await database.destroy();
    throw error;
  }
  return database;
}
