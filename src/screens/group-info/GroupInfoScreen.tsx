import type { GroupConversation } from '@protocol/conversations';
import { getGroupDetailsEndpoint } from '@protocol/groups';
import { router, useLocalSearchParams } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListRow } from '@/components/layout/ListRow';
import { navigateOnSuccess } from '@/components/layout/navigate-on-success';
import { dismissToTabs } from '@/components/layout/navigation';
import { QueryView } from '@/components/layout/QueryView';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { SectionNote } from '@/components/layout/SectionHeading';
import { Button } from '@/components/primitives/Button';
import { describeGroupAudience } from '@/lib/groups/group-labels';
import { useGroupConversation } from '@/state/groups/use-group-conversation';
import { useEndpointQuery } from '@/state/queries/endpoint-queries';
import { MuteRow } from '../chat-info/MuteRow';
import { ChatMediaRow } from '../chat-media/ChatMediaRow';
import { confirmAndDeleteChat } from '../chats/chat-actions';
import { GroupHeading } from '../groups/GroupHeading';
import { ReportGroupRow } from '../groups/ReportGroupRow';
import { BannedSection, InviteesSection, JoinRequestsSection } from './AdmissionSections';
import { NotMemberView } from './GroupDetailsGate';
import { InviteRows } from './InviteRows';
import { MembersSection } from './MembersSection';
import { confirmAndDeleteGroup, confirmAndLeaveGroup } from './group-info-flows';

async function closeAfterSuccess(flow: Promise<boolean>): Promise<void> {
  await navigateOnSuccess(flow, dismissToTabs);
}

function ExitRows({ conversation }: { conversation: GroupConversation }): ReactNode {
  const { id, isMember, role, group } = conversation;
  return (
    <View style={styles.exitRows}>
      {!group.isDeleted && <ReportGroupRow groupId={id} />}
      {isMember ? (
        <ListRow
          icon={LogOut}
          title="Leave group"
          isDestructive
          onPress={() => closeAfterSuccess(confirmAndLeaveGroup(conversation))}
        />
      ) : (
        <ListRow
          icon={Trash}
          title="Delete for me"
          isDestructive
          onPress={() => closeAfterSuccess(confirmAndDeleteChat(conversation))}
        />
      )}
      {role === 'admin' && (
        <ListRow
          icon={Trash}
          title="Delete group"
          isDestructive
          onPress={() => closeAfterSuccess(confirmAndDeleteGroup(conversation))}
        />
      )}
    </View>
  );
}

function GroupInfo({ conversation }: { conversation: GroupConversation }): ReactNode {
  const { id: groupId, isMember, group } = conversation;
  const query = useEndpointQuery(getGroupDetailsEndpoint, { groupId }, { enabled: isMember });
  return (
    <>
      <GroupHeading group={{ ...group, id: groupId, description: query.data?.description ?? '' }} />
      <SectionNote>{isMember ? describeGroupAudience(group) : "You're no longer in this group."}</SectionNote>
      {isMember && <InviteRows conversation={conversation} inviteCode={query.data?.inviteCode ?? null} />}
      <ChatMediaRow conversationId={groupId} />
      {isMember && (
        <>
          <MuteRow conversation={conversation} />
          <QueryView query={query}>
            {(details) => (
              <>
                <JoinRequestsSection groupId={groupId} profiles={details.joinRequesters} />
                <MembersSection conversation={conversation} details={details} />
                <InviteesSection groupId={groupId} profiles={details.invitees} />
                <BannedSection groupId={groupId} profiles={details.bannedUsers} />
              </>
            )}
          </QueryView>
        </>
      )}
      <ExitRows conversation={conversation} />
    </>
  );
}

export function GroupInfoScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const conversation = useGroupConversation(id);
  const editButton = (
    <Button label="Edit" icon={Pencil} variant="leaf" onPress={() => router.push(`/group/${id}/edit`)} />
  );
  return (
    <ScrollScreen
      title="Group info"
      backHref={`/chat/${id}`}
      actions={conversation?.role === 'admin' && editButton}
    >
      {conversation ? <GroupInfo conversation={conversation} /> : <NotMemberView />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ exitRows: { marginTop: 16 } });
