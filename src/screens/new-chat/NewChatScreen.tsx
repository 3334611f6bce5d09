import { useState, type ReactNode } from 'react';
import { SearchField } from '@/components/forms/SearchField';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ProfileRow } from '@/components/people/ProfileRow';
import { UserSearchResults } from '@/components/people/UserSearchResults';
import { ContactFinder } from './ContactFinder';
import { startDirectChat } from './start-direct-chat';

export function NewChatScreen(): ReactNode {
  const [typedHandle, setTypedHandle] = useState('');
  return (
    <ScrollScreen title="New chat" backHref="/">
      <SearchField label="Search by handle" value={typedHandle} onChangeText={setTypedHandle} autoFocus />
      <UserSearchResults
        typedHandle={typedHandle}
        renderProfile={(profile) => (
          <ProfileRow profile={profile} onPress={() => startDirectChat(profile.id)} />
        )}
        idleContent={<ContactFinder />}
      />
    </ScrollScreen>
  );
}
