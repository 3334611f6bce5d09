import type { Profile } from '@protocol/users';
import { useMutation } from '@tanstack/react-query';
import AtSign from 'lucide-react-native/icons/at-sign';
import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ListRow } from '@/components/layout/ListRow';
import { ErrorView } from '@/components/layout/QueryView';
import { SectionHeading, SectionNote } from '@/components/layout/SectionHeading';
import { LoadingView, StatusView } from '@/components/layout/StatusView';
import { ProfileRow } from '@/components/people/ProfileRow';
import { showPermissionRefusal } from '@/components/popups/show-permission-refusal';
import { matchContacts } from '@/lib/feed/contact-matching';
import { readAddressBookEmails } from '@/platform/address-book';
import { getClient } from '@/state/session/session-state';
import { startDirectChat } from './start-direct-chat';

type SearchResult = Profile[] | 'denied' | 'unsupported';

async function findContacts(): Promise<SearchResult> {
  Keyboard.dismiss();
  const addressBook = await readAddressBookEmails();
  if (addressBook.status === 'granted') return matchContacts(getClient(), addressBook.emails);
  if (addressBook.status === 'denied') {
    void showPermissionRefusal(
      'contacts',
      "Fernline can't find people you know, but you can still search by handle.",
    );
  }
  return addressBook.status;
}

function SearchResultView({ result }: { result: SearchResult | undefined }): ReactNode {
  if (result === undefined || result === 'denied') {
    return (
      <StatusView
        icon={AtSign}
        title="Who do you want to write to?"
        description="Type their handle, or the start of it."
      />
    );
  }
  if (result === 'unsupported') {
    return (
      <StatusView
        icon={BookUser}
        title="A browser can't read your contacts"
        description="Use Find contacts on your phone, or search by handle here."
      />
    );
  }
  if (result.length === 0) {
    return (
      <StatusView
        icon={BookUser}
        title="None of your contacts were found"
        description="Only people who turned on “Find me by email” appear. You can still search by handle."
      />
    );
  }
  return (
    <>
      <SectionHeading>Contacts on Fernline</SectionHeading>
      {result.map((profile) => (
        <ProfileRow key={profile.id} profile={profile} onPress={() => startDirectChat(profile.id)} />
      ))}
    </>
  );
}

export function ContactFinder(): ReactNode {
  // A mutation, because queries are persisted and refetched, and this must happen only on request.
  const { mutate, data, error, isPending } = useMutation({ mutationFn: findContacts });
  return (
    <>
      <ListRow icon={BookUser} title="Find contacts" disabled={isPending} onPress={() => mutate()} />
      <SectionNote>Our server checks the emails in your address book, and keeps none of them.</SectionNote>
      {isPending && <LoadingView />}
      {error && <ErrorView error={error} onRetry={mutate} />}
      {!isPending && !error && <SearchResultView result={data} />}
    </>
  );
}
