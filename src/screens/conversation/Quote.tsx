import type { ReactNode } from 'react';
import { QuoteFrame, type QuoteSurface } from '@/components/messages/QuoteFrame';
import { describeReplyTarget, getLeadAttachment, PLACEHOLDER_TEXTS } from '@/lib/messages/describe-message';
import type { QuoteResolution } from '@/lib/messages/quotes';
import type { Message } from '@/lib/storage/stored-message';
import { useIsUserBlocked } from '@/state/account';
import { useConversationState } from '@/state/conversation/conversation-state';
import { useSenderName } from '@/state/conversation/use-sender-name';

const UNAVAILABLE_TEXTS = {
  deleted: 'Original message was deleted',
  beforeJoin: 'Message sent before you joined',
  notOnDevice: 'Original message is not on this device',
};

interface QuoteOptions {
  attachmentIndex: number | undefined;
  /** `page` is the composer's bar. */
  surface: QuoteSurface;
}

function AvailableQuote({
  message,
  attachmentIndex,
  surface,
}: { message: Message } & QuoteOptions): ReactNode {
  const { isGroup } = useConversationState();
  const isInComposer = surface === 'page';
  const name = useSenderName(message.senderId, isInComposer ? 'yourself' : 'You');
  const isSenderBlocked = useIsUserBlocked(message.senderId);
  if (isGroup && isSenderBlocked) return <QuoteFrame snippet={PLACEHOLDER_TEXTS.blocked} surface={surface} />;
  return (
    <QuoteFrame
      title={isInComposer ? `Replying to ${name}` : name}
      snippet={describeReplyTarget(message, attachmentIndex)}
      attachment={getLeadAttachment(message, attachmentIndex)}
      surface={surface}
    />
  );
}

/** `quote` is undefined while it loads; the frame already has its final height then. */
export function Quote({
  quote,
  ...options
}: { quote: QuoteResolution | undefined } & QuoteOptions): ReactNode {
  if (quote?.status === 'available') return <AvailableQuote message={quote.message} {...options} />;
  return <QuoteFrame snippet={quote ? UNAVAILABLE_TEXTS[quote.status] : ''} surface={options.surface} />;
}
