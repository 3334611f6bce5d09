import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet as NativeStyleSheet, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { THEMES } from '@/constants/theme';
import { Button, type ButtonProps } from '../primitives/Button';
import { Text } from '../primitives/Text';

/** Centres controls over a picture. Presses beside them reach the picture. */
export function MediaOverlay({ children }: { children: ReactNode }): ReactNode {
  return <View style={[NativeStyleSheet.absoluteFill, nativeStyles.overlay]}>{children}</View>;
}

export function PlayMark(): ReactNode {
  const { white } = THEMES.dark.colors;
  return (
    <View aria-hidden style={styles.playMark}>
      <Play size={20} color={white} fill={white} />
    </View>
  );
}

/** Says why a photo or video is not shown, with the next step. */
export function MediaNotice({ text, action }: { text: string; action: ButtonProps }): ReactNode {
  return (
    <View style={styles.notice}>
      <Text role="status" color="white" isCentered>
        {text}
      </Text>
      <Button {...action} />
    </View>
  );
}

// Only react-native-web's own StyleSheet translates "box-none" to CSS.
const nativeStyles = NativeStyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
});

const styles = StyleSheet.create((theme) => ({
  playMark: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.mediaOverlay,
  },
  notice: {
    alignItems: 'center',
    gap: 12,
    maxWidth: 280,
    padding: 16,
    borderRadius: SIZES.popupRadius,
    backgroundColor: theme.colors.mediaOverlay,
  },
}));
