import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LEAF_CORNERS } from '@/constants/layout';
import { Text } from '../primitives/Text';
import { TextInput, type TextInputProps } from '../primitives/TextInput';
import { useErrorAnnouncement } from './use-error-announcement';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, style, ...props }: TextFieldProps): ReactNode {
  const descriptionId = useId();
  const description = error ?? hint;
  useErrorAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="smallStrong" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        aria-describedby={description ? descriptionId : undefined}
        accessibilityHint={description}
        {...props}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      {description !== undefined && (
        <Text
          id={descriptionId}
          role={error ? 'alert' : undefined}
          variant="small"
          color={error ? 'danger' : 'secondaryText'}
        >
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: 6 },
  input: {
    ...LEAF_CORNERS,
    minHeight: 48,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: theme.colors.secondaryText,
  },
  multiline: { minHeight: 112, paddingVertical: 12, textAlignVertical: 'top' },
  invalid: { borderColor: theme.colors.danger },
}));
