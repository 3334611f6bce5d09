import { ActionSheetProvider, useActionSheet } from '@expo/react-native-action-sheet';
import { UnistylesRuntime } from 'react-native-unistyles';
import { DELETE_SCOPE_LABELS, type PromptForDeleteScope } from './delete-scopes';

export const DeletePromptProvider = ActionSheetProvider;

export function useDeletePrompt(): PromptForDeleteScope {
  const { showActionSheetWithOptions } = useActionSheet();
  return ({ title, message, scopes }) => {
    const { colors } = UnistylesRuntime.getTheme();
    return new Promise((resolve) =>
      showActionSheetWithOptions(
        {
          title,
          message,
          options: [...scopes.map((scope) => DELETE_SCOPE_LABELS[scope]), 'Cancel'],
          destructiveButtonIndex: [...scopes.keys()],
          cancelButtonIndex: scopes.length,
          userInterfaceStyle: UnistylesRuntime.themeName,
          // iOS shows the system's sheet. The remaining options style the library's own on Android.
          containerStyle: { backgroundColor: colors.popup, paddingBottom: UnistylesRuntime.insets.bottom },
          titleTextStyle: { color: colors.text },
          messageTextStyle: { color: colors.secondaryText },
          textStyle: { color: colors.text },
          destructiveColor: colors.danger,
        },
        (index = scopes.length) => resolve(scopes[index] ?? null),
      ),
    );
  };
}
