import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LinkedText } from '@/components/links/LinkedText';
import { Text, type TextProps } from '@/components/primitives/Text';
import { SIZES } from '@/constants/layout';
import { findLinks } from '@/lib/links/find-links';

const MAX_LARGE_TEXT_LENGTH = 160;
const CENTERED_CONTENT_STYLE = { flexGrow: 1, justifyContent: 'center' } as const;

function WhiteText({
  text,
  variant,
  style,
}: { text: string } & Pick<TextProps, 'variant' | 'style'>): ReactNode {
  return (
    <Text variant={variant} color="white" isCentered style={style}>
      <LinkedText text={text} variant={variant} linkColor="white" />
    </Text>
  );
}

/** The body of a story without media. `tapZones` lie inside the scroll view, so that long text still scrolls. */
export function StoryText({ text, tapZones }: { text: string; tapZones: ReactNode }): ReactNode {
  const hasLinks = findLinks(text).length > 0;
  return (
    <ScrollView contentContainerStyle={CENTERED_CONTENT_STYLE}>
      {tapZones}
      <View style={[styles.body, !hasLinks && styles.transparentToTaps]}>
        <WhiteText text={text} variant={text.length <= MAX_LARGE_TEXT_LENGTH ? 'wordmark' : 'body'} />
      </View>
    </ScrollView>
  );
}

export function StoryCaption({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.captionFrame}>
      <ScrollView tabIndex={0}>
        <WhiteText text={text} style={styles.caption} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { margin: 32, marginBottom: 96 },
  transparentToTaps: { pointerEvents: 'none' },
  captionFrame: { maxHeight: '25%' },
  caption: { padding: SIZES.gutter },
});
