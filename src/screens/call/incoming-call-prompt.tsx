import { Dialog } from '@/components/popups/Dialog';
import { dismissAllPopups, hasOpenPopups, openPopups$, showPopup } from '@/state/popups';

const TITLE = 'Incoming call';

/**
 * An open pop-up covers the call screen and may hold typed text, so this asks before closing it.
 * Returns the function that withdraws the question.
 */
export function showIncomingCallPrompt(): (() => void) | undefined {
  if (!hasOpenPopups()) return undefined;
  void showPopup(TITLE, (close) => (
    <Dialog
      title={TITLE}
      message="Showing it closes what you have open."
      dismissLabel="Not now"
      confirmButton={{ label: 'Show call', onPress: dismissAllPopups }}
      onDismiss={() => close(null)}
    />
  ));
  return openPopups$.peek().at(-1)?.dismiss;
}
