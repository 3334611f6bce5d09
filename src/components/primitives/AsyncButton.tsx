import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';

interface AsyncButtonProps extends Omit<ButtonProps, 'isBusy'> {
  onPress(): Promise<unknown>;
}

/** Busy, and therefore disabled, until `onPress` settles. */
export function AsyncButton({ onPress, ...props }: AsyncButtonProps): ReactNode {
  const [isBusy, setIsBusy] = useState(false);
  function runAction(): void {
    setIsBusy(true);
    void onPress().finally(() => setIsBusy(false));
  }
  return <Button {...props} isBusy={isBusy} onPress={runAction} />;
}
