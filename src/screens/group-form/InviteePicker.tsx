import type { Profile } from '@protocol/users';
import { useState, type ReactNode } from 'react';
import { CheckIndicator } from '@/components/forms/CheckIndicator';
import { SearchField } from '@/components/forms/SearchField';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { ProfileRow } from '@/components/people/ProfileRow';
import { UserSearchResults } from '@/components/people/UserSearchResults';
import { listRecentPeers } from '@/state/groups/recent-peers';

const MAX_SUGGESTIONS = 4;

interface InviteePickerProps {
  invitees: Profile[];
  onChange(invitees: Profile[]): void;
}

export function InviteePicker({ invitees, onChange }: InviteePickerProps): ReactNode {
  const [typedHandle, setTypedHandle] = useState('');
  const [suggestions] = useState(() => listRecentPeers(MAX_SUGGESTIONS));
  const searchedInvitees = invitees.filter((invitee) => !suggestions.some(({ id }) => id === invitee.id));

  function renderProfile(profile: Profile): ReactNode {
    const isSelected = invitees.some(({ id }) => id === profile.id);
    function toggleInvitee(): void {
      onChange(isSelected ? invitees.filter(({ id }) => id !== profile.id) : [profile, ...invitees]);
      setTypedHandle('');
    }
    return (
      <ProfileRow
        key={profile.id}
        profile={profile}
        role="checkbox"
        aria-checked={isSelected}
        trailing={<CheckIndicator isChecked={isSelected} />}
        onPress={toggleInvitee}
      />
    );
  }

  return (
    <>
      <SectionHeading>Invite people</SectionHeading>
      <SearchField label="Search by handle" value={typedHandle} onChangeText={setTypedHandle} />
      <UserSearchResults
        typedHandle={typedHandle}
        renderProfile={renderProfile}
        idleContent={[...searchedInvitees, ...suggestions].map(renderProfile)}
      />
    </>
  );
}
