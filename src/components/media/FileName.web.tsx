import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { splitFileName } from '@/lib/attachments/file-names';
import { Text, type TextProps } from '../primitives/Text';

/** CSS cuts text only at its end, so the extension is a run of its own that never shrinks. */
export function FileName({
  fileName,
  ...textProps
}: { fileName: string } & Pick<TextProps, 'variant' | 'color'>): ReactNode {
  const { stem, extension } = splitFileName(fileName);
  return (
    <View style={styles.line}>
      <Text {...textProps} numberOfLines={1} style={styles.stem}>
        {stem}
      </Text>
      <Text {...textProps} style={styles.extension}>
        {extension}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  stem: { flexShrink: 1 },
  extension: { flexShrink: 0 },
});
