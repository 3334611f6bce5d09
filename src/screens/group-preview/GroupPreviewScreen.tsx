import { getGroupEndpoint } from '@protocol/groups';
import { useLocalSearchParams } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AsyncButton } from '@/components/primitives/AsyncButton';
import { IconButton } from '@/components/primitives/IconButton';
import { shareGroupLink } from '@/state/groups/group-links';
import { useEndpointQuery } from '@/state/queries/endpoint-queries';
import { joinAndOpenGroup } from '../groups/group-flows';
import { GroupPreview } from './GroupPreview';

export function GroupPreviewScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpointQuery(getGroupEndpoint, { groupId: id });
  const shareButton = (
    <IconButton label="Share link" icon={Share2} onPress={() => shareGroupLink(`/group/${id}`)} />
  );
  return (
    <ScrollScreen
      title="Group"
      backHref="/groups?view=discover"
      actions={query.data?.type === 'public' && shareButton}
    >
      <GroupPreview
        query={query}
        renderJoinControl={() => <AsyncButton label="Join" onPress={() => joinAndOpenGroup(id)} />}
      />
    </ScrollScreen>
  );
}
