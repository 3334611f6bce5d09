import type { GroupSettings } from '@protocol/groups';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { navigateOnSuccess } from '@/components/layout/navigate-on-success';
import { navigateBack } from '@/components/layout/navigation';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { updateGroup } from '@/lib/groups/group-actions';
import { runWrite } from '@/state/queries/writes';
import { GroupDetailsGate } from '../group-info/GroupDetailsGate';
import { GroupForm } from './GroupForm';

export function EditGroupScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  async function saveChanges(changes: Partial<GroupSettings>): Promise<void> {
    const request = runWrite((client) => updateGroup(client, id, changes));
    await navigateOnSuccess(request, () => navigateBack(`/group/${id}/info`));
  }

  return (
    <ScrollScreen title="Edit group" backHref={`/group/${id}/info`}>
      <GroupDetailsGate groupId={id} isPermitted={({ role }) => role === 'admin'}>
        {({ group }, { description }) => (
          <GroupForm
            groupId={id}
            initialValues={{
              name: group.name,
              description,
              avatar: group.avatar,
              sharesHistory: group.sharesHistory,
            }}
            isPublic={group.type === 'public'}
            submitLabel="Save"
            onSubmit={(_settings, changes) => saveChanges(changes)}
          />
        )}
      </GroupDetailsGate>
    </ScrollScreen>
  );
}
