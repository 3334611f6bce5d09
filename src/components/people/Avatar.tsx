import type { BlobPointer } from '@protocol/blob-pointer';
import type { Conversation } from '@protocol/conversations';
import { MEDIA_LIMITS } from '@protocol/media';
import type { Profile } from '@protocol/users';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { SIZES } from '@/constants/layout';
import { AVATAR_COLORS } from '@/constants/theme';
import { useBlobUri } from '@/state/blobs/use-blob-uri';
import { Text } from '../primitives/Text';

// Image decoders go by content, so the declared type need not be exact.
const AVATAR_FILE = { fileName: 'avatar.jpg', mimeType: 'image/jpeg' };
const IMAGE_STYLE = { width: '100%', height: '100%' } as const;

interface AvatarProps {
  /** Selects the background colour. */
  id: string;
  name: string;
  image: BlobPointer | null;
  /** People are circles; groups are leaves. */
  shape: 'circle' | 'leaf';
  size?: number;
}

function getAvatarColor(id: string): string | undefined {
  return AVATAR_COLORS[parseInt(id.slice(0, 8), 16) % AVATAR_COLORS.length];
}

export function Avatar({ id, name, image, shape, size = SIZES.avatar }: AvatarProps): ReactNode {
  const { data: uri } = useBlobUri(
    image && image.size <= MEDIA_LIMITS.avatarBytes ? image : null,
    AVATAR_FILE,
  );
  const [initial = ''] = splitGraphemes(name.trim().toUpperCase());
  return (
    <View
      aria-hidden
      style={[
        styles.frame(size, getAvatarColor(id)),
        shape === 'leaf' ? styles.leaf(size) : styles.circle(size),
      ]}
    >
      {uri ? (
        <Image source={{ uri }} cachePolicy="memory" accessibilityLabel="" style={IMAGE_STYLE} />
      ) : (
        <Text variant="bodyStrong" color="white" allowFontScaling={false} style={styles.initial(size)}>
          {initial}
        </Text>
      )}
    </View>
  );
}

export function ProfileAvatar({ profile, size }: { profile: Profile; size?: number }): ReactNode {
  return (
    <Avatar id={profile.id} name={profile.displayName} image={profile.avatar} shape="circle" size={size} />
  );
}

export function ConversationAvatar({
  conversation,
  size,
}: {
  conversation: Conversation;
  size?: number;
}): ReactNode {
  if (conversation.kind === 'direct') return <ProfileAvatar profile={conversation.peer} size={size} />;
  return (
    <Avatar
      id={conversation.id}
      name={conversation.group.name}
      image={conversation.group.avatar}
      shape="leaf"
      size={size}
    />
  );
}

const styles = StyleSheet.create({
  frame: (size: number, backgroundColor: string | undefined) => ({
    width: size,
    height: size,
    backgroundColor,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  }),
  circle: (size: number) => ({ borderRadius: size / 2 }),
  leaf: (size: number) => ({
    borderTopLeftRadius: size * 0.38,
    borderTopRightRadius: size * 0.54,
    borderBottomRightRadius: size * 0.18,
    borderBottomLeftRadius: size * 0.38,
  }),
  initial: (size: number) => ({ fontSize: Math.round(size * 0.4), lineHeight: Math.round(size * 0.56) }),
});
