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
import { ProfileSection } from '@/components/people/ProfileSection';
import { AsyncButton } from '@/components/primitives/AsyncButton';
import { IconButton } from '@/components/primitives/IconButton';
import { callEndpointOrToast } from '@/state/queries/writes';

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
            onPress={() => callEndpointOrToast(declineJoinRequestEndpoint, { groupId, userId })}
          />
          <IconButton
            label={`Approve ${displayName}`}
            icon={Check}
            isFilled
            onPress={() => callEndpointOrToast(approveJoinRequestEndpoint, { groupId, userId })}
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
          onPress={() => callEndpointOrToast(revokeInvitationEndpoint, { groupId, userId })}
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
          onPress={() => callEndpointOrToast(unbanMemberEndpoint, { groupId, userId })}
        />
      )}
    />
  );
}
