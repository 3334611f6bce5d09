import Lock from 'lucide-react-native/icons/lock';
import { useCallback, useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DelayedAppearance } from '@/components/layout/DelayedAppearance';
import { ErrorView } from '@/components/layout/QueryView';
import { LoadingView, StatusView } from '@/components/layout/StatusView';
import { FILL_STYLE } from '@/constants/layout';
import { useConversationState } from '@/state/conversation/conversation-state';
import { useWindowSnapshot, type Timeline } from '@/state/timeline';
import { MessageList } from './MessageList';

async function openTimeline(timeline: Timeline, messageId: string | undefined): Promise<void> {
  if (messageId) await timeline.jumpToMessage(messageId);
  if (!timeline.messageWindow.snapshot) await timeline.openAtFirstUnread();
}

function LoadingPlaceholder(): ReactNode {
  return (
    <View style={FILL_STYLE}>
      <DelayedAppearance>
        <LoadingView />
      </DelayedAppearance>
    </View>
  );
}

/** Loads the conversation at `messageId`, or else at the first unread message. */
export function TimelineView({ messageId }: { messageId?: string }): ReactNode {
  const { timeline, isGroup } = useConversationState();
  const snapshot = useWindowSnapshot(timeline);
  const [error, setError] = useState<unknown>(null);
  const loadTimeline = useCallback(
    () => void openTimeline(timeline, messageId).catch(setError),
    [timeline, messageId],
  );

  // Layout effects start the query a frame earlier than passive ones.
  useLayoutEffect(() => timeline.startUpdates(), [timeline]);
  useLayoutEffect(loadTimeline, [loadTimeline]);

  if (!snapshot) return error ? <ErrorView error={error} onRetry={loadTimeline} /> : <LoadingPlaceholder />;
  const isEmpty = snapshot.messages.length === 0 && !snapshot.hasOlder && !snapshot.hasNewer;
  if (isEmpty && !isGroup)
    return <StatusView icon={Lock} title="Say hello" description="Messages here are end-to-end encrypted." />;
  return <MessageList key={snapshot.generation} snapshot={snapshot} />;
}
