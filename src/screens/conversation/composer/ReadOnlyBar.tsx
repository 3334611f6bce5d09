import type { Conversation } from '@protocol/conversations';
import type { ReactNode } from 'react';
import { ReadOnlyNotice } from '@/components/messages/ReadOnlyNotice';
import { AsyncButton } from '@/components/primitives/AsyncButton';
import type { ReadOnlyReason } from '@/state/conversation/conversation-state';
import { unblockUser } from '../../blocking/block-flows';
import { LeftGroupBar } from '../../group-chat/LeftGroupBar';

/** Replaces the composer where the user cannot write. */
export function ReadOnlyBar({
  conversation,
  reason,
}: {
  conversation: Conversation;
  reason: ReadOnlyReason;
}): ReactNode {
  if (conversation.kind === 'group') return <LeftGroupBar conversation={conversation} />;
  if (reason !== 'peerBlocked')
    return <ReadOnlyNotice text="This account was deleted, so it can't receive messages." />;
  const { id, displayName } = conversation.peer;
  return (
    <ReadOnlyNotice text={`You blocked ${displayName}. Unblock them to send a message.`}>
      <AsyncButton label="Unblock" variant="leaf" onPress={() => unblockUser(id)} />
    </ReadOnlyNotice>
  );
}
