import { observable } from '@legendapp/state';
import type { Client } from '@/lib/client/client';
import type { LinkPreviewPreferences } from '@/lib/links/link-preview-loader';
import { getClient } from '../session/session-state';

const STORAGE_KEY = 'linkPreviewPreferences';
const DEFAULT_PREFERENCES: LinkPreviewPreferences = { isEnabled: true, isRelayAllowed: false };

/** Per device, since it is the device that contacts the site. */
export const linkPreviewPreferences$ = observable({ ...DEFAULT_PREFERENCES });

export function loadLinkPreviewPreferences({ keyValues }: Client): void {
  linkPreviewPreferences$.set(
    keyValues.getValue<LinkPreviewPreferences>(STORAGE_KEY) ?? { ...DEFAULT_PREFERENCES },
  );
}

export function updateLinkPreviewPreferences(changes: Partial<LinkPreviewPreferences>): void {
  const preferences = { ...linkPreviewPreferences$.peek(), ...changes };
  getClient().keyValues.setValue(STORAGE_KEY, preferences);
  linkPreviewPreferences$.set(preferences);
}
