import type { GroupConversation } from '@protocol/conversations';
import type { GroupDetails } from '@protocol/groups';
import { foldSearchText } from '@protocol/search-text';
import type { Profile } from '@protocol/users';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { SearchField } from '@/components/forms/SearchField';
import { Screen } from '@/components/layout/Screen';
import { StatusView } from '@/components/layout/StatusView';
import { VirtualList } from '@/components/layout/VirtualList';
import { GroupDetailsGate } from './GroupDetailsGate';
import { MemberRow } from './MemberRow';

const ROW_HEIGHT = 60;

function matchesQuery({ displayName, handle }: Profile, query: string): boolean {
  const searchText = foldSearchText(`${displayName} @${handle}`);
  return foldSearchText(query)
    .split(/\s+/)
    .every((word) => searchText.includes(word));
}

function MemberList({
  conversation,
  details,
}: {
  conversation: GroupConversation;
  details: GroupDetails;
}): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField label="Search members" value={query} onChangeText={setQuery} />
      <VirtualList
        data={details.members.filter(({ profile }) => matchesQuery(profile, query))}
        extraData={`${conversation.role}/${details.ownerId}`}
        keyExtractor={({ profile }) => profile.id}
        renderItem={({ item }) => (
          <MemberRow conversation={conversation} member={item} ownerId={details.ownerId} />
        )}
        estimatedItemSize={ROW_HEIGHT}
        ListEmptyComponent={
          <StatusView icon={SearchX} title="No members match" description="Try a name or a handle." />
        }
      />
    </>
  );
}

export function GroupMembersScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="Members" backHref={`/group/${id}/info`}>
      <GroupDetailsGate groupId={id}>
        {(conversation, details) => <MemberList conversation={conversation} details={details} />}
      </GroupDetailsGate>
    </Screen>
  );
}
