import { discoverGroupsEndpoint, getGroupEndpoint } from '@protocol/groups';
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
  if (await runWriteOrToast((client) => joinGroup(client, groupId))) {
    playLightHaptic();
    navigateToChat(groupId);
  } else {
    // The group may have filled up or been deleted since it was listed.
    void invalidateEndpoints(discoverGroupsEndpoint, getGroupEndpoint);
  }
}
