import { useValue } from '@legendapp/state/react';
import { ERRORS } from '@protocol/errors';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { isOnline$ } from '@/state/connection';
import { getClient } from '@/state/session/session-state';
import { Button } from '../primitives/Button';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { DelayedAppearance } from './DelayedAppearance';

// Connecting at start, or after a brief drop, should not flash the banner.
const APPEARANCE_DELAY_MS = 2000;

export function OfflineBanner(): ReactNode {
  if (useValue(isOnline$)) return null;
  return (
    <DelayedAppearance delayMs={APPEARANCE_DELAY_MS}>
      <View role="status" style={styles.banner}>
        <Icon glyph={WifiOff} size={18} color="secondaryText" />
        <View style={styles.texts}>
          <Text variant="smallStrong">{ERRORS.offline.message}</Text>
          <Text variant="caption" color="secondaryText">
            Messages will send when you reconnect.
          </Text>
        </View>
        <Button label="Reconnect" variant="text" onPress={() => getClient().socket.probeConnection()} />
      </View>
    </DelayedAppearance>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: 4,
    paddingVertical: 4,
    paddingLeft: SIZES.gutter,
    paddingRight: 8,
    backgroundColor: theme.colors.highlight,
  },
  texts: { flex: 1 },
}));
