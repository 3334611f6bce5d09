import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LEAF_CORNERS, SIZES } from '@/constants/layout';
import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { TextInput, type TextInputProps } from '../primitives/TextInput';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon glyph={Search} size={18} color="secondaryText" />
      </View>
      {props.value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          color="secondaryText"
          feedback="fade"
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { marginHorizontal: SIZES.gutter, marginTop: 4, marginBottom: 10, justifyContent: 'center' },
  input: {
    ...LEAF_CORNERS,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 44,
    borderWidth: 1,
    borderColor: theme.colors.secondaryText,
  },
  icon: { position: 'absolute', left: 18, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 4 },
}));
