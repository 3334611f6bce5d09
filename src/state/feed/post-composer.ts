import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { ApiError, ERRORS } from '@protocol/errors';
import { FEED_ERRORS, postInputSchema, type PostKind } from '@protocol/feed';
import type { Attachment } from '@protocol/message-content';
import { isVisualMedia } from '@/lib/attachments/attachment-kind';
import { publishPost } from '@/lib/feed/publish-post';
import type { PickedFile } from '@/lib/media/picked-file';
import { createAttachment } from '../attachments/create-attachment';
import { runWrite } from '../queries/writes';
import { showErrorToast } from '../toast';
import { getPostDraft, releaseMedia, resetPostDraft, updatePostDraft } from './post-drafts';

type DraftOperation = 'preparing' | 'publishing';

/** Kept outside the screen, because an operation continues after the user leaves it. */
const draftOperations$ = observable<Record<PostKind, DraftOperation | null>>({ post: null, story: null });

export function useDraftOperation(kind: PostKind): DraftOperation | null {
  return useValue(draftOperations$[kind]);
}

async function runDraftOperation(
  kind: PostKind,
  operation: DraftOperation,
  body: () => Promise<void>,
): Promise<void> {
  draftOperations$[kind].set(operation);
  try {
    await body();
  } finally {
    draftOperations$[kind].set(null);
  }
}

async function createPostMedia(file: PickedFile): Promise<Attachment> {
  const attachment = await createAttachment(file);
  if (!isVisualMedia(attachment)) {
    releaseMedia([attachment]);
    throw new ApiError(FEED_ERRORS.unsupportedPostMedia);
  }
  // The composer shows no file name, so none is published.
  const extension = /\.\w+$/.exec(attachment.fileName)?.[0] ?? '';
  return { ...attachment, fileName: attachment.kind + extension };
}

/** A file that fails is reported and skipped. */
export function addDraftMedia(kind: PostKind, files: PickedFile[]): Promise<void> {
  return runDraftOperation(kind, 'preparing', async () => {
    for (const file of files) {
      await createPostMedia(file).then(
        (attachment) => updatePostDraft(kind, { media: [...getPostDraft(kind).media, attachment] }),
        showErrorToast,
      );
    }
  });
}

export function removeDraftMedia(kind: PostKind, attachment: Attachment): void {
  const media = getPostDraft(kind).media.filter(({ blob }) => blob.blobId !== attachment.blob.blobId);
  updatePostDraft(kind, { media });
  releaseMedia([attachment]);
}

export function discardPostDraft(kind: PostKind): void {
  const { media } = getPostDraft(kind);
  resetPostDraft(kind);
  releaseMedia(media);
}

/** Rejects with the reason, and keeps the draft, unless it was published. */
export function publishPostDraft(kind: PostKind): Promise<void> {
  return runDraftOperation(kind, 'publishing', async () => {
    const { data: input, error } = postInputSchema.safeParse(getPostDraft(kind));
    if (error)
      throw new ApiError({ ...ERRORS.invalidInput, message: error.issues[0]?.message ?? error.message });
    await runWrite((client) => publishPost(client, input));
    resetPostDraft(kind);
  });
}
