import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { showPopup } from '@/state/popups';
import { Text } from '../primitives/Text';
import { Dialog } from './Dialog';

const TITLES = {
  camera: 'Camera access is off',
  microphone: 'Microphone access is off',
  photos: 'Photo access is off',
  contacts: 'Contacts access is off',
  notifications: 'Notifications are off',
};

/** `consequence` is a sentence that says what the user cannot do without the permission. */
export async function showPermissionRefusal(
  permission: keyof typeof TITLES,
  consequence: string,
): Promise<void> {
  const title = TITLES[permission];
  // A page cannot link to its browser's settings.
  const isBrowser = Platform.OS === 'web';
  const shouldOpenSettings = await showPopup<true>(title, (close) => (
    <Dialog
      title={title}
      message={consequence}
      dismissLabel={isBrowser ? 'Close' : 'Not now'}
      confirmButton={isBrowser ? undefined : { label: 'Open settings', onPress: () => close(true) }}
      onDismiss={() => close(null)}
    >
      {isBrowser && (
        <Text color="secondaryText">
          To allow it, open the site settings from the icon beside the address bar, then try again.
        </Text>
      )}
    </Dialog>
  ));
  if (shouldOpenSettings) await openSettings();
}
