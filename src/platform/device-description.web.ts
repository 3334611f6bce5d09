import { osName } from 'expo-device';
import type { DeviceDescription } from '@/lib/keys/prekeys';

export function getDeviceDescription(): DeviceDescription {
  return { name: osName ? `Browser on ${osName}` : 'Browser', platform: 'web' };
}
