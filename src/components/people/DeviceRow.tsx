import { useValue } from '@legendapp/state/react';
import type { DevicePlatform, LinkedDevice } from '@protocol/devices';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { formatListTime } from '@/lib/text/time-labels';
import { coarseNow$ } from '@/state/connection';
import { ListRow } from '../layout/ListRow';
import { confirmAction } from '../popups/confirm-action';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';

const PLATFORM_LABELS: Record<DevicePlatform, string> = { ios: 'iOS', android: 'Android', web: 'Web' };

export function confirmDeviceRemoval({ name }: LinkedDevice): Promise<boolean> {
  return confirmAction({
    title: `Remove ${name}?`,
    message: 'It will be signed out, and the messages and vault items on it will be erased.',
    confirmLabel: 'Remove',
    isDestructive: true,
  });
}

/** Without `onRemove`, the row is that of the current device. */
export function DeviceRow({ device, onRemove }: { device: LinkedDevice; onRemove?(): void }): ReactNode {
  const now = useValue(coarseNow$);
  const { name, platform, addedAt, lastActiveAt } = device;
  return (
    <ListRow
      icon={platform === 'web' ? Monitor : Smartphone}
      title={name}
      subtitle={`${PLATFORM_LABELS[platform]} · Added ${formatListTime(addedAt, now)}\nLast active ${formatListTime(lastActiveAt, now)}`}
      actions={
        onRemove ? (
          <Button label="Remove" aria-label={`Remove ${name}`} variant="leaf" onPress={onRemove} />
        ) : (
          <Text variant="small" color="secondaryText">
            This device
          </Text>
        )
      }
    />
  );
}
