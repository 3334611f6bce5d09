import {
  approveJoinRequestEndpoint,
  declineJoinRequestEndpoint,
  revokeInvitationEndpoint,
} from '@protocol/group-invitations';
import { unbanMemberEndpoint } from '@protocol/groups';
import type { Profile } from '@protocol/users';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { navigateToProfile } from '@/components/people/profile-navigation';
import { ProfileRow } from '@/components/people/ProfileRow';
import { IconButton } from '@/components/primitives/IconButton';
import { AsyncButton } from '../groups/AsyncButton';
import { submitGroupChange } from '../groups/group-flows';

interface ProfileSectionProps {
  title: string;
  profiles: Profile[];
  renderActions(profile: Profile): ReactNode;
}

function ProfileSection({ title, profiles, renderActions }: ProfileSectionProps): ReactNode {
  if (profiles.length === 0) return null;
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      {profiles.map((profile) => (
        <ProfileRow
          key={profile.id}
          profile={profile}
          actions={renderActions(profile)}
          onPress={() => navigateToProfile(profile.id)}
        />
      ))}
    </>
  );
}

interface AdmissionSectionProps {
  groupId: string;
  profiles: Profile[];
}

export function JoinRequestsSection({ groupId, profiles }: AdmissionSectionProps): ReactNode {
  return (
    <ProfileSection
      title="Asking to join"
      profiles={profiles}
      renderActions={({ id: userId, displayName }) => (
        <>
          <IconButton
            label={`Decline ${displayName}`}
            icon={X}
            onPress={() => submitGroupChange(declineJoinRequestEndpoint, { groupId, userId })}
          />
          <IconButton
            label={`Approve ${displayName}`}
            icon={Check}
            isFilled
            onPress={() => submitGroupChange(approveJoinRequestEndpoint, { groupId, userId })}
          />
        </>
      )}
    />
  );
}

export function InviteesSection({ groupId, profiles }: AdmissionSectionProps): ReactNode {
  return (
    <ProfileSection
      title="Pending invites"
      profiles={profiles}
      renderActions={({ id: userId, displayName }) => (
        <AsyncButton
          label="Revoke"
          aria-label={`Revoke the invitation of ${displayName}`}
          variant="leaf"
          onPress={() => submitGroupChange(revokeInvitationEndpoint, { groupId, userId })}
        />
      )}
    />
  );
}

export function BannedSection({ groupId, profiles }: AdmissionSectionProps): ReactNode {
  return (
    <ProfileSection
      title="Banned"
      profiles={profiles}
      renderActions={({ id: userId, displayName }) => (
        <AsyncButton
          label="Unban"
          aria-label={`Unban ${displayName}`}
          variant="leaf"
          onPress={() => submitGroupChange(unbanMemberEndpoint, { groupId, userId })}
        />
      )}
    />
  );
}
