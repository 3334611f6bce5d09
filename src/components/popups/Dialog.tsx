import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { FILL_STYLE, SIZES } from '@/constants/layout';
import { KeyboardAvoidingView } from '../layout/keyboard-views';
import { Button, type ButtonProps } from '../primitives/Button';
import { isTextLarge } from '../primitives/large-text';
import { Text } from '../primitives/Text';
import { Backdrop } from './Backdrop';
import { useDismissHandler } from './dismiss-handler';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmButton?: ButtonProps;
  dismissLabel?: string;
  onDismiss(): void;
}

export function Dialog({
  title,
  message,
  children,
  confirmButton,
  dismissLabel = 'Cancel',
  onDismiss,
}: DialogProps): ReactNode {
  useDismissHandler(onDismiss);
  // Pinned buttons would leave large text little room, and could be pressed before a field has been seen.
  const hasPinnedButtons = !isTextLarge();
  const buttons = (
    <View style={styles.buttons}>
      <Button label={dismissLabel} variant="leaf" onPress={() => onDismiss()} />
      {confirmButton && <Button {...confirmButton} />}
    </View>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
      <View style={styles.viewport}>
        <Backdrop onPress={onDismiss} />
        <View style={styles.card}>
          <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
            <View style={styles.content}>
              <Text headingLevel={2} variant="title">
                {title}
              </Text>
              {message !== undefined && <Text color="secondaryText">{message}</Text>}
              {children}
            </View>
            {!hasPinnedButtons && buttons}
          </ScrollView>
          {hasPinnedButtons && buttons}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create((theme) => ({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SIZES.gutter },
  card: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: SIZES.popupRadius,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.popup,
  },
  content: { gap: 12, padding: SIZES.gutter, paddingBottom: 8 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    padding: SIZES.gutter,
    paddingTop: 12,
  },
}));
