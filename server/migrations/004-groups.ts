import { defineSqlMigration } from './sql-migration';

export const groupsMigration = defineSqlMigration('');
