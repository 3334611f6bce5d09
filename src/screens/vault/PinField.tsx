import { VAULT_LIMITS } from '@protocol/vault';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, View, type KeyboardTypeOptions } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useErrorAnnouncement } from '@/components/forms/use-error-announcement';
import { Spinner } from '@/components/primitives/Spinner';
import { Text } from '@/components/primitives/Text';

const CELL_STYLE = { flex: 1, width: 'auto', height: 52 } as const;
// In some locales the default iOS number pad types non-ASCII digits, which the field refuses.
// React Native implements the ASCII variant, but its TypeScript declarations omit it.
const KEYBOARD_TYPE = (
  Platform.OS === 'ios' ? 'ascii-capable-number-pad' : 'number-pad'
) as KeyboardTypeOptions;

interface PinFieldProps {
  label: string;
  error: string | null;
  isDisabled?: boolean;
  /** Must not reject. The field clears once it has resolved. */
  onSubmit(pin: string): Promise<void>;
}

export function PinField({ label, error, isDisabled = false, onSubmit }: PinFieldProps): ReactNode {
  const { theme, rt } = useUnistyles();
  const inputRef = useRef<OtpInputRef>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // While the field is disabled, `error` is a countdown that changes every second.
  useErrorAnnouncement(isDisabled || isSubmitting ? null : error);

  async function submitPin(pin: string): Promise<void> {
    if (isSubmitting) return;
    setIsSubmitting(true);
    await onSubmit(pin);
    inputRef.current?.clear();
    setIsSubmitting(false);
  }

  return (
    <View style={styles.field}>
      <Text variant="smallStrong" isCentered aria-hidden>
        {label}
      </Text>
      <OtpInput
        ref={inputRef}
        numberOfDigits={VAULT_LIMITS.pinLength}
        type="numeric"
        secureTextEntry
        hideStick
        disabled={isDisabled && !isSubmitting}
        focusColor={theme.colors.accentText}
        onFilled={submitPin}
        textInputProps={{
          'aria-label': label,
          autoComplete: 'off',
          textContentType: 'none',
          keyboardAppearance: rt.themeName,
          inputMode: undefined,
          keyboardType: KEYBOARD_TYPE,
        }}
        theme={{
          containerStyle: { gap: 8 },
          pinCodeContainerStyle: { ...CELL_STYLE, borderColor: theme.colors.secondaryText },
          focusedPinCodeContainerStyle: { borderWidth: 2 },
          disabledPinCodeContainerStyle: { opacity: 0.5 },
          pinCodeTextStyle: { color: theme.colors.text },
        }}
      />
      <View style={styles.status}>
        {isSubmitting && <Spinner />}
        {!isSubmitting && error !== null && (
          <Text role={isDisabled ? 'timer' : 'alert'} variant="small" color="danger" isCentered>
            {error}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { width: '100%', maxWidth: 320, gap: 8 },
  status: { minHeight: 24, justifyContent: 'center' },
});
