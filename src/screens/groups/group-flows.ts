import type { Endpoint } from '@protocol/contract';
import { discoverGroupsEndpoint, getGroupEndpoint } from '@protocol/groups';
import { router } from 'expo-router';
import type { z } from 'zod';
import { navigateToChat } from '@/components/layout/navigation';
import type { ButtonProps } from '@/components/primitives/Button';
import { joinGroup } from '@/lib/groups/group-actions';
import { playLightHaptic } from '@/platform/haptics';
import { invalidateEndpoints } from '@/state/queries/endpoint-queries';
import { runWriteOrToast } from '@/state/queries/writes';

function navigateToDiscover(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/groups?view=discover');
}

export const FIND_GROUP_BUTTON: ButtonProps = { label: 'Find a group', onPress: navigateToDiscover };

/** The server invalidates the affected queries. Resolves to whether the request succeeded. */
export function submitGroupChange<Input extends z.ZodType>(
  endpoint: Endpoint<Input>,
  input: z.input<Input>,
): Promise<boolean> {
  return runWriteOrToast(({ rest }) => rest.callEndpoint(endpoint, input));
}

export async function joinAndOpenGroup(groupId: string): Promise<void> {
  if (await runWriteOrToast((client) => joinGroup(client, groupId))) {
    playLightHaptic();
    navigateToChat(groupId);
  } else {
    // The group may have filled up or been deleted since it was listed.
    void invalidateEndpoints(discoverGroupsEndpoint, getGroupEndpoint);
  }
}
