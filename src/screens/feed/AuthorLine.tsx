import { useValue } from '@legendapp/state/react';
import type { Publication } from '@protocol/feed';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ProfileAvatar } from '@/components/people/Avatar';
import { navigateToProfile } from '@/components/people/profile-navigation';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { SIZES } from '@/constants/layout';
import { formatListTime } from '@/lib/text/time-labels';
import { coarseNow$ } from '@/state/connection';

const AUDIENCE_LABELS = { public: 'Public', followers: 'Followers', group: 'Group' };

interface AuthorLineProps {
  publication: Publication;
  isOnDarkSurface?: boolean;
  /** Controls at the end of the line. */
  children: ReactNode;
}

export function AuthorLine({ publication, isOnDarkSurface = false, children }: AuthorLineProps): ReactNode {
  const { author, audience, group, createdAt } = publication;
  const now = useValue(coarseNow$);
  return (
    <View style={styles.line}>
      <Touchable feedback="fade" onPress={() => navigateToProfile(author.id)} style={styles.author}>
        <ProfileAvatar profile={author} size={40} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={isOnDarkSurface ? 'white' : 'text'} numberOfLines={1}>
            {author.displayName}
          </Text>
          <Text variant="caption" color={isOnDarkSurface ? 'white' : 'secondaryText'} numberOfLines={1}>
            {`${formatListTime(createdAt, now)} · ${group?.name ?? AUDIENCE_LABELS[audience]}`}
          </Text>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: SIZES.gutter, paddingRight: 8 },
  author: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZES.touchTarget,
    marginRight: 'auto',
  },
  texts: { flexShrink: 1 },
});
