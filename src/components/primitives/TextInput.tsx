import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { MAX_TEXT_SCALE } from '@/constants/typography';
import { getTypeStyle } from './Text';

const { fontFamily, fontSize } = getTypeStyle('body');

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A text input in the theme's type and colours, with no shape of its own. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const { theme, rt } = useUnistyles();
  return (
    <NativeTextInput
      placeholderTextColor={theme.colors.secondaryText}
      cursorColor={theme.colors.accentText}
      keyboardAppearance={rt.themeName}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  // No line height: iOS draws single-line text off centre with one.
  input: { fontFamily, fontSize, color: theme.colors.text },
}));
