import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { FILL_STYLE, SIZES } from '@/constants/layout';
import { HeaderBar } from '../layout/Header';
import { KeyboardAvoidingView } from '../layout/keyboard-views';
import { useLayoutMode } from '../layout/use-layout-mode';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Backdrop } from './Backdrop';
import { useDismissHandler } from './dismiss-handler';

interface PanelProps {
  title: string;
  /** Shown at the end of the header. */
  accessory?: ReactNode;
  children: ReactNode;
  onDismiss(): void;
}

/** A pop-up with room for a search field and a list: the whole screen on phones, and a card on wide screens. */
export function Panel({ title, accessory, children, onDismiss }: PanelProps): ReactNode {
  const { hasSidebar } = useLayoutMode();
  const { rt } = useUnistyles();
  useDismissHandler(onDismiss);
  return (
    // The keyboard covers the bottom inset, so the offset cancels that padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-rt.insets.bottom} style={FILL_STYLE}>
      <View style={styles.viewport}>
        <Backdrop onPress={onDismiss} />
        <View style={hasSidebar ? styles.card : styles.fullScreen}>
          <HeaderBar>
            <View style={styles.headerSide}>
              <IconButton label="Close" icon={X} onPress={() => onDismiss()} />
            </View>
            <Text headingLevel={2} variant="title" isCentered style={styles.title}>
              {title}
            </Text>
            <View style={[styles.headerSide, styles.accessory]}>{accessory}</View>
          </HeaderBar>
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    width: 440,
    height: '90%',
    maxHeight: 680,
    overflow: 'hidden',
    borderRadius: SIZES.popupRadius,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.popup,
  },
  fullScreen: {
    flex: 1,
    width: '100%',
    paddingTop: runtime.insets.top,
    paddingRight: runtime.insets.right,
    paddingBottom: runtime.insets.bottom,
    paddingLeft: runtime.insets.left,
    backgroundColor: theme.colors.page,
  },
  headerSide: { minWidth: 64 },
  title: { flex: 1 },
  accessory: { alignItems: 'flex-end' },
}));
