import { ENTRY_ERRORS } from '@protocol/entries';
import { loadForwardItems, type ForwardSource } from '@/lib/forwarding/forward-messages';
import { openPopups$, showPopup } from '@/state/popups';
import { getClient } from '@/state/session/session-state';
import { showToast } from '@/state/toast';
import { ForwardPicker } from './ForwardPicker';

const PICKER_LABEL = 'Forward to';

/** Resolves to whether anything was forwarded. */
export async function openForwardPicker(sources: ForwardSource[]): Promise<boolean> {
  const items = await loadForwardItems(getClient(), sources);
  if (items.length === 0) {
    showToast(ENTRY_ERRORS.targetNotFound.message);
    return false;
  }
  // A double click calls this again while the items load.
  if (openPopups$.peek().some(({ label }) => label === PICKER_LABEL)) return false;
  const wasForwarded = await showPopup<true>(PICKER_LABEL, (close) => (
    <ForwardPicker sources={sources} initialItems={items} close={close} />
  ));
  return wasForwarded === true;
}
