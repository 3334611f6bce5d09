import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/layout/ListRow';
import { showReportDialog } from '@/components/reports/show-report-dialog';

export function ReportGroupRow({ groupId }: { groupId: string }): ReactNode {
  return (
    <ListRow
      icon={Flag}
      title="Report group"
      isDestructive
      onPress={() => showReportDialog({ kind: 'group', id: groupId })}
    />
  );
}
