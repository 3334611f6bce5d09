import { useValue } from '@legendapp/state/react';
import { getBackupEndpoint } from '@protocol/backups';
import { useEffect, useRef, type ReactNode } from 'react';
import { historyOffer$ } from '@/state/backup/history-offer';
import { incomingHistoryRequests$ } from '@/state/backup/history-requests';
import { coarseNow$ } from '@/state/connection';
import { useEndpointQuery } from '@/state/queries/endpoint-queries';
import { promptAndRestore } from './backup-flows';
import { HistoryRequestPrompt } from './HistoryRequestPrompt';

function RestorePrompt(): ReactNode {
  const backupTime = useEndpointQuery(getBackupEndpoint, {}).data?.backup?.createdAt;
  const hasPrompted = useRef(false);
  useEffect(() => {
    if (backupTime === undefined || hasPrompted.current) return;
    hasPrompted.current = true;
    void promptAndRestore(backupTime);
  }, [backupTime]);
  return null;
}

/** Offers the backup on a new device, and shows the history requests of the user's other devices. */
export function HistoryPromptHost(): ReactNode {
  const { offersRestore } = useValue(historyOffer$);
  const requests = useValue(incomingHistoryRequests$);
  const now = useValue(coarseNow$);
  return (
    <>
      {offersRestore && <RestorePrompt />}
      {requests
        .filter(({ expiresAt }) => expiresAt > now)
        .map((request) => (
          <HistoryRequestPrompt key={request.requestId} request={request} />
        ))}
    </>
  );
}
