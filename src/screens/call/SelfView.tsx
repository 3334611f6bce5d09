import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import type { LocalMediaState } from '@/lib/calls/call-state';
import { useServices } from '@/state/services';

/** The user's own camera: in a corner over the other participants, or else below the call's summary. */
export function SelfView({ local, isOverlay }: { local: LocalMediaState; isOverlay: boolean }): ReactNode {
  const { VideoView } = useServices().calls;
  if (!local.video) return null;
  return (
    <View accessible role="img" aria-label="Your video" style={[styles.frame, isOverlay && styles.overlay]}>
      <VideoView video={local.video} isMirrored={local.facing === 'user'} isOverlay />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    alignSelf: 'center',
    width: { compact: 96, sidebar: 200 },
    height: 128,
    borderRadius: SIZES.popupRadius,
    borderWidth: 2,
    borderColor: theme.colors.onAccent,
    backgroundColor: theme.colors.black,
    overflow: 'hidden',
  },
  overlay: { position: 'absolute', top: 12, right: 12 },
}));
