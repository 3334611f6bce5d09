import type { GroupType } from '@protocol/conversations';
import type { GroupSettings } from '@protocol/groups';
import type { Profile } from '@protocol/users';
import { useState, type ReactNode } from 'react';
import { RadioGroup, type RadioOption } from '@/components/forms/RadioGroup';
import { navigateOnSuccess } from '@/components/layout/navigate-on-success';
import { navigateToChat } from '@/components/layout/navigation';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { generateId } from '@/lib/e2ee/sodium';
import { createGroup } from '@/lib/groups/group-actions';
import { GROUP_TYPE_LABELS } from '@/lib/groups/group-labels';
import { runWrite } from '@/state/queries/writes';
import { showToast } from '@/state/toast';
import { GroupForm } from './GroupForm';
import { InviteePicker } from './InviteePicker';

const INITIAL_SETTINGS: GroupSettings = { name: '', description: '', avatar: null, sharesHistory: true };

const TYPE_OPTIONS: RadioOption<GroupType>[] = [
  { value: 'public', label: GROUP_TYPE_LABELS.public, description: 'Listed in Discover. Anyone can join.' },
  { value: 'private', label: GROUP_TYPE_LABELS.private, description: 'Unlisted. Any member can invite.' },
  {
    value: 'exclusive',
    label: GROUP_TYPE_LABELS.exclusive,
    description: 'Unlisted. Only admins can invite.',
  },
];

export function CreateGroupScreen(): ReactNode {
  const [groupId] = useState(generateId);
  const [type, setType] = useState<GroupType>('private');
  const [invitees, setInvitees] = useState<Profile[]>([]);

  async function createAndOpenGroup(settings: GroupSettings): Promise<void> {
    const inviteeIds = invitees.map(({ id }) => id);
    const request = runWrite((client) => createGroup(client, { ...settings, groupId, type, inviteeIds }));
    const refusedIds = await navigateOnSuccess(request, () => navigateToChat(groupId));
    const refusedNames = invitees
      .filter(({ id }) => refusedIds.includes(id))
      .map(({ displayName }) => displayName);
    if (refusedNames.length > 0)
      showToast(`Not invited, because they aren't accepting messages: ${refusedNames.join(', ')}`);
  }

  return (
    <ScrollScreen title="Create group" backHref="/groups">
      <GroupForm
        groupId={groupId}
        initialValues={INITIAL_SETTINGS}
        isPublic={type === 'public'}
        typePicker={
          <RadioGroup<GroupType>
            label="Type (can't be changed later)"
            options={TYPE_OPTIONS}
            value={type}
            onChange={setType}
          />
        }
        inviteePicker={<InviteePicker invitees={invitees} onChange={setInvitees} />}
        hasInvitees={invitees.length > 0}
        submitLabel="Create"
        onSubmit={createAndOpenGroup}
      />
    </ScrollScreen>
  );
}
