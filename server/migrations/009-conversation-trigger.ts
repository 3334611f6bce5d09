import { defineSqlMigration } from './sql-migration';

// A statement that advances last_seq sets changed_xid itself, which spares each message a PL/pgSQL call.
export const conversationTriggerMigration = defineSqlMigration(`
  create or replace trigger conversations_changed before update of roster_version on conversations
    for each row execute function set_changed_xid();
`);
