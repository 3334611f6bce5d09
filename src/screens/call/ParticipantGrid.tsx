import { splitIntoChunks } from '@protocol/collections';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ProfileAvatar } from '@/components/people/Avatar';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { LEAF_CORNERS, SIZES } from '@/constants/layout';
import type { PeerState } from '@/lib/calls/call-state';
import { useProfile } from '@/state/profiles';
import { useServices } from '@/state/services';
import { CALL_SURFACE_COLOR } from './call-colors';
import { CONNECTION_LABELS } from './use-call-status';

const AVATAR_SIZE = 72;

function ParticipantTile({ peer }: { peer: PeerState }): ReactNode {
  const { VideoView } = useServices().calls;
  const profile = useProfile(peer.userId);
  const name = profile?.displayName ?? '';
  return (
    <View style={styles.tile}>
      {peer.video ? (
        <View accessible role="img" aria-label={`Video of ${name}`} style={styles.video}>
          <VideoView video={peer.video} isMirrored={false} isOverlay={false} />
        </View>
      ) : (
        profile && <ProfileAvatar profile={profile} size={AVATAR_SIZE} />
      )}
      {peer.status !== 'connected' && (
        <Text variant="small" color="white">
          {CONNECTION_LABELS[peer.status]}
        </Text>
      )}
      <View style={styles.caption}>
        {peer.isMuted && <Icon glyph={MicOff} size={14} color="white" label={`${name} is muted`} />}
        <Text variant="captionStrong" color="white" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      </View>
    </View>
  );
}

export function ParticipantGrid({ peers }: { peers: PeerState[] }): ReactNode {
  const { width, height } = useWindowDimensions();
  const tilesOnLongSide = Math.ceil(Math.sqrt(peers.length));
  const columnCount = width > height ? tilesOnLongSide : Math.ceil(peers.length / tilesOnLongSide);
  // Reversed so that an incomplete row, whose tiles are the widest, is the one under the user's own video.
  const rows = splitIntoChunks(peers, columnCount).reverse();
  return (
    <View style={styles.grid}>
      {rows.map((row) => (
        <View key={row[0]?.userId} style={styles.row}>
          {row.map((peer) => (
            <ParticipantTile key={peer.userId} peer={peer} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flex: 1, gap: 8 },
  row: { flex: 1, flexDirection: 'row', gap: 8 },
  tile: {
    ...LEAF_CORNERS,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    overflow: 'hidden',
    backgroundColor: CALL_SURFACE_COLOR,
  },
  video: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  caption: {
    position: 'absolute',
    left: 8,
    bottom: 8,
    maxWidth: '85%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: SIZES.popupRadius,
    backgroundColor: theme.colors.onAccent,
  },
  name: { flexShrink: 1 },
}));
