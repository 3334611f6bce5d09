import { defineSqlMigration } from './sql-migration';

export const albumsAndBackupsMigration = defineSqlMigration('');
