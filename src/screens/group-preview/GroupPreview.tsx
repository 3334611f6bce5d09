import { useValue } from '@legendapp/state/react';
import { CONVERSATION_ERRORS } from '@protocol/conversations';
import { ApiError } from '@protocol/errors';
import { GROUP_ERRORS, type GroupSummary } from '@protocol/groups';
import type { UseQueryResult } from '@tanstack/react-query';
import Activity from 'lucide-react-native/icons/activity';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListRow } from '@/components/layout/ListRow';
import { navigateToChat } from '@/components/layout/navigation';
import { QueryView } from '@/components/layout/QueryView';
import { StatusView } from '@/components/layout/StatusView';
import { Button } from '@/components/primitives/Button';
import { Text } from '@/components/primitives/Text';
import { SIZES } from '@/constants/layout';
import { describeGroupActivity, describeGroupAudience } from '@/lib/groups/group-labels';
import { coarseNow$ } from '@/state/connection';
import { GroupHeading } from '../groups/GroupHeading';
import { ReportGroupRow } from '../groups/ReportGroupRow';
import { FIND_GROUP_BUTTON } from '../groups/group-flows';
import { useJoinState } from '../groups/use-join-state';

/** Null unless the error means that the link leads nowhere, so that retrying cannot help. */
function describeDeadLink(error: unknown): string | null {
  if (!(error instanceof ApiError)) return null;
  if (error.status === 400) return 'This link is incomplete.';
  return error.status === 403 || error.status === 404 ? error.message : null;
}

function PreviewContent({ group, joinControl }: { group: GroupSummary; joinControl: ReactNode }): ReactNode {
  const joinState = useJoinState(group);
  const activity = useValue(() => describeGroupActivity(group.lastMessageAt, coarseNow$.get()));
  return (
    <>
      <GroupHeading group={group} />
      <View style={styles.action}>
        {joinState === 'open' && joinControl}
        {joinState === 'joined' && <Button label="Open chat" onPress={() => navigateToChat(group.id)} />}
        {joinState === 'full' && <Text variant="bodyStrong">{CONVERSATION_ERRORS.groupFull.message}</Text>}
        {joinState === 'banned' && <Text color="danger">{GROUP_ERRORS.bannedFromGroup.message}</Text>}
      </View>
      <ListRow icon={Activity} title={activity} />
      <ListRow icon={Lock} title="Who can read you" subtitle={describeGroupAudience(group)} />
      <ListRow
        icon={Eye}
        title="What members see"
        subtitle="Your name and handle, and which of their messages you have read."
      />
      {group.type === 'public' && <ReportGroupRow groupId={group.id} />}
    </>
  );
}

interface GroupPreviewProps {
  query: UseQueryResult<GroupSummary>;
  /** Shown when the user is neither a member nor banned, and the group has room. */
  renderJoinControl(group: GroupSummary): ReactNode;
}

export function GroupPreview({ query, renderJoinControl }: GroupPreviewProps): ReactNode {
  const deadLinkMessage = describeDeadLink(query.error);
  if (deadLinkMessage) return <StatusView icon={Unlink} title={deadLinkMessage} action={FIND_GROUP_BUTTON} />;
  return (
    <QueryView query={query}>
      {(group) => <PreviewContent group={group} joinControl={renderJoinControl(group)} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  action: { gap: 8, paddingHorizontal: SIZES.gutter, paddingTop: 8, paddingBottom: 16 },
});
