import { listFollowRequestsEndpoint } from '@protocol/social';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { NavigationRow } from '@/components/layout/NavigationRow';
import { usePagedQuery } from '@/state/queries/paged-queries';

/** Renders nothing while no request is waiting. */
export function FollowRequestsRow(): ReactNode {
  const { data: requests = [] } = usePagedQuery(listFollowRequestsEndpoint, {});
  if (requests.length === 0) return null;
  return (
    <NavigationRow
      icon={UserRoundPlus}
      title="Follow requests"
      pendingCount={requests.length}
      href="/settings/followers"
    />
  );
}
