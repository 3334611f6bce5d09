import { router, useIsFocused } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { StatusView } from '@/components/layout/StatusView';
import { VirtualList } from '@/components/layout/VirtualList';
import { SIZES } from '@/constants/layout';
import { useCallHistory, useMarkMissedCallsSeen } from '@/state/calls/call-history';
import { CallHistoryRow } from './CallHistoryRow';

function EmptyHistory(): ReactNode {
  return (
    <StatusView
      icon={Phone}
      title="No calls yet"
      description="Start an audio or video call from the top of any chat."
      action={{ label: 'Find someone to call', onPress: () => router.push('/new-chat') }}
    />
  );
}

export function CallHistoryScreen(): ReactNode {
  const historyQuery = useCallHistory();
  useMarkMissedCallsSeen(useIsFocused());
  return (
    <Screen title="Calls">
      <OfflineBanner />
      <QueryView query={historyQuery}>
        {(records) =>
          records.length === 0 ? (
            <EmptyHistory />
          ) : (
            <VirtualList
              data={records}
              keyExtractor={({ callId }) => callId}
              renderItem={({ item }) => <CallHistoryRow record={item} />}
              estimatedItemSize={SIZES.chatRow}
              onEndReached={() =>
                historyQuery.hasNextPage && historyQuery.fetchNextPage({ cancelRefetch: false })
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
