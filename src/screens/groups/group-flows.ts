import { discoverGroupsEndpoint, getGroupEndpoint } from '@protocol/groups';
import { navigateOnSuccess } from '@/components/layout/navigate-on-success';
import { navigateToChat, navigateToTab } from '@/components/layout/navigation';
import type { ButtonProps } from '@/components/primitives/Button';
import { joinGroup } from '@/lib/groups/group-actions';
import { playLightHaptic } from '@/platform/haptics';
import { invalidateEndpoints } from '@/state/queries/endpoint-queries';
import { runWriteOrToast } from '@/state/queries/writes';

export const FIND_GROUP_BUTTON: ButtonProps = {
  label: 'Find a group',
  onPress: () => navigateToTab('/groups?view=discover'),
};

export async function joinAndOpenGroup(groupId: string): Promise<void> {
  const request = runWriteOrToast((client) => joinGroup(client, groupId));
  if (await navigateOnSuccess(request, () => navigateToChat(groupId))) {
    playLightHaptic();
  } else {
    // The group may have filled up or been deleted since it was listed.
    void invalidateEndpoints(discoverGroupsEndpoint, getGroupEndpoint);
  }
}
