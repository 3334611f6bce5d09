import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/fernline_dev';

export class DatabaseUnavailableError extends Error {}

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function runAsAdministrator(operation: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client(replaceDatabaseName(getDevDatabaseUrl(), 'postgres'));
  await client.connect().catch((error: Error & { code?: string }) => {
    throw new DatabaseUnavailableError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}).\n` +
        'Start PostgreSQL, or set DATABASE_URL, for example to postgres://user:password@localhost:5432/fernline_dev',
    );
  });
  try {
    await operation(client);
  } finally {
    await client.end();
  }
}

export function ensureDatabaseExists(name: string, templateName = 'template0'): Promise<void> {
  return runAsAdministrator(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0)
      await client.query(
        `create database ${escapeIdentifier(name)} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
      );
  });
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A database on the development server, for a test or a benchmark: empty, or a copy of the idle `template`. */
export async function createTemporaryDatabase(template?: TemporaryDatabase): Promise<TemporaryDatabase> {
  const name = `fernline_test_${randomBytes(8).toString('hex')}`;
  await ensureDatabaseExists(name, template && getDatabaseName(template.url));
  return {
    url: replaceDatabaseName(getDevDatabaseUrl(), name),
    drop: () =>
      runAsAdministrator((client) => client.query(`drop database ${escapeIdentifier(name)} with (force)`)),
  };
}
