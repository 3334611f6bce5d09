import type { GroupNotice } from '@protocol/notices';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { SIZES } from '@/constants/layout';
import { PLACEHOLDER_TEXTS } from '@/lib/messages/describe-message';
import type { TimelineRow } from '@/lib/messages/timeline-rows';
import type { Message } from '@/lib/storage/stored-message';
import { useConversationState } from '@/state/conversation/conversation-state';
import { getClient } from '@/state/session/session-state';
import { CallNoticeLine } from '../../call/CallNoticeLine';
import { GroupNoticeLine } from '../../group-chat/GroupNoticeLine';
import { MessageRow } from '../bubble/MessageRow';
import { DeviceNoticeLine } from '../DeviceNoticeLine';
import { NoticeLine } from '../NoticeLine';
import { ConversationIntro } from './ConversationIntro';
import { DayLabel, LabeledDivider } from './Dividers';

function listGroupNotices(messages: Message[]): GroupNotice[] {
  return messages.flatMap(({ body }) =>
    body.type === 'notice' && body.notice.type === 'group' ? [body.notice] : [],
  );
}

function NoticeRow({ message: { body } }: { message: Message }): ReactNode {
  if (body.type !== 'notice') return null;
  const { notice } = body;
  if (notice.type === 'deviceAdded') return <DeviceNoticeLine notice={notice} />;
  if (notice.type === 'call') return <CallNoticeLine notice={notice} />;
  const isOwnJoin = notice.action === 'joined' && notice.actorId === getClient().userId;
  return isOwnJoin ? <LabeledDivider label="You joined" /> : <GroupNoticeLine notices={[notice]} />;
}

function BlockedMessagesRow({ messages }: { messages: Message[] }): ReactNode {
  const { revealedIds$ } = useConversationState();
  const revealMessages = (): void =>
    revealedIds$.set([...revealedIds$.peek(), ...messages.map(({ id }) => id)]);
  return (
    <Touchable onPress={revealMessages} style={styles.blockedRow}>
      <NoticeLine>
        {messages.length === 1
          ? PLACEHOLDER_TEXTS.blocked
          : `${messages.length} messages from someone you blocked`}
        {' · '}
        <Text variant="captionStrong" color="accentText">
          Show
        </Text>
      </NoticeLine>
    </Touchable>
  );
}

export function TimelineRowView({ row }: { row: TimelineRow }): ReactNode {
  switch (row.type) {
    case 'bubble':
      return <MessageRow message={row.message} isRunStart={row.isRunStart} isRunEnd={row.isRunEnd} />;
    case 'intro':
      return <ConversationIntro />;
    case 'day':
      return <DayLabel timestamp={row.timestamp} />;
    case 'unread':
      return <LabeledDivider label={row.count === 1 ? '1 new message' : `${row.count} new messages`} />;
    case 'notice':
      return <NoticeRow message={row.message} />;
    case 'membership':
      return <GroupNoticeLine notices={listGroupNotices(row.messages)} />;
    case 'blocked':
      return <BlockedMessagesRow messages={row.messages} />;
    case 'deleted':
      return <NoticeLine>{`${row.messages.length} messages were deleted`}</NoticeLine>;
  }
}

const styles = StyleSheet.create({ blockedRow: { minHeight: SIZES.touchTarget, justifyContent: 'center' } });
