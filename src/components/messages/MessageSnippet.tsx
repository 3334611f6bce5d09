import type { ReactNode } from 'react';
import { describeMessage } from '@/lib/messages/describe-message';
import type { Message } from '@/lib/storage/stored-message';
import { Text, type TextProps } from '../primitives/Text';

const SHRINK_STYLE = { flexShrink: 1 };

/** One line that stands for a message. */
export function MessageSnippet({
  message,
  ...textProps
}: { message: Message } & Pick<TextProps, 'variant' | 'color'>): ReactNode {
  return (
    <Text {...textProps} numberOfLines={1} style={SHRINK_STYLE}>
      {describeMessage(message)}
    </Text>
  );
}
