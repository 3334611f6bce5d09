import { splitIntoChunks } from '@protocol/collections';
import { MINUTE_MS } from '@protocol/limits';
import { lookUpProfilesEndpoint, MAX_PROFILES_PER_LOOKUP, type Profile } from '@protocol/users';
import { coalesceCalls } from '../async/coalesce-calls';
import type { ClientCore } from '../client/client-core';
import { defineCollection } from '../storage/collection';

const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

/** By user id. */
export const profiles = defineCollection<Profile>('profiles');

/** Keeps the profiles that screens show in the store, and fetches them in batches. */
export class ProfileCache {
  private readonly fetchedAtById = new Map<string, number>();
  private readonly requestedIds = new Set<string>();
  private readonly fetchRequestedProfiles = coalesceCalls(() => this.fetchProfiles());

  constructor(private readonly core: ClientCore) {
    core.events.synced.addListener(() => core.runInBackground(this.fetchRequestedProfiles()));
  }

  /** Returns the stored profile. A fresher one arrives as a change to `profiles`. */
  loadProfile(userId: string): Promise<Profile | undefined> {
    if (this.core.clock.now() - (this.fetchedAtById.get(userId) ?? 0) > REFRESH_INTERVAL_MS) {
      this.requestedIds.add(userId);
      this.core.runInBackground(this.fetchRequestedProfiles());
    }
    return this.core.store.getRecord(profiles, userId);
  }

  private async fetchProfiles(): Promise<void> {
    for (const userIds of splitIntoChunks([...this.requestedIds], MAX_PROFILES_PER_LOOKUP)) {
      const fetchedProfiles = await this.core.rest.callEndpoint(lookUpProfilesEndpoint, { userIds });
      await this.core.store.runTransaction((transaction) => {
        for (const profile of fetchedProfiles) transaction.putRecord(profiles, profile.id, profile);
      });
      for (const userId of userIds) {
        this.requestedIds.delete(userId);
        this.fetchedAtById.set(userId, this.core.clock.now());
      }
    }
  }
}
