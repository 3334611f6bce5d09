import { observablePrimitive } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import type { Audience, PostInput, PostKind } from '@protocol/feed';
import { listContentBlobIds, type Attachment } from '@protocol/message-content';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { generateId } from '@/lib/e2ee/sodium';
import { getClient } from '../session/session-state';
import { combineCleanups } from '../session/store-binding';

const STORAGE_KEY = 'postDrafts';

/** One draft of each kind. Its `postId` lasts until it is published or discarded. */
type PostDrafts = Record<PostKind, PostInput>;

const postDrafts$ = observablePrimitive<PostDrafts>();

function createEmptyDraft(kind: PostKind, audience: Audience = { type: 'public' }): PostInput {
  return { postId: generateId(), kind, audience, text: '', media: [] };
}

function createEmptyDrafts(): PostDrafts {
  return { post: createEmptyDraft('post'), story: createEmptyDraft('story') };
}

export function bindPostDrafts({ keyValues, blobs }: Client): Unsubscribe {
  postDrafts$.set(keyValues.getValue<PostDrafts>(STORAGE_KEY) ?? createEmptyDrafts());
  return combineCleanups(
    postDrafts$.onChange(({ value }) => keyValues.setValue(STORAGE_KEY, value)),
    blobs.addHolder(() =>
      listContentBlobIds({ attachments: Object.values(postDrafts$.peek()).flatMap(({ media }) => media) }),
    ),
    () => postDrafts$.set(createEmptyDrafts()),
  );
}

export function getPostDraft(kind: PostKind): PostInput {
  return postDrafts$.peek()[kind];
}

export function usePostDraft(kind: PostKind): PostInput {
  return useValue(() => postDrafts$.get()[kind]);
}

export function updatePostDraft(kind: PostKind, changes: Partial<PostInput>): void {
  postDrafts$.set({ ...postDrafts$.peek(), [kind]: { ...getPostDraft(kind), ...changes } });
}

/** The audience carries over to the next draft. */
export function resetPostDraft(kind: PostKind): void {
  updatePostDraft(kind, createEmptyDraft(kind, getPostDraft(kind).audience));
}

export function releaseMedia(attachments: Attachment[]): void {
  const client = getClient();
  client.runInBackground(client.blobs.releaseBlobs(listContentBlobIds({ attachments })));
}
