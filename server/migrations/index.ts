import type { Migration } from 'kysely';
import { accountsMigration } from './001-accounts';
import { conversationsMigration } from './002-conversations';
import { uploadsMigration } from './003-uploads';

/** A released migration never changes. Alter the schema by appending a new one. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accountsMigration,
  '002-conversations': conversationsMigration,
  '003-uploads': uploadsMigration,
};
