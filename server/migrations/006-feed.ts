import { defineSqlMigration } from './sql-migration';

export const feedMigration = defineSqlMigration('');
