import { ENTRY_ERRORS } from '@protocol/entries';
import { ApiError } from '@protocol/errors';
import {
  forwardMessages,
  loadForwardItems,
  type ForwardItem,
  type ForwardSource,
} from '@/lib/forwarding/forward-messages';
import { formatTargetNames, isPublicGroup, type ForwardTarget } from '@/lib/forwarding/forward-targets';
import { playLightHaptic } from '@/platform/haptics';
import { chats$ } from '@/state/chats';
import { showQueueingResults } from '@/state/forwarding/forward-results';
import { getClient } from '@/state/session/session-state';
import { confirmAction } from '../popups/confirm-action';

/** Asks before anything from a chat that is not public goes into a public group. */
export async function confirmAudience(items: ForwardItem[], targets: ForwardTarget[]): Promise<boolean> {
  const publicTargets = targets.filter(
    (target) => target.kind === 'chat' && isPublicGroup(target.conversation),
  );
  const isSourcePublic = items.every(({ sourceConversationId }) =>
    isPublicGroup(chats$.peek()[sourceConversationId]?.conversation),
  );
  if (publicTargets.length === 0 || isSourcePublic) return true;
  return confirmAction({
    title: publicTargets.length === 1 ? 'Forward to a public group?' : 'Forward to public groups?',
    message: `This comes from a private chat. Anyone can join ${formatTargetNames(publicTargets)} and may be able to read it.`,
    confirmLabel: 'Forward',
  });
}

/** The current content of `sources`, or null if it is still `shownItems`. Rejects when every source is deleted. */
export async function loadChangedItems(
  sources: ForwardSource[],
  shownItems: ForwardItem[],
): Promise<ForwardItem[] | null> {
  const items = await loadForwardItems(getClient(), sources);
  if (items.length === 0) throw new ApiError(ENTRY_ERRORS.targetNotFound);
  return JSON.stringify(items) === JSON.stringify(shownItems) ? null : items;
}

/** Rejects when nothing could be queued for any target. */
export async function submitForward(
  items: ForwardItem[],
  targets: ForwardTarget[],
  comment: string,
): Promise<void> {
  const results = await forwardMessages(getClient(), items, targets, comment);
  if (results.every(({ error }) => error)) throw results[0]?.error;
  playLightHaptic();
  showQueueingResults(results);
}
