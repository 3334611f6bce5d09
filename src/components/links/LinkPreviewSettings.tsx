import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import {
  linkPreviewPreferences$,
  updateLinkPreviewPreferences,
} from '@/state/links/link-preview-preferences';
import { SwitchRow } from '../forms/SwitchRow';
import { SectionHeading } from '../layout/SectionHeading';

export function LinkPreviewSettings(): ReactNode {
  const preferences = useValue(linkPreviewPreferences$);
  return (
    <>
      <SectionHeading>Links</SectionHeading>
      <SwitchRow
        title="Link previews"
        subtitle="This device visits the links you send to get their title and picture."
        isOn={preferences.isEnabled}
        onChange={(isEnabled) => updateLinkPreviewPreferences({ isEnabled })}
      />
      {Platform.OS === 'web' && preferences.isEnabled && (
        <SwitchRow
          title="Load previews without asking"
          subtitle="When this browser can't read a site, Fernline's server loads it and sees the address."
          isOn={preferences.isRelayAllowed}
          onChange={(isRelayAllowed) => updateLinkPreviewPreferences({ isRelayAllowed })}
        />
      )}
    </>
  );
}
