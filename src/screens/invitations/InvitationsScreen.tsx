import {
  declineInvitationEndpoint,
  listInvitationsEndpoint,
  type Invitation,
} from '@protocol/group-invitations';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { navigateOnSuccess } from '@/components/layout/navigate-on-success';
import { navigateToChat } from '@/components/layout/navigation';
import { QueryView } from '@/components/layout/QueryView';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { StatusView } from '@/components/layout/StatusView';
import { GroupAvatar } from '@/components/people/Avatar';
import { AsyncButton } from '@/components/primitives/AsyncButton';
import { Text } from '@/components/primitives/Text';
import { SIZES } from '@/constants/layout';
import { acceptInvitation } from '@/lib/groups/group-actions';
import { describeGroupSize } from '@/lib/groups/group-labels';
import { useEndpointQuery } from '@/state/queries/endpoint-queries';
import { callEndpointOrToast, runWriteOrToast } from '@/state/queries/writes';
import { FIND_GROUP_BUTTON } from '../groups/group-flows';

async function acceptAndOpenGroup(groupId: string): Promise<void> {
  const request = runWriteOrToast((client) => acceptInvitation(client, groupId));
  await navigateOnSuccess(request, () => navigateToChat(groupId));
}

function InvitationRow({ invitation: { group, inviter } }: { invitation: Invitation }): ReactNode {
  return (
    <View role="group" aria-label={group.name} style={styles.row}>
      <GroupAvatar group={group} />
      <View style={styles.lines}>
        <Text variant="bodyStrong">{group.name}</Text>
        <Text variant="small" color="secondaryText">
          {describeGroupSize(group)}
        </Text>
        {group.description !== '' && (
          <Text variant="small" numberOfLines={3}>
            {group.description}
          </Text>
        )}
        <Text variant="small" color="secondaryText">
          Invited by {inviter.displayName} (@{inviter.handle})
        </Text>
        <View style={styles.buttons}>
          <AsyncButton
            label="Accept"
            accessibilityHint={group.name}
            onPress={() => acceptAndOpenGroup(group.id)}
          />
          <AsyncButton
            label="Decline"
            variant="leaf"
            accessibilityHint={group.name}
            onPress={() => callEndpointOrToast(declineInvitationEndpoint, { groupId: group.id })}
          />
        </View>
      </View>
    </View>
  );
}

export function InvitationsScreen(): ReactNode {
  const query = useEndpointQuery(listInvitationsEndpoint, {});
  return (
    <ScrollScreen title="Invitations" backHref="/groups">
      <QueryView query={query}>
        {(invitations) =>
          invitations.length > 0 ? (
            invitations.map((invitation) => (
              <InvitationRow key={invitation.group.id} invitation={invitation} />
            ))
          ) : (
            <StatusView
              icon={MailOpen}
              title="No invitations"
              description="When someone invites you to a group, it waits here."
              action={FIND_GROUP_BUTTON}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: SIZES.gutter, paddingVertical: 12 },
  lines: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8 },
});
