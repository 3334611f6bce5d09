import type { ReactNode } from 'react';
import { LinkedText } from '@/components/links/LinkedText';
import { getDirectionStyle } from '@/components/messages/direction-style';
import { Text, type TextProps } from '@/components/primitives/Text';

/** The body of a post or comment. */
export function PostText({ text, style }: { text: string } & Pick<TextProps, 'style'>): ReactNode {
  return (
    <Text selectable style={[getDirectionStyle(text), style]}>
      <LinkedText text={text} />
    </Text>
  );
}
