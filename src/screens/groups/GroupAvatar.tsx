import type { GroupSummary } from '@protocol/groups';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/people/Avatar';

export function GroupAvatar({
  group,
  size,
}: {
  group: Pick<GroupSummary, 'id' | 'name' | 'avatar'>;
  size?: number;
}): ReactNode {
  return <Avatar id={group.id} name={group.name} image={group.avatar} shape="leaf" size={size} />;
}
