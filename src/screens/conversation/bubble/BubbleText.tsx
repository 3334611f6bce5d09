import { useValue } from '@legendapp/state/react';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LinkedText } from '@/components/links/LinkedText';
import { getDirectionStyle } from '@/components/messages/direction-style';
import { createMenuTriggerProps } from '@/components/popups/menu-trigger';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { SIZES } from '@/constants/layout';
import { describeMessage } from '@/lib/messages/describe-message';
import { getMessageContent } from '@/lib/storage/stored-message';
import { collapseText } from '@/lib/text/collapse-text';
import { isLargeEmojiText } from '@/lib/text/large-emoji';
import { containsAllTerms, parseSearchTerms, splitByMatches } from '@/lib/text/search-matches';
import { getTextDirection } from '@/lib/text/text-direction';
import { getTextScale } from '@/platform/text-scale';
import { useConversationState } from '@/state/conversation/conversation-state';
import { TEXT_INSET } from './bubble-layout';
import type { BubblePartProps } from './bubble-part-props';
import { MessageStatus, StatusSpacer } from './MessageStatus';

function renderSearchMatches(text: string, terms: string[]): ReactNode {
  return splitByMatches(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} color="onAccent" style={styles.searchMatch}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

function ContentText({ text, ...partProps }: BubblePartProps & { text: string }): ReactNode {
  const { message, isOutgoing, onOpenMenu } = partProps;
  const { timeline, searchQuery$ } = useConversationState();
  const [isExpanded, setIsExpanded] = useState(false);
  const terms = parseSearchTerms(useValue(searchQuery$) ?? '');
  const isSearchMatch = terms.length > 0 && containsAllTerms(text, terms);
  const visibleText = isExpanded || isSearchMatch ? text : collapseText(text);
  const isCollapsed = visibleText !== text;
  // The last line of right-to-left text occupies the corner where the status is.
  const isRightToLeft = getTextDirection(text) === 'rtl';

  function expandText(): void {
    timeline.anchorRequested.emitEvent(message.id);
    setIsExpanded(true);
  }

  return (
    <>
      <Text
        color={isOutgoing ? 'onOutgoingBubble' : 'text'}
        style={[getDirectionStyle(text), isRightToLeft && !isCollapsed && styles.aboveStatus]}
      >
        <LinkedText
          text={visibleText}
          linkColor={isOutgoing ? 'onOutgoingBubble' : 'link'}
          onLinkLongPress={createMenuTriggerProps(onOpenMenu).onLongPress}
          renderRun={isSearchMatch ? (run) => renderSearchMatches(run, terms) : undefined}
        />
        {!isRightToLeft && !isCollapsed && <StatusSpacer {...partProps} />}
      </Text>
      {isCollapsed && (
        <Touchable feedback="fade" onPress={expandText} style={styles.readMore}>
          <Text variant="smallStrong" color={isOutgoing ? 'onOutgoingBubble' : 'link'}>
            Read more
          </Text>
        </Touchable>
      )}
    </>
  );
}

function BodyText(props: BubblePartProps): ReactNode {
  const content = getMessageContent(props.message);
  if (!content) {
    return (
      <Text
        variant="small"
        color={props.isOutgoing ? 'onOutgoingBubble' : 'secondaryText'}
        style={styles.placeholder}
      >
        {describeMessage(props.message)}
        <StatusSpacer {...props} />
      </Text>
    );
  }
  if (!content.attachments?.length && isLargeEmojiText(content.text))
    return (
      <Text variant="largeEmoji" isCentered style={styles.aboveStatus}>
        {content.text}
      </Text>
    );
  return <ContentText {...props} text={content.text} />;
}

/** A message's text, caption or placeholder, with the status in its bottom right corner. */
export function BubbleText(props: BubblePartProps): ReactNode {
  return (
    <View style={styles.container}>
      <BodyText {...props} />
      <View style={styles.status}>
        <MessageStatus {...props} />
      </View>
    </View>
  );
}

const STATUS_HEIGHT = 14;

const styles = StyleSheet.create((theme, runtime) => ({
  // Clipped, because stacked combining marks would otherwise draw over other messages.
  container: { paddingHorizontal: TEXT_INSET, paddingVertical: 4, overflow: 'hidden' },
  // Overlaps the last line of the text, but still widens a bubble that is narrower than itself.
  status: {
    alignSelf: 'flex-end',
    marginTop: -STATUS_HEIGHT * getTextScale(runtime.fontScale),
    _web: { pointerEvents: 'none' },
  },
  aboveStatus: { marginBottom: STATUS_HEIGHT * getTextScale(runtime.fontScale) + 2 },
  placeholder: { fontStyle: 'italic' },
  searchMatch: { borderRadius: 3, backgroundColor: theme.colors.outgoingReadTick },
  readMore: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-end',
    minHeight: SIZES.touchTarget,
    marginTop: -16,
    marginRight: 100,
  },
}));
