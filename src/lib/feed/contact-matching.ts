import { splitIntoChunks } from '@protocol/collections';
import { contactEmailSchema, matchContactsEndpoint, SOCIAL_LIMITS } from '@protocol/social';
import type { Profile } from '@protocol/users';
import type { Client } from '../client/client';

/** The members among an address book's emails, by name. Entries that are not email addresses are skipped. */
export async function matchContacts({ rest }: Client, addressBookEmails: string[]): Promise<Profile[]> {
  const validEmails = new Set(
    addressBookEmails.flatMap((email) => contactEmailSchema.safeParse(email).data ?? []),
  );
  const profilesById = new Map<string, Profile>();
  for (const emails of splitIntoChunks([...validEmails], SOCIAL_LIMITS.emailsPerMatch)) {
    for (const profile of await rest.callEndpoint(matchContactsEndpoint, { emails }))
      profilesById.set(profile.id, profile);
  }
  return [...profilesById.values()].sort((first, second) =>
    first.displayName.localeCompare(second.displayName),
  );
}
