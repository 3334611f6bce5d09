import type { CancelTimer } from '@protocol/clock';
import { listContentBlobIds, type LinkPreview } from '@protocol/message-content';
import { EventChannel } from '../async/event-channel';
import type { Client } from '../client/client';
import { attachLinkPreview } from './link-preview-edits';
import type { LinkPreviewLoader, LinkPreviewResult } from './link-preview-loader';

/** Keeps the prefixes of a link that is being typed from being fetched. */
export const TYPING_DEBOUNCE_MS = 500;

export type DraftCard = { url: string } & (LinkPreviewResult | { status: 'loading' });

/** Queues the message with the given card and resolves to its id. */
export type SendWithCard = (linkPreview: LinkPreview | undefined) => Promise<string>;

interface PreviewRequest {
  url: string;
  controller: AbortController;
  /** Set until the request starts. */
  cancelDebounce: CancelTimer | null;
  /** Set once the link has been sent. Resolves to null if the message could not be queued. */
  sentMessageId: Promise<string | null> | null;
}

/** The link card of one composer. */
export class LinkPreviewDraft {
  readonly cardChanged = new EventChannel();
  card: DraftCard | null = null;
  private typedUrl: string | null;
  private request: PreviewRequest | null = null;

  constructor(
    private readonly client: Client,
    private readonly loader: LinkPreviewLoader,
    dismissedUrl: string | null = null,
  ) {
    this.typedUrl = dismissedUrl;
  }

  setText(text: string): void {
    const url = this.loader.findPreviewUrl(text);
    if (url === this.typedUrl) return;
    this.typedUrl = url;
    this.dismissCard();
    if (url === null) return;
    const request: PreviewRequest = {
      url,
      controller: new AbortController(),
      cancelDebounce: this.client.clock.setTimer(TYPING_DEBOUNCE_MS, () => this.startRequest(request)),
      sentMessageId: null,
    };
    this.request = request;
  }

  /** The card stays dismissed until the link in the text changes. */
  dismissCard(): void {
    this.request?.cancelDebounce?.();
    this.request?.controller.abort();
    const blobIds = this.listBlobIds();
    this.detachRequest();
    this.client.runInBackground(this.client.blobs.releaseBlobs(blobIds));
  }

  listBlobIds(): string[] {
    return this.card?.status === 'ready' ? listContentBlobIds({ linkPreview: this.card.preview }) : [];
  }

  loadThroughRelay(): void {
    if (this.request && this.card?.status === 'needsRelay') this.startRequest(this.request, true);
  }

  /** Calls `send` at once. A card that is still loading joins the message as an edit. */
  sendMessage(text: string, send: SendWithCard): Promise<string> {
    this.setText(text);
    const { card, request, typedUrl } = this;
    this.typedUrl = null;
    if (typedUrl === null || !request || (card && card.status !== 'loading')) {
      this.detachRequest();
      return send(card?.status === 'ready' ? card.preview : undefined);
    }

    const messageId = send(undefined);
    request.sentMessageId = messageId.catch(() => null);
    this.detachRequest();
    if (request.cancelDebounce) this.startRequest(request);
    return messageId;
  }

  private startRequest(request: PreviewRequest, hasRelayConsent = false): void {
    request.cancelDebounce?.();
    request.cancelDebounce = null;
    if (this.request === request) this.setCard({ url: request.url, status: 'loading' });
    this.client.runInBackground(this.runRequest(request, hasRelayConsent));
  }

  private async runRequest(request: PreviewRequest, hasRelayConsent: boolean): Promise<void> {
    const { url, controller } = request;
    const result = await this.loader.loadPreview(url, controller.signal, hasRelayConsent);
    if (controller.signal.aborted) return;

    if (request.sentMessageId && result.status === 'ready') {
      if (this.request === request) this.detachRequest();
      const messageId = await request.sentMessageId;
      if (messageId) await attachLinkPreview(this.client, messageId, result.preview);
      return;
    }
    // A link that was sent before the offer of the relay appeared gets that offer afterwards.
    if (result.status === 'needsRelay' && this.typedUrl === null) this.request ??= request;
    if (this.request !== request) return;
    // A failure is shown only when the user asked for the preview.
    if (result.status === 'unavailable' && !hasRelayConsent) this.detachRequest();
    else this.setCard({ url, ...result });
  }

  private detachRequest(): void {
    this.request = null;
    this.setCard(null);
  }

  private setCard(card: DraftCard | null): void {
    this.card = card;
    this.cardChanged.emitEvent();
  }
}
