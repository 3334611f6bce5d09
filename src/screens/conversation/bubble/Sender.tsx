import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { ProfileAvatar } from '@/components/people/Avatar';
import { navigateToProfile } from '@/components/people/profile-navigation';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { SIZES } from '@/constants/layout';
import { useSenderName } from '@/state/conversation/use-sender-name';
import { useProfile } from '@/state/profiles';
import { AVATAR_COLUMN_WIDTH, SENDER_AVATAR_SIZE } from './bubble-layout';

const TARGET_PADDING = (SIZES.touchTarget - SENDER_AVATAR_SIZE) / 2;

export function SenderName({ senderId }: { senderId: string }): ReactNode {
  const name = useSenderName(senderId);
  return (
    <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
      {name}
    </Text>
  );
}

/** Sits in the avatar column, level with the bottom of the bubble. */
export function SenderAvatar({ senderId }: { senderId: string }): ReactNode {
  const profile = useProfile(senderId);
  if (!profile) return null;
  return (
    <Touchable
      aria-label={`${profile.displayName}'s profile`}
      feedback="fade"
      onPress={() => navigateToProfile(senderId)}
      style={styles.avatar}
    >
      <ProfileAvatar profile={profile} size={SENDER_AVATAR_SIZE} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { textAlign: 'left' },
  avatar: {
    position: 'absolute',
    left: -AVATAR_COLUMN_WIDTH - TARGET_PADDING,
    bottom: -TARGET_PADDING,
    padding: TARGET_PADDING,
    borderRadius: SIZES.touchTarget / 2,
  },
});
