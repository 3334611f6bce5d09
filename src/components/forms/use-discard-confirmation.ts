import { useValue } from '@legendapp/state/react';
import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useId } from 'react';
import { confirmAppUnloadWhile } from '@/platform/app-unload';
import { preventHistoryNavigation } from '@/platform/history-navigation';
import { hasOpenPopups } from '@/state/popups';
import { confirmAction } from '../popups/confirm-action';

/** The screens whose changes are unsaved, and not yet given up by the user. */
const unsavedScreenIds = new Set<string>();

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message: "What you entered here hasn't been saved.",
    confirmLabel: 'Discard',
    isDestructive: true,
  });
}

/** Asks before a navigation of several steps, whose later steps would run even if a screen refused the first. */
export async function navigateUnlessUnsaved(navigate: () => void): Promise<void> {
  if (unsavedScreenIds.size > 0 && !(await confirmDiscard())) return;
  unsavedScreenIds.clear();
  navigate();
}

export function useUnloadConfirmation(hasUnsavedChanges: boolean): void {
  useEffect(() => confirmAppUnloadWhile(() => hasUnsavedChanges), [hasUnsavedChanges]);
}

/** The router applies a browser's Back without asking the screen, so this repeats it as an action that does ask. */
function useBrowserBackRedirect(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isCovered = useValue(hasOpenPopups);
  useEffect(() => {
    if (!hasUnsavedChanges || !isFocused || isCovered) return undefined;
    return preventHistoryNavigation((isPrevented) => isPrevented && navigation.goBack());
  }, [hasUnsavedChanges, isFocused, isCovered, navigation]);
}

/** Asks before Back, a back gesture or a reload closes a screen with unsaved changes. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const screenId = useId();
  useUnloadConfirmation(hasUnsavedChanges);
  useBrowserBackRedirect(hasUnsavedChanges);
  useEffect(() => {
    if (hasUnsavedChanges) unsavedScreenIds.add(screenId);
    return () => void unsavedScreenIds.delete(screenId);
  }, [hasUnsavedChanges, screenId]);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!unsavedScreenIds.has(screenId) || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
