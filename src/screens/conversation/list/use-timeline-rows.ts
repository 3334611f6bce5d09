import { useValue } from '@legendapp/state/react';
import { useMemo } from 'react';
import type { WindowSnapshot } from '@/lib/messages/message-window';
import { buildTimelineRows, type TimelineRow } from '@/lib/messages/timeline-rows';
import { account$ } from '@/state/account';
import { useConversationState } from '@/state/conversation/conversation-state';
import { getClient } from '@/state/session/session-state';

const INTRO_ROW: TimelineRow = { type: 'intro', key: 'intro', messages: [] };

export function useTimelineRows({ messages, precedingMessage, hasOlder }: WindowSnapshot): TimelineRow[] {
  const { isGroup, timeline, revealedIds$ } = useConversationState();
  const unreadMarker = useValue(timeline.unreadMarker$);
  const revealedIds = useValue(revealedIds$);
  const blockedUserIds = useValue(() => (isGroup ? account$.get()?.blockedUserIds : undefined));
  return useMemo(() => {
    const rows = buildTimelineRows(messages, {
      ownUserId: getClient().userId,
      precedingMessage,
      unreadMarker,
      isBlocked: ({ id, senderId }) =>
        Boolean(blockedUserIds?.includes(senderId)) && !revealedIds.includes(id),
    });
    return hasOlder ? rows : [INTRO_ROW, ...rows];
  }, [messages, precedingMessage, hasOlder, unreadMarker, blockedUserIds, revealedIds]);
}
