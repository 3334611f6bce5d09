import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { THEMES } from '@/constants/theme';
import { MAX_COMPACT_SCALE } from '@/constants/typography';
import { Button, type ButtonProps } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { TextScaleLimit } from '../primitives/TextScaleLimit';

/** Centres controls over a picture. Presses beside them reach the picture. */
export function MediaOverlay({ children }: { children: ReactNode }): ReactNode {
  // A prop, because Unistyles passes the style "box-none" to CSS, which has no such value.
  return (
    <TextScaleLimit value={MAX_COMPACT_SCALE}>
      <View pointerEvents="box-none" style={styles.overlay}>
        {children}
      </View>
    </TextScaleLimit>
  );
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
export function MediaNotice({ text, action }: { text: string; action?: ButtonProps }): ReactNode {
  return (
    <View style={styles.notice}>
      <Text role="status" color="white" isCentered>
        {text}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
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
