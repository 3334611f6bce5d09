import {
  getPrivacySettingsEndpoint,
  updatePrivacySettingsEndpoint,
  type ContactPolicy,
  type PrivacySettings,
  type ProfileVisibility,
} from '@protocol/privacy';
import Ban from 'lucide-react-native/icons/ban';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { RadioGroup, type RadioOption } from '@/components/forms/RadioGroup';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { NavigationRow } from '@/components/layout/NavigationRow';
import { QueryView } from '@/components/layout/QueryView';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { SectionHeading, SectionNote } from '@/components/layout/SectionHeading';
import { LinkPreviewSettings } from '@/components/links/LinkPreviewSettings';
import { getEndpointQueryKey, useEndpointQuery } from '@/state/queries/endpoint-queries';
import { queryClient } from '@/state/queries/query-client';
import { runWriteOrToast } from '@/state/queries/writes';

const PROFILE_VISIBILITY_OPTIONS: RadioOption<ProfileVisibility>[] = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'followers', label: 'Followers' },
  { value: 'nobody', label: 'Nobody' },
];

const CONTACT_POLICY_OPTIONS: RadioOption<ContactPolicy>[] = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'contacts', label: 'Contacts and followers' },
  { value: 'nobody', label: 'Nobody' },
];

/** Not optimistic: a privacy setting must never look applied before it is. */
function saveSettings(changes: Partial<PrivacySettings>): Promise<boolean> {
  return runWriteOrToast(async ({ rest }) => {
    const settings = await rest.callEndpoint(updatePrivacySettingsEndpoint, changes);
    queryClient.setQueryData(getEndpointQueryKey(getPrivacySettingsEndpoint, {}), settings);
  });
}

function AccountSettings({ settings }: { settings: PrivacySettings }): ReactNode {
  const [pendingValues, setPendingValues] = useState<Partial<PrivacySettings>>({});

  async function changeSetting<Name extends keyof PrivacySettings>(
    name: Name,
    value: PrivacySettings[Name],
  ): Promise<void> {
    setPendingValues((values) => ({ ...values, [name]: value }));
    await saveSettings({ [name]: value });
    setPendingValues((values) => ({ ...values, [name]: undefined }));
  }

  return (
    <>
      <RadioGroup
        label="Profile visibility"
        options={PROFILE_VISIBILITY_OPTIONS}
        value={settings.profileVisibility}
        pendingValue={pendingValues.profileVisibility}
        onChange={(value) => changeSetting('profileVisibility', value)}
      />
      <SectionNote>
        Covers your photo, posts and stories. Your name, your handle and what you post to a group stay
        visible.
      </SectionNote>
      <RadioGroup
        label="Who can message me"
        options={CONTACT_POLICY_OPTIONS}
        value={settings.messagePolicy}
        pendingValue={pendingValues.messagePolicy}
        onChange={(value) => changeSetting('messagePolicy', value)}
      />
      <SectionNote>
        A contact is someone you follow, have written to, or found in your address book.
      </SectionNote>
      <RadioGroup
        label="Who can call me"
        options={CONTACT_POLICY_OPTIONS}
        value={settings.callPolicy}
        pendingValue={pendingValues.callPolicy}
        onChange={(value) => changeSetting('callPolicy', value)}
      />
      <SectionNote>Unless all three are set to Everyone, new followers need your approval.</SectionNote>
      <SectionHeading>About you</SectionHeading>
      <SwitchRow
        title="Show last seen"
        subtitle="People who can message you see when you were last online."
        isOn={settings.isLastSeenVisible}
        isSaving={pendingValues.isLastSeenVisible !== undefined}
        onChange={(isOn) => changeSetting('isLastSeenVisible', isOn)}
      />
      <SwitchRow
        title="Find me by email"
        subtitle="People with your sign-in email in their address book can find you."
        isOn={settings.isDiscoverableByEmail}
        isSaving={pendingValues.isDiscoverableByEmail !== undefined}
        onChange={(isOn) => changeSetting('isDiscoverableByEmail', isOn)}
      />
    </>
  );
}

export function PrivacyScreen(): ReactNode {
  const settingsQuery = useEndpointQuery(getPrivacySettingsEndpoint, {});
  return (
    <ScrollScreen title="Privacy" backHref="/me">
      <QueryView query={settingsQuery}>{(settings) => <AccountSettings settings={settings} />}</QueryView>
      <SectionHeading>People</SectionHeading>
      <NavigationRow icon={UsersRound} title="Followers" href="/settings/followers" />
      <NavigationRow icon={Ban} title="Blocked" href="/settings/blocked" />
      <LinkPreviewSettings />
    </ScrollScreen>
  );
}
