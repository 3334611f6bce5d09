import type { ProfileDetails } from '@protocol/social';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactNode } from 'react';
import { MenuButton } from '@/components/popups/MenuButton';
import type { MenuAction } from '@/components/popups/show-menu';
import { showReportDialog } from '@/components/reports/show-report-dialog';
import { useIsUserBlocked } from '@/state/account';
import { getClient } from '@/state/session/session-state';
import { confirmAndBlockUser } from '../blocking/block-flows';
import { confirmAndRemoveFollower } from './follow-flows';

function listActions({ profile, incomingFollow }: ProfileDetails, isBlocked: boolean): MenuAction[] {
  const actions: MenuAction[] = [];
  if (incomingFollow === 'following') {
    actions.push({
      label: 'Remove follower',
      icon: UserRoundMinus,
      onSelect: () => confirmAndRemoveFollower(profile),
    });
  }
  actions.push({
    label: 'Report',
    icon: Flag,
    onSelect: () => showReportDialog({ kind: 'person', id: profile.id }),
  });
  if (!isBlocked) {
    actions.push({
      label: 'Block',
      icon: Ban,
      isDestructive: true,
      onSelect: () => confirmAndBlockUser(profile),
    });
  }
  return actions;
}

/** Renders nothing on the user's own profile. */
export function ProfileMenuButton({ details }: { details: ProfileDetails }): ReactNode {
  const isBlocked = useIsUserBlocked(details.profile.id);
  if (details.profile.id === getClient().userId) return null;
  return <MenuButton label="Profile options" actions={listActions(details, isBlocked)} />;
}
