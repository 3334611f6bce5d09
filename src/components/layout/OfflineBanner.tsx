import { useValue } from '@legendapp/state/react';
import { ERRORS } from '@protocol/errors';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { isOnline$ } from '@/state/connection';
import { getClient } from '@/state/session/session-state';
import { Banner } from './Banner';
import { DelayedAppearance } from './DelayedAppearance';

// Connecting at start, or after a brief drop, should not flash the banner.
const APPEARANCE_DELAY_MS = 2000;

export function OfflineBanner(): ReactNode {
  if (useValue(isOnline$)) return null;
  return (
    <DelayedAppearance delayMs={APPEARANCE_DELAY_MS}>
      <Banner
        role="status"
        icon={WifiOff}
        title={ERRORS.offline.message}
        description="Messages will send when you reconnect."
        action={{ label: 'Reconnect', onPress: () => getClient().socket.probeConnection() }}
      />
    </DelayedAppearance>
  );
}
