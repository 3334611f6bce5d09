import { ENTRY_ERRORS } from '@protocol/entries';
import { loadForwardItems, type ForwardSource } from '@/lib/forwarding/forward-messages';
import { showPopup } from '@/state/popups';
import { getClient } from '@/state/session/session-state';
import { showToast } from '@/state/toast';
import { ForwardPicker } from './ForwardPicker';

/** Resolves to whether anything was forwarded. */
export async function openForwardPicker(sources: ForwardSource[]): Promise<boolean> {
  const items = await loadForwardItems(getClient(), sources);
  if (items.length === 0) {
    showToast(ENTRY_ERRORS.targetNotFound.message);
    return false;
  }
  const wasForwarded = await showPopup<true>('Forward to', (close) => (
    <ForwardPicker sources={sources} contents={items.map(({ content }) => content)} close={close} />
  ));
  return wasForwarded === true;
}
