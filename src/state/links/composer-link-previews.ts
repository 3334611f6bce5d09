import { useValue } from '@legendapp/state/react';
import { useEffect, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { LinkPreviewDraft, type DraftCard, type SendWithCard } from '@/lib/links/link-preview-draft';
import { editMessageText } from '@/lib/links/link-preview-edits';
import { LinkPreviewLoader } from '@/lib/links/link-preview-loader';
import type { Message } from '@/lib/storage/stored-message';
import { createPreviewImage } from '../attachments/create-attachment';
import { getDraft, updateDraft } from '../conversation/drafts';
import { getClient } from '../session/session-state';
import { combineCleanups } from '../session/store-binding';
import { listAppUrls } from './app-urls';
import { linkPreviewPreferences$ } from './link-preview-preferences';

/** By conversation id, so that a card and its dismissal outlast the composer. */
const drafts = new Map<string, LinkPreviewDraft>();

function createLoader(): LinkPreviewLoader {
  return new LinkPreviewLoader(getClient(), {
    isBrowser: Platform.OS === 'web',
    appUrls: listAppUrls(),
    getPreferences: () => linkPreviewPreferences$.peek(),
    createImage: createPreviewImage,
  });
}

function createLinkPreviewDraft(conversationId: string): LinkPreviewDraft {
  const draft = new LinkPreviewDraft(getClient(), createLoader(), getDraft(conversationId).dismissedLinkUrl);
  draft.cardChanged.addListener(() => {
    if (draft.card) updateDraft(conversationId, { dismissedLinkUrl: undefined });
  });
  return draft;
}

export function getLinkPreviewDraft(conversationId: string): LinkPreviewDraft {
  const draft = drafts.get(conversationId) ?? createLinkPreviewDraft(conversationId);
  drafts.set(conversationId, draft);
  return draft;
}

export function dismissDraftCard(conversationId: string): void {
  const draft = getLinkPreviewDraft(conversationId);
  updateDraft(conversationId, { dismissedLinkUrl: draft.card?.url });
  draft.dismissCard();
}

export function bindLinkPreviewDrafts(client: Client): Unsubscribe {
  return combineCleanups(
    client.blobs.addHolder(() => [...drafts.values()].flatMap((draft) => draft.listBlobIds())),
    () => drafts.forEach((draft) => draft.dismissCard()),
    () => drafts.clear(),
  );
}

/** The card for the first link in a composer's `text`. */
export function useDraftCard(conversationId: string, text: string): DraftCard | null {
  const draft = getLinkPreviewDraft(conversationId);
  const isEnabled = useValue(linkPreviewPreferences$.isEnabled);
  useEffect(() => draft.setText(text), [draft, text, isEnabled]);
  return useSyncExternalStore(
    (onChange) => draft.cardChanged.addListener(onChange),
    () => draft.card,
  );
}

export function sendWithLinkPreview(
  conversationId: string,
  text: string,
  send: SendWithCard,
): Promise<string> {
  return getLinkPreviewDraft(conversationId).sendMessage(text, send);
}

export function editWithLinkPreview(message: Message, text: string): Promise<void> {
  return editMessageText(getClient(), createLoader(), message, text);
}
