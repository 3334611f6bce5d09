import {
  getPrivacySettingsEndpoint,
  updatePrivacySettingsEndpoint,
  type ContactPolicy,
  type PrivacySettings,
} from '@protocol/privacy';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { RadioGroup, type RadioOption } from '@/components/forms/RadioGroup';
import { ListRow } from '@/components/layout/ListRow';
import { QueryView } from '@/components/layout/QueryView';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { SectionHeading, SectionNote } from '@/components/layout/SectionHeading';
import { getEndpointQueryKey, useEndpointQuery } from '@/state/queries/endpoint-queries';
import { queryClient } from '@/state/queries/query-client';
import { runWriteOrToast } from '@/state/queries/writes';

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

export function PrivacyScreen(): ReactNode {
  const settingsQuery = useEndpointQuery(getPrivacySettingsEndpoint, {});
  return (
    <ScrollScreen title="Privacy" backHref="/me">
      <QueryView query={settingsQuery}>
        {(settings) => (
          <>
            <RadioGroup
              label="Who can message me"
              options={CONTACT_POLICY_OPTIONS}
              value={settings.messagePolicy}
              onChange={(messagePolicy) => saveSettings({ messagePolicy })}
            />
            <SectionNote>A contact is someone you have written to.</SectionNote>
            <SectionHeading>People</SectionHeading>
            <ListRow icon={Ban} title="Blocked" onPress={() => router.push('/settings/blocked')} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
