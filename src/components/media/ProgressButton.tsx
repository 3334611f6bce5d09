import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import type { Transfer } from '@/state/blobs/transfers';
import { IconButton } from '../primitives/IconButton';

const CENTER = SIZES.touchTarget / 2;
const STROKE_WIDTH = 2.5;
const RADIUS = CENTER - 4;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MIN_VISIBLE_FRACTION = 0.03;

/** A progress ring around a cancel button. */
export function ProgressButton({ transfer }: { transfer: Transfer }): ReactNode {
  const { direction, fraction } = transfer;
  const { theme } = useUnistyles();
  return (
    <View style={styles.disc}>
      <View
        accessible
        role="progressbar"
        aria-label={direction === 'upload' ? 'Uploading' : 'Downloading'}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        style={styles.ring}
      >
        <Svg width={SIZES.touchTarget} height={SIZES.touchTarget}>
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={theme.colors.outgoingReadTick}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * Math.max(fraction, MIN_VISIBLE_FRACTION), CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <IconButton
        label={`Cancel ${direction}`}
        icon={X}
        color="white"
        feedback="fade"
        onPress={() => transfer.cancelTransfer()}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  disc: { borderRadius: CENTER, backgroundColor: theme.colors.mediaOverlay },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
}));
