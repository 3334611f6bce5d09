import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { confirmAction } from '../popups/confirm-action';

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message: "What you entered here hasn't been saved.",
    confirmLabel: 'Discard',
    isDestructive: true,
  });
}

/** Asks before Back, or a back gesture, closes a screen with unsaved changes. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
