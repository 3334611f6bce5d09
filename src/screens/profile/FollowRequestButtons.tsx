import type { Profile } from '@protocol/users';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/primitives/IconButton';
import { acceptFollower, removeFollower } from './follow-flows';

export function FollowRequestButtons({ requester }: { requester: Profile }): ReactNode {
  const { id, displayName } = requester;
  return (
    <>
      <IconButton label={`Decline ${displayName}`} icon={X} onPress={() => removeFollower(id)} />
      <IconButton label={`Accept ${displayName}`} icon={Check} isFilled onPress={() => acceptFollower(id)} />
    </>
  );
}
