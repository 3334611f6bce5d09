import { useValue } from '@legendapp/state/react';
import { Platform } from 'react-native';
import { call$, isCallOpen } from './call-store';

/** On iOS, expo-video sets the audio session to playback only, which would cut a call's microphone. */
export function useIsVideoBlocked(): boolean {
  return useValue(() => Platform.OS === 'ios' && isCallOpen(call$.get()));
}
