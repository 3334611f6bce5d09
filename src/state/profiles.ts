import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import type { Profile } from '@protocol/users';
import { useEffect } from 'react';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { profiles } from '@/lib/conversations/profile-cache';
import { account$ } from './account';
import { getClient } from './session/session-state';
import { combineCleanups } from './session/store-binding';

const profiles$ = observable<Record<string, Profile | undefined>>({});

export function bindProfiles(client: Client): Unsubscribe {
  return combineCleanups(
    client.events.storeChanged.addListener((changes) =>
      profiles$.assign(Object.fromEntries(changes.getRecordChanges(profiles))),
    ),
    () => profiles$.set({}),
  );
}

/** Anyone's name and avatar, from the store first. Undefined until it has been fetched once. */
export function useProfile(userId: string): Profile | undefined {
  useEffect(() => {
    const client = getClient();
    client.runInBackground(
      client.profiles
        .loadProfile(userId)
        .then((profile) => profile && profiles$.assign({ [userId]: profile })),
    );
  }, [userId]);
  return useValue(() => (userId === getClient().userId ? account$.get()?.profile : profiles$[userId]?.get()));
}
