import type { Migration } from 'kysely';
import { accountsMigration } from './001-accounts';
import { conversationsMigration } from './002-conversations';
import { uploadsMigration } from './003-uploads';
import { groupsMigration } from './004-groups';
import { callsMigration } from './005-calls';
import { feedMigration } from './006-feed';
import { albumsAndBackupsMigration } from './007-albums-and-backups';
import { recoveryMigration } from './008-recovery';
import { conversationTriggerMigration } from './009-conversation-trigger';

/** A released migration never changes. Alter the schema by appending a new one. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accountsMigration,
  '002-conversations': conversationsMigration,
  '003-uploads': uploadsMigration,
  '004-groups': groupsMigration,
  '005-calls': callsMigration,
  '006-feed': feedMigration,
  '007-albums-and-backups': albumsAndBackupsMigration,
  '008-recovery': recoveryMigration,
  '009-conversation-trigger': conversationTriggerMigration,
};
