import type { MessageContent } from '@protocol/message-content';
import type { ReactNode } from 'react';
import { isVisualMedia } from '@/lib/attachments/attachment-kind';
import { describeContent, toSnippet } from '@/lib/messages/describe-message';
import { QuoteFrame } from '../messages/QuoteFrame';

/** Names the attachments as well as the caption, since both are forwarded. */
function describeForwardedContent({ text, attachments }: MessageContent): string {
  return [describeContent({ text: '', attachments }), toSnippet(text)].filter(Boolean).join(': ');
}

export function ForwardSummary({ contents }: { contents: MessageContent[] }): ReactNode {
  return (
    <QuoteFrame
      title={contents.length === 1 ? '1 message' : `${contents.length} messages`}
      snippet={toSnippet(contents.map(describeForwardedContent).join(', '))}
      attachment={contents.flatMap(({ attachments = [] }) => attachments).find(isVisualMedia)}
    />
  );
}
