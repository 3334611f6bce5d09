import { sql, type Migration } from 'kysely';

export function defineSqlMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}
