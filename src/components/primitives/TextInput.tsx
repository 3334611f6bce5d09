import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { TYPE_STYLES } from './Text';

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
      {...props}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  // No line height: iOS draws single-line text off centre with one.
  input: {
    fontFamily: TYPE_STYLES.body.fontFamily,
    fontSize: TYPE_STYLES.body.fontSize,
    color: theme.colors.text,
  },
}));
