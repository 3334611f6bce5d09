import { modelName } from 'expo-device';
import { Platform } from 'react-native';
import type { DeviceDescription } from '@/lib/keys/prekeys';

export function getDeviceDescription(): DeviceDescription {
  return Platform.OS === 'ios'
    ? { name: modelName ?? 'iPhone', platform: 'ios' }
    : { name: modelName ?? 'Android phone', platform: 'android' };
}
