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
async function confirmAudience(items: ForwardItem[], targets: ForwardTarget[]): Promise<boolean> {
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

/** Resolves to false when the user declines. Rejects when nothing could be queued for any target. */
export async function submitForward(
  sources: ForwardSource[],
  targets: ForwardTarget[],
  comment: string,
): Promise<boolean> {
  const client = getClient();
  // Loaded again, since a message may have been edited or deleted while the picker was open.
  const items = await loadForwardItems(client, sources);
  if (items.length === 0) throw new ApiError(ENTRY_ERRORS.targetNotFound);
  if (!(await confirmAudience(items, targets))) return false;

  const results = await forwardMessages(client, items, targets, comment);
  if (results.every(({ error }) => error)) throw results[0]?.error;
  playLightHaptic();
  showQueueingResults(results);
  return true;
}
