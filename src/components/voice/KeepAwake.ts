import { useKeepAwake } from 'expo-keep-awake';

/** Prevents the automatic screen lock, which would pause recording and playback. */
export function KeepAwake(): null {
  // A browser may have refused the lock, and then refuses its release too.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
