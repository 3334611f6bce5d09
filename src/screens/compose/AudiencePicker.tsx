import { useValue } from '@legendapp/state/react';
import type { Audience } from '@protocol/feed';
import { getPrivacySettingsEndpoint, type ProfileVisibility } from '@protocol/privacy';
import type { ReactNode } from 'react';
import { RadioGroup, type RadioOption } from '@/components/forms/RadioGroup';
import { chats$ } from '@/state/chats';
import { useEndpointQuery } from '@/state/queries/endpoint-queries';

const HIDDEN_PROFILE_DESCRIPTION = 'Only you will see it while your profile is visible to nobody';

/** The profile's visibility narrows the public and followers audiences. */
const DESCRIPTIONS: Record<ProfileVisibility, { public: string; followers: string }> = {
  everyone: { public: 'Anyone on Fernline can see it', followers: 'Only your followers will see it' },
  followers: {
    public: 'Only your followers will see it, until you make your profile visible to everyone',
    followers: 'Only your followers will see it',
  },
  nobody: { public: HIDDEN_PROFILE_DESCRIPTION, followers: HIDDEN_PROFILE_DESCRIPTION },
};

function listGroupOptions(): RadioOption<string>[] {
  return Object.values(chats$.get())
    .flatMap(({ conversation }) =>
      conversation.kind === 'group' && conversation.isMember ? conversation : [],
    )
    .map(({ id, group }) => ({
      value: id,
      label: group.name,
      description:
        group.type === 'public'
          ? 'Members of this group will see it. Anyone can join'
          : 'Members of this group will see it, also those who join later',
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
}

function parseOptionValue(value: string): Audience {
  return value === 'public' || value === 'followers' ? { type: value } : { type: 'group', groupId: value };
}

interface AudiencePickerProps {
  audience: Audience;
  onChange(audience: Audience): void;
}

export function AudiencePicker({ audience, onChange }: AudiencePickerProps): ReactNode {
  const groupOptions = useValue(listGroupOptions);
  const { data: settings } = useEndpointQuery(getPrivacySettingsEndpoint, {});
  const descriptions = DESCRIPTIONS[settings?.profileVisibility ?? 'everyone'];
  return (
    <RadioGroup
      label="Audience"
      options={[
        { value: 'public', label: 'Public', description: descriptions.public },
        { value: 'followers', label: 'Followers', description: descriptions.followers },
        ...groupOptions,
      ]}
      value={audience.type === 'group' ? audience.groupId : audience.type}
      onChange={(value) => onChange(parseOptionValue(value))}
    />
  );
}
