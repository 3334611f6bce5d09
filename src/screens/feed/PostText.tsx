import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LinkedText } from '@/components/links/LinkedText';
import { getDirectionStyle } from '@/components/messages/direction-style';
import { Button } from '@/components/primitives/Button';
import { Text } from '@/components/primitives/Text';
import { collapseText } from '@/lib/text/collapse-text';

/** The body of a post or comment. */
export function PostText({ text, style }: { text: string } & Pick<ViewProps, 'style'>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleText = isExpanded ? text : collapseText(text);
  return (
    <View style={style}>
      <Text selectable style={getDirectionStyle(text)}>
        <LinkedText text={visibleText} />
      </Text>
      {visibleText !== text && (
        <Button
          label="Read more"
          variant="text"
          onPress={() => setIsExpanded(true)}
          style={styles.readMore}
        />
      )}
    </View>
  );
}

// The margin aligns the label with the text above it.
const styles = StyleSheet.create({ readMore: { alignSelf: 'flex-start', marginLeft: -12 } });
