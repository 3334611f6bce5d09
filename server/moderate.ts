import { openDatabase } from './database/open-database';
import { createLogger } from './infrastructure/logger';
import { CommandError, runOperatorCommand } from './reports/operator-commands';

async function runModeration(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new CommandError('DATABASE_URL is required');
  const database = await openDatabase(databaseUrl, createLogger('warn'));
  try {
    console.log(await runOperatorCommand(database, process.argv.slice(2), new Date()));
  } finally {
    await database.destroy();
  }
}

runModeration().catch((error: unknown) => {
  console.error(error instanceof CommandError ? error.message : error);
  process.exit(1);
});
