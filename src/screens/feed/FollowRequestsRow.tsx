import { listFollowRequestsEndpoint } from '@protocol/social';
import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/layout/ListRow';
import { Badge } from '@/components/primitives/Badge';
import { usePagedQuery } from '@/state/queries/paged-queries';

/** Renders nothing while no request is waiting. */
export function FollowRequestsRow(): ReactNode {
  const { data: requests = [] } = usePagedQuery(listFollowRequestsEndpoint, {});
  if (requests.length === 0) return null;
  return (
    <ListRow
      icon={UserRoundPlus}
      title="Follow requests"
      trailing={<Badge count={requests.length} label={`${requests.length} waiting`} />}
      onPress={() => router.push('/settings/followers')}
    />
  );
}
