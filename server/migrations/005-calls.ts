import { defineSqlMigration } from './sql-migration';

export const callsMigration = defineSqlMigration('');
