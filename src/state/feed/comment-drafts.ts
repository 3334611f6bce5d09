import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { addCommentEndpoint, type CommentInput } from '@protocol/feed';
import { generateId } from '@/lib/e2ee/sodium';
import { runWrite } from '../queries/writes';

/** By post id. Kept while the app runs, so that leaving a post does not lose what was typed. */
const commentDrafts$ = observable<Record<string, CommentInput | undefined>>({});

export function clearCommentDrafts(): void {
  commentDrafts$.set({});
}

export function useCommentDraftText(postId: string): string {
  return useValue(() => commentDrafts$.get()[postId]?.text ?? '');
}

/** Each text gets its own id: resending it adds one comment, and an edit is never taken for a repeat. */
export function setCommentDraftText(postId: string, text: string): void {
  commentDrafts$.assign({ [postId]: { postId, commentId: generateId(), text } });
}

export async function sendCommentDraft(postId: string): Promise<void> {
  const draft = commentDrafts$.peek()[postId];
  if (!draft) return;
  await runWrite(({ rest }) => rest.callEndpoint(addCommentEndpoint, draft));
  // The user may have typed on while it was being sent.
  const currentText = commentDrafts$.peek()[postId]?.text ?? '';
  if (currentText.startsWith(draft.text))
    setCommentDraftText(postId, currentText.slice(draft.text.length).trimStart());
}
