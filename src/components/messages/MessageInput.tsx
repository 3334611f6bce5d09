import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { TYPE_VARIANTS } from '@/constants/typography';
import { getTypeStyle } from '../primitives/Text';
import { getDirectionStyle } from './direction-style';
import type { MultilineInputProps } from './multiline-input-props';
import { MultilineInput } from './MultilineInput';

/** The composer's field. It fills the free width of a row. */
export function MessageInput({ label, ...props }: { label: string } & MultilineInputProps): ReactNode {
  return (
    <View style={styles.container}>
      <MultilineInput
        aria-label={label}
        placeholder={label}
        {...props}
        style={[styles.input, getDirectionStyle(props.value)]}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The margin centres a one-line field on the buttons beside it, which are aligned to the row's bottom.
  container: {
    flex: 1,
    minHeight: SIZES.composerMinHeight,
    marginVertical: (SIZES.touchTarget - SIZES.composerMinHeight) / 2,
  },
  input: {
    width: '100%',
    minHeight: SIZES.composerMinHeight,
    maxHeight: SIZES.composerMaxHeight,
    paddingHorizontal: 16,
    paddingVertical: (SIZES.composerMinHeight - TYPE_VARIANTS.body.lineHeight) / 2,
    lineHeight: getTypeStyle('body').lineHeight,
    borderRadius: SIZES.composerMinHeight / 2,
    backgroundColor: theme.colors.incomingBubble,
  },
}));
