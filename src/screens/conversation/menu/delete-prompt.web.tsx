import { Fragment } from 'react';
import { Dialog } from '@/components/popups/Dialog';
import { Button } from '@/components/primitives/Button';
import { showPopup } from '@/state/popups';
import { DELETE_SCOPE_LABELS, type DeleteScope, type PromptForDeleteScope } from './delete-scopes';

/** Browsers have no action sheet, and the app's dialog needs no provider. */
export const DeletePromptProvider = Fragment;

const showDeleteDialog: PromptForDeleteScope = ({ title, message, scopes }) =>
  showPopup<DeleteScope>(title, (close) => (
    <Dialog title={title} message={message} onDismiss={() => close(null)}>
      {scopes.map((scope) => (
        <Button
          key={scope}
          label={DELETE_SCOPE_LABELS[scope]}
          variant="danger"
          onPress={() => close(scope)}
        />
      ))}
    </Dialog>
  ));

export function useDeletePrompt(): PromptForDeleteScope {
  return showDeleteDialog;
}
