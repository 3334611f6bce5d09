import { groupBy } from '@protocol/collections';
import { ApiError } from '@protocol/errors';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { addForwardSettledListener, type ForwardResult } from '@/lib/forwarding/forward-messages';
import { formatTargetNames, getTargetKey } from '@/lib/forwarding/forward-targets';
import { chats$ } from '../chats';
import { isOnline$ } from '../connection';
import { combineCleanups } from '../session/store-binding';
import { describeError, showToast, toast$ } from '../toast';

/** By target key: what the toast with `resultToastId` reports. Results that arrive while it shows are merged into it. */
const shownResults = new Map<string, ForwardResult>();
let resultToastId: number | undefined;

/** One line for each distinct outcome, naming its targets. */
function describeResults(results: Iterable<ForwardResult>): string {
  const resultsByReason = groupBy(results, ({ error }) => (error ? describeError(error) : null));
  const lines = [...resultsByReason].map(([reason, group]) => {
    const names = formatTargetNames(group.map(({ target }) => target));
    return reason === null ? `Forwarded to ${names}` : `Couldn't forward to ${names}: ${reason}`;
  });
  return lines.join('\n');
}

function showResult(result: ForwardResult): void {
  if (toast$.peek()?.id !== resultToastId) shownResults.clear();
  const targetKey = getTargetKey(result.target);
  const shownResult = shownResults.get(targetKey);
  // Of several messages to one target, only the first result and the first failure change the text.
  if (shownResult && (shownResult.error || !result.error)) return;
  shownResults.set(targetKey, result);
  showToast(describeResults(shownResults.values()));
  resultToastId = toast$.peek()?.id;
}

/** Reports the results of `forwardMessages`. The server's answer for each queued target follows by itself. */
export function showQueueingResults(results: ForwardResult[]): void {
  showToast(isOnline$.peek() ? 'Forwarding…' : "You're offline. This will be forwarded when you reconnect.");
  for (const result of results) if (result.error) showResult(result);
}

export function bindForwardResults(client: Client): Unsubscribe {
  return combineCleanups(
    addForwardSettledListener(client, ({ conversationId, failure }) => {
      const conversation = chats$.peek()[conversationId]?.conversation;
      if (conversation)
        showResult({ target: { kind: 'chat', conversation }, error: failure && new ApiError(failure) });
    }),
    () => shownResults.clear(),
  );
}
