import { useNavigation } from 'expo-router';
import { describeError, showToast } from '@/state/toast';

/** Returns a function that shows a failed save as a toast if the user has left the form, where nobody would see it. */
export function useOffscreenFailureToast(title: string): (error: unknown) => void {
  const navigation = useNavigation();
  return (error) => {
    if (!navigation.isFocused()) showToast(`${title} ${describeError(error)}`);
  };
}
