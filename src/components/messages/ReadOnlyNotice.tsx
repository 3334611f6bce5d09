import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { Text } from '../primitives/Text';

/** Says why the user cannot write. `children` is the button that restores the composer, if one does. */
export function ReadOnlyNotice({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.bar}>
      <Text variant="small" color="secondaryText" isCentered>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 16,
    borderTopWidth: 1,
    borderColor: theme.colors.hairline,
  },
}));
