import type { MessageContent } from '@protocol/message-content';
import type { ReactNode } from 'react';
import { Text } from '../primitives/Text';

export function ForwardSummary({ contents }: { contents: MessageContent[] }): ReactNode {
  return (
    <Text variant="smallStrong">{contents.length === 1 ? '1 message' : `${contents.length} messages`}</Text>
  );
}
