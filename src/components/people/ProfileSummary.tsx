import type { Profile } from '@protocol/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { Text } from '../primitives/Text';
import { ProfileAvatar } from './Avatar';
import { formatHandle } from './ProfileRow';

/** The large avatar, name and handle at the top of a person's screen. */
export function ProfileSummary({ profile }: { profile: Profile }): ReactNode {
  return (
    <View style={styles.summary}>
      <ProfileAvatar profile={profile} size={80} />
      <View style={styles.texts}>
        <Text variant="title">{profile.displayName}</Text>
        <Text color="secondaryText" selectable>
          {formatHandle(profile)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 12,
  },
  texts: { flexShrink: 1 },
});
