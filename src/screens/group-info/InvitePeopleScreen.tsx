import { inviteUserEndpoint } from '@protocol/group-invitations';
import { canInviteToGroup, type GroupDetails } from '@protocol/groups';
import type { Profile } from '@protocol/users';
import { useLocalSearchParams } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useState, type ReactNode } from 'react';
import { SearchField } from '@/components/forms/SearchField';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { StatusView } from '@/components/layout/StatusView';
import { ProfileRow } from '@/components/people/ProfileRow';
import { UserSearchResults } from '@/components/people/UserSearchResults';
import { AsyncButton } from '@/components/primitives/AsyncButton';
import { Text } from '@/components/primitives/Text';
import { listRecentPeers } from '@/state/groups/recent-peers';
import { callEndpointOrToast } from '@/state/queries/writes';
import { GroupDetailsGate } from './GroupDetailsGate';

const MAX_SUGGESTIONS = 20;

function getStatusLabel({ members, invitees, bannedUsers }: GroupDetails, userId: string): string | null {
  if (members.some(({ profile }) => profile.id === userId)) return 'Member';
  if (bannedUsers.some(({ id }) => id === userId)) return 'Banned';
  return invitees.some(({ id }) => id === userId) ? 'Invited' : null;
}

function InviteSearch({ groupId, details }: { groupId: string; details: GroupDetails }): ReactNode {
  const [typedHandle, setTypedHandle] = useState('');
  const [suggestions] = useState(() => listRecentPeers(MAX_SUGGESTIONS));

  function renderProfile(profile: Profile): ReactNode {
    const statusLabel = getStatusLabel(details, profile.id);
    const action = statusLabel ? (
      <Text variant="small" color="secondaryText">
        {statusLabel}
      </Text>
    ) : (
      <AsyncButton
        label="Invite"
        aria-label={`Invite ${profile.displayName}`}
        variant="leaf"
        onPress={() => callEndpointOrToast(inviteUserEndpoint, { groupId, userId: profile.id })}
      />
    );
    return <ProfileRow key={profile.id} profile={profile} actions={action} />;
  }

  const prompt = (
    <StatusView
      icon={AtSign}
      title="Who do you want to invite?"
      description="Type their handle, or the start of it."
    />
  );
  return (
    <>
      <SearchField label="Search by handle" value={typedHandle} onChangeText={setTypedHandle} />
      <UserSearchResults
        typedHandle={typedHandle}
        renderProfile={renderProfile}
        idleContent={suggestions.length > 0 ? suggestions.map(renderProfile) : prompt}
      />
    </>
  );
}

export function InvitePeopleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScrollScreen title="Invite people" backHref={`/group/${id}/info`}>
      <GroupDetailsGate groupId={id} isPermitted={({ group, role }) => canInviteToGroup(group.type, role)}>
        {(_conversation, details) => <InviteSearch groupId={id} details={details} />}
      </GroupDetailsGate>
    </ScrollScreen>
  );
}
