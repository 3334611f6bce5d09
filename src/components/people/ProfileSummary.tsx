import type { Profile } from '@protocol/users';
import type { ReactNode } from 'react';
import { SIZES } from '@/constants/layout';
import { ProfileAvatar } from './Avatar';
import { IdentitySummary } from './IdentitySummary';
import { formatHandle } from './ProfileRow';

export function ProfileSummary({ profile }: { profile: Profile }): ReactNode {
  return (
    <IdentitySummary
      avatar={<ProfileAvatar profile={profile} size={SIZES.largeAvatar} />}
      name={profile.displayName}
      subtitle={formatHandle(profile)}
    />
  );
}
