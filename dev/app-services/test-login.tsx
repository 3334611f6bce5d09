import { useState, type ReactNode } from 'react';
import { TextField } from '@/components/forms/TextField';
import { Dialog } from '@/components/popups/Dialog';
import type { SignInService } from '@/lib/auth/sign-in';
import { showPopup, type ClosePopup } from '@/state/popups';

const TITLE = 'Development sign-in';

function TestLoginDialog({ onClose }: { onClose: ClosePopup<string> }): ReactNode {
  const [login, setLogin] = useState('');
  const isEmpty = login.trim() === '';
  return (
    <Dialog
      title={TITLE}
      confirmButton={{ label: 'Continue', disabled: isEmpty, onPress: () => onClose(login) }}
      onDismiss={() => onClose(null)}
    >
      <TextField
        label="Test login"
        hint="Any name is an account. Use the same name again to add a device."
        value={login}
        onChangeText={setLogin}
        onSubmitEditing={() => !isEmpty && onClose(login)}
        autoCapitalize="none"
        autoFocus
      />
    </Dialog>
  );
}

export const testLoginSignIn: SignInService = {
  prepareSignIn: async () => async () => {
    const login = await showPopup<string>(TITLE, (close) => <TestLoginDialog onClose={close} />);
    return login === null ? null : { identityToken: login };
  },
};
