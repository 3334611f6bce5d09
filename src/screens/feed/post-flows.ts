import {
  deleteCommentEndpoint,
  deletePostEndpoint,
  setPostReactionEndpoint,
  type PostComment,
  type PostKind,
  type Publication,
} from '@protocol/feed';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { confirmAction } from '@/components/popups/confirm-action';
import type { MenuAction } from '@/components/popups/show-menu';
import { showReportDialog } from '@/components/reports/show-report-dialog';
import { applyOwnReaction } from '@/lib/feed/post-reactions';
import { updateCachedPost } from '@/state/feed/post-cache';
import { releaseMedia } from '@/state/feed/post-drafts';
import { runWriteOrToast } from '@/state/queries/writes';
import { getClient } from '@/state/session/session-state';

const DELETION_WARNINGS = {
  post: 'It will be removed for everyone, with its comments and reactions.',
  story: 'It will be removed for everyone.',
  comment: 'It will be removed for everyone.',
};
type ContentKind = keyof typeof DELETION_WARNINGS;

export function reactToPost(postId: string, emoji: string | null): Promise<boolean> {
  return runWriteOrToast(async ({ rest }) => {
    await rest.callEndpoint(setPostReactionEndpoint, { postId, emoji });
    updateCachedPost(postId, (post) => ({ ...post, reactions: applyOwnReaction(post.reactions, emoji) }));
  });
}

async function confirmAndDelete(kind: ContentKind, deleteContent: () => Promise<unknown>): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete this ${kind}?`,
    message: DELETION_WARNINGS[kind],
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (isConfirmed) await runWriteOrToast(deleteContent);
}

function listContentActions(
  kind: ContentKind,
  content: Publication | PostComment,
  deleteContent: () => Promise<unknown>,
): MenuAction[] {
  const actions: MenuAction[] = [];
  if (content.author.id !== getClient().userId) {
    const target = { kind: kind === 'comment' ? 'comment' : 'post', id: content.id } as const;
    actions.push({ label: 'Report', icon: Flag, onSelect: () => showReportDialog(target) });
  }
  if (content.canDelete) {
    actions.push({
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onSelect: () => confirmAndDelete(kind, deleteContent),
    });
  }
  return actions;
}

export function listPostActions(kind: PostKind, post: Publication): MenuAction[] {
  return listContentActions(kind, post, async () => {
    await getClient().rest.callEndpoint(deletePostEndpoint, { postId: post.id });
    updateCachedPost(post.id, () => null);
    releaseMedia(post.media);
  });
}

export function listCommentActions(comment: PostComment): MenuAction[] {
  return listContentActions('comment', comment, () =>
    getClient().rest.callEndpoint(deleteCommentEndpoint, { commentId: comment.id }),
  );
}
