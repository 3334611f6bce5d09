import { showPopup } from '@/state/popups';
import { Dialog } from './Dialog';

interface ConfirmOptions {
  title: string;
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export async function confirmAction({
  title,
  message,
  confirmLabel,
  isDestructive = false,
}: ConfirmOptions): Promise<boolean> {
  const result = await showPopup<true>(title, (close) => (
    <Dialog
      title={title}
      message={message}
      confirmButton={{
        label: confirmLabel,
        variant: isDestructive ? 'danger' : 'primary',
        onPress: () => close(true),
      }}
      onDismiss={() => close(null)}
    />
  ));
  return result === true;
}
