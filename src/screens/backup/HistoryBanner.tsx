import { useValue } from '@legendapp/state/react';
import { listDevicesEndpoint } from '@protocol/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/layout/Banner';
import { dismissHistoryOffer, historyOffer$ } from '@/state/backup/history-offer';
import { historyTaskStatus$ } from '@/state/backup/history-tasks';
import { useEndpointQuery } from '@/state/queries/endpoint-queries';
import { HistoryTaskBanner } from './HistoryTaskBanner';

/** Sits above the chat list: history on its way, or on a new device the offer to get it. */
export function HistoryBanner(): ReactNode {
  const hasTask = useValue(() => historyTaskStatus$.get() !== null);
  const { offersRequest } = useValue(historyOffer$);
  const isOnlyDevice =
    useEndpointQuery(listDevicesEndpoint, {}, { enabled: offersRequest }).data?.length === 1;
  if (hasTask) return <HistoryTaskBanner />;
  if (!offersRequest || isOnlyDevice) return null;
  return (
    <Banner
      title="This device is new"
      description="Earlier messages are on your other device."
      action={{ label: 'Get history', onPress: () => router.push('/settings/devices') }}
      onDismiss={() => dismissHistoryOffer('offersRequest')}
    />
  );
}
