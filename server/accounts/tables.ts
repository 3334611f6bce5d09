import type { Generated } from 'kysely';

declare module '../database/schema' {
  interface DatabaseSchema {
    /** Provider tokens of deleted accounts whose revocation the provider has not confirmed yet. */
    pendingRevocations: { id: Generated<number>; userId: string; revocationToken: string; createdAt: Date };
  }
}
