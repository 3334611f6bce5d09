import {
  getPrivacySettingsEndpoint,
  updatePrivacySettingsEndpoint,
  type ContactPolicy,
  type PrivacySettings,
  type ProfileVisibility,
} from '@protocol/privacy';
import Ban from 'lucide-react-native/icons/ban';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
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
  return (
    <>
      <RadioGroup
        label="Profile visibility"
        options={PROFILE_VISIBILITY_OPTIONS}
        value={settings.profileVisibility}
        onChange={(profileVisibility) => saveSettings({ profileVisibility })}
      />
      <SectionNote>
        Covers your photo, posts and stories. Your name, your handle and what you post to a group stay
        visible.
      </SectionNote>
      <RadioGroup
        label="Who can message me"
        options={CONTACT_POLICY_OPTIONS}
        value={settings.messagePolicy}
        onChange={(messagePolicy) => saveSettings({ messagePolicy })}
      />
      <SectionNote>
        A contact is someone you follow, have written to, or found in your address book.
      </SectionNote>
      <RadioGroup
        label="Who can call me"
        options={CONTACT_POLICY_OPTIONS}
        value={settings.callPolicy}
        onChange={(callPolicy) => saveSettings({ callPolicy })}
      />
      <SectionNote>Unless all three are set to Everyone, new followers need your approval.</SectionNote>
      <SectionHeading>About you</SectionHeading>
      <SwitchRow
        title="Show last seen"
        subtitle="People who can message you see when you were last online."
        isOn={settings.isLastSeenVisible}
        onChange={(isLastSeenVisible) => saveSettings({ isLastSeenVisible })}
      />
      <SwitchRow
        title="Find me by email"
        subtitle="People with your sign-in email in their address book can find you."
        isOn={settings.isDiscoverableByEmail}
        onChange={(isDiscoverableByEmail) => saveSettings({ isDiscoverableByEmail })}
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
