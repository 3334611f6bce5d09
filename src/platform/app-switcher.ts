import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { Unsubscribe } from '@/lib/async/event-channel';

const MAX_BLUR_INTENSITY = 1;

/** Keeps the screen out of the app switcher's snapshot until the result is called. Android also blocks screenshots. */
export function hideFromAppSwitcher(): Unsubscribe {
  if (Platform.OS === 'ios') {
    enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY).catch(console.error);
    return () => void disableAppSwitcherProtectionAsync().catch(console.error);
  }
  preventScreenCaptureAsync().catch(console.error);
  return () => void allowScreenCaptureAsync().catch(console.error);
}
