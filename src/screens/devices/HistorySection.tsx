import { useValue } from '@legendapp/state/react';
import type { LinkedDevice } from '@protocol/devices';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '@/components/layout/Banner';
import { ListRow } from '@/components/layout/ListRow';
import { SectionHeading, SectionNote } from '@/components/layout/SectionHeading';
import { SafetyNumberGrid } from '@/components/people/SafetyNumberGrid';
import { Button } from '@/components/primitives/Button';
import { Spinner } from '@/components/primitives/Spinner';
import { SIZES } from '@/constants/layout';
import { closeHistoryRequest, requestHistory } from '@/lib/backup/request-history';
import { formatListTime } from '@/lib/text/time-labels';
import { outgoingHistoryRequest$ } from '@/state/backup/history-requests';
import { historyTaskStatus$ } from '@/state/backup/history-tasks';
import { coarseNow$ } from '@/state/connection';
import { runWriteOrToast } from '@/state/queries/writes';
import { HistoryTaskBanner } from '../backup/HistoryTaskBanner';

function PendingRequest({
  deviceName,
  safetyNumber,
}: {
  deviceName: string;
  safetyNumber: string;
}): ReactNode {
  return (
    <>
      <ListRow
        leading={<Spinner label="Waiting" />}
        title="Waiting for approval"
        subtitle={`Open Fernline on “${deviceName}” and approve if it shows this safety number.`}
      />
      <SafetyNumberGrid safetyNumber={safetyNumber} />
      <Button
        label="Cancel request"
        variant="leaf"
        onPress={() => runWriteOrToast(closeHistoryRequest)}
        style={styles.cancelButton}
      />
    </>
  );
}

function HistoryRequestControls({ otherDevices }: { otherDevices: LinkedDevice[] }): ReactNode {
  const now = useValue(coarseNow$);
  const request = useValue(outgoingHistoryRequest$);
  const deviceName = otherDevices.find(({ id }) => id === request?.remoteDeviceId)?.name;
  const outcome = request?.response?.outcome;

  if (request && deviceName && !outcome && request.expiresAt > now)
    return <PendingRequest deviceName={deviceName} safetyNumber={request.safetyNumber} />;
  return (
    <>
      {deviceName !== undefined && outcome !== 'approved' && (
        <Banner
          role="alert"
          title={outcome === 'declined' ? `${deviceName} declined` : `${deviceName} didn't answer`}
          description="No history was sent."
          onDismiss={() => runWriteOrToast(closeHistoryRequest)}
        />
      )}
      <SectionNote>Ask one of your devices to send its earlier messages and albums to this one.</SectionNote>
      {otherDevices.map(({ id, name, addedAt }) => (
        <ListRow
          key={id}
          icon={Download}
          title={`Get history from ${name}`}
          subtitle={`Added ${formatListTime(addedAt, now)}`}
          onPress={() => runWriteOrToast((client) => requestHistory(client, id))}
        />
      ))}
    </>
  );
}

export function HistorySection({ otherDevices }: { otherDevices: LinkedDevice[] }): ReactNode {
  const isTaskRunning = useValue(historyTaskStatus$)?.state === 'running';
  return (
    <>
      <SectionHeading>History</SectionHeading>
      <HistoryTaskBanner />
      {!isTaskRunning && <HistoryRequestControls otherDevices={otherDevices} />}
    </>
  );
}

const styles = StyleSheet.create({
  cancelButton: { alignSelf: 'flex-start', marginHorizontal: SIZES.gutter, marginTop: 8 },
});
