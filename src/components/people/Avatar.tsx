import type { BlobPointer } from '@protocol/blob-pointer';
import type { Conversation } from '@protocol/conversations';
import type { GroupSummary } from '@protocol/groups';
import { MEDIA_LIMITS } from '@protocol/media';
import type { Profile } from '@protocol/users';
import { Image } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { SIZES } from '@/constants/layout';
import { AVATAR_COLORS } from '@/constants/theme';
import { useBlobUri } from '@/state/blobs/use-blob-uri';
import { Icon } from '../primitives/Icon';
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

/** Shows an icon while a form's name field is still blank. */
function Initial({ name, shape, size }: Required<Pick<AvatarProps, 'name' | 'shape' | 'size'>>): ReactNode {
  const [initial] = splitGraphemes(name.trim().toUpperCase());
  if (!initial)
    return <Icon glyph={shape === 'leaf' ? UsersRound : UserRound} size={size * 0.45} color="white" />;
  return (
    <Text variant="bodyStrong" color="white" maxScale={1} style={styles.initial(size)}>
      {initial}
    </Text>
  );
}

export function Avatar({ id, name, image, shape, size = SIZES.avatar }: AvatarProps): ReactNode {
  const { data: uri } = useBlobUri(
    image && image.size <= MEDIA_LIMITS.avatarBytes ? image : null,
    AVATAR_FILE,
  );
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
        <Initial name={name} shape={shape} size={size} />
      )}
    </View>
  );
}

export function ProfileAvatar({ profile, size }: { profile: Profile; size?: number }): ReactNode {
  return (
    <Avatar id={profile.id} name={profile.displayName} image={profile.avatar} shape="circle" size={size} />
  );
}

export function GroupAvatar({
  group,
  size,
}: {
  group: Pick<GroupSummary, 'id' | 'name' | 'avatar'>;
  size?: number;
}): ReactNode {
  return <Avatar id={group.id} name={group.name} image={group.avatar} shape="leaf" size={size} />;
}

export function ConversationAvatar({
  conversation,
  size,
}: {
  conversation: Conversation;
  size?: number;
}): ReactNode {
  if (conversation.kind === 'direct') return <ProfileAvatar profile={conversation.peer} size={size} />;
  return <GroupAvatar group={{ ...conversation.group, id: conversation.id }} size={size} />;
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
