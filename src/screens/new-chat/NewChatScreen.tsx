import AtSign from 'lucide-react-native/icons/at-sign';
import { useState, type ReactNode } from 'react';
import { SearchField } from '@/components/forms/SearchField';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { StatusView } from '@/components/layout/StatusView';
import { ProfileRow } from '@/components/people/ProfileRow';
import { UserSearchResults } from '@/components/people/UserSearchResults';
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
        idleContent={
          <StatusView
            icon={AtSign}
            title="Who do you want to write to?"
            description="Type their handle, or the start of it."
          />
        }
      />
    </ScrollScreen>
  );
}
