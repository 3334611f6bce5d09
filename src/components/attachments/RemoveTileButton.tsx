import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { Icon } from '../primitives/Icon';
import { Touchable, type TouchableProps } from '../primitives/Touchable';

interface RemoveTileButtonProps extends Pick<TouchableProps, 'disabled' | 'onPress'> {
  label: string;
}

/** Positions itself in the top right corner of its parent. */
export function RemoveTileButton({ label, ...touchableProps }: RemoveTileButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} feedback="fade" {...touchableProps} style={styles.button}>
      <View style={styles.circle}>
        <Icon glyph={X} size={14} color="white" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    padding: 4,
  },
  circle: { padding: 5, borderRadius: 12, backgroundColor: theme.colors.mediaOverlay },
}));
