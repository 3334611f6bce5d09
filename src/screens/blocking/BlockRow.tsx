import type { Profile } from '@protocol/users';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/layout/ListRow';
import { useIsUserBlocked } from '@/state/account';
import { confirmAndBlockUser, unblockUser } from './block-flows';

export function BlockRow({ profile }: { profile: Profile }): ReactNode {
  return useIsUserBlocked(profile.id) ? (
    <ListRow icon={Ban} title="Unblock" onPress={() => unblockUser(profile.id)} />
  ) : (
    <ListRow icon={Ban} title="Block" isDestructive onPress={() => confirmAndBlockUser(profile)} />
  );
}
