import { useValue } from '@legendapp/state/react';
import { getBackupEndpoint, type Backup } from '@protocol/backups';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListRow } from '@/components/layout/ListRow';
import { NavigationRow } from '@/components/layout/NavigationRow';
import { QueryView } from '@/components/layout/QueryView';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { SectionHeading, SectionNote } from '@/components/layout/SectionHeading';
import { Button } from '@/components/primitives/Button';
import { SIZES } from '@/constants/layout';
import { formatByteSize } from '@/lib/text/quantity-labels';
import { historyTaskStatus$ } from '@/state/backup/history-tasks';
import { coarseNow$ } from '@/state/connection';
import { useEndpointQuery } from '@/state/queries/endpoint-queries';
import { promptAndBackUp, promptAndRestore } from './backup-flows';
import { formatBackupTime } from './backup-labels';
import { HistoryTaskBanner } from './HistoryTaskBanner';

function BackupControls({ backup }: { backup: Backup | null }): ReactNode {
  const now = useValue(coarseNow$);
  const isTaskRunning = useValue(historyTaskStatus$)?.state === 'running';
  return (
    <>
      <ListRow
        icon={backup ? CloudCheck : CloudOff}
        title="Last backup"
        subtitle={
          backup
            ? `${formatBackupTime(backup.createdAt, now)} · ${formatByteSize(backup.byteCount)}`
            : 'Never'
        }
      />
      <View style={styles.buttons}>
        <Button label="Back up now" disabled={isTaskRunning} onPress={() => promptAndBackUp(backup)} />
        {backup && (
          <Button
            label="Restore"
            variant="leaf"
            disabled={isTaskRunning}
            onPress={() => promptAndRestore(backup.createdAt)}
          />
        )}
      </View>
    </>
  );
}

export function BackupScreen(): ReactNode {
  const backupQuery = useEndpointQuery(getBackupEndpoint, {});
  return (
    <ScrollScreen title="Backup" backHref="/me">
      <QueryView query={backupQuery}>
        {({ backup }) => (
          <>
            <BackupControls backup={backup} />
            <HistoryTaskBanner />
            <SectionHeading>What a backup holds</SectionHeading>
            <SectionNote>
              Your messages with their photos, videos and files, and the keys to your albums. It is encrypted
              with a passphrase that only you know.
            </SectionNote>
            <SectionNote>Your vault is never backed up.</SectionNote>
            <SectionHeading>Without a backup</SectionHeading>
            <NavigationRow
              icon={MonitorSmartphone}
              title="Get history from another device"
              subtitle="You approve it there. No passphrase needed."
              href="/settings/devices"
            />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 12,
  },
});
