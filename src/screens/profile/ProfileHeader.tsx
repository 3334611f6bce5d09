import type { ProfileDetails } from '@protocol/social';
import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListRow } from '@/components/layout/ListRow';
import { SectionNote } from '@/components/layout/SectionHeading';
import { ProfileSummary } from '@/components/people/ProfileSummary';
import { Button, type ButtonProps } from '@/components/primitives/Button';
import { SIZES } from '@/constants/layout';
import { useIsUserBlocked } from '@/state/account';
import { useUserStories } from '@/state/feed/feed-queries';
import { getClient } from '@/state/session/session-state';
import { unblockUser } from '../blocking/block-flows';
import { navigateToStories } from '../feed/feed-navigation';
import { startDirectChat } from '../new-chat/start-direct-chat';
import { followUser, unfollowUser } from './follow-flows';
import { FollowRequestButtons } from './FollowRequestButtons';

const OWN_PROFILE_BUTTONS: ButtonProps[] = [
  { label: 'Edit profile', onPress: () => router.push('/settings/profile') },
  { label: 'Followers', onPress: () => router.push('/settings/followers') },
];

function getFollowButton({ profile, outgoingFollow }: ProfileDetails): ButtonProps {
  if (outgoingFollow === 'none')
    return { label: 'Follow', variant: 'primary', onPress: () => followUser(profile.id) };
  return {
    label: outgoingFollow === 'following' ? 'Unfollow' : 'Cancel request',
    onPress: () => unfollowUser(profile.id),
  };
}

function listButtons(details: ProfileDetails, isBlocked: boolean): ButtonProps[] {
  const userId = details.profile.id;
  if (userId === getClient().userId) return OWN_PROFILE_BUTTONS;
  if (isBlocked) return [{ label: 'Unblock', onPress: () => unblockUser(userId) }];
  const messageButton = { label: 'Message', icon: MessageCircle, onPress: () => startDirectChat(userId) };
  return [getFollowButton(details), ...(details.canMessage ? [messageButton] : [])];
}

export function ProfileHeader({ details }: { details: ProfileDetails }): ReactNode {
  const { profile, incomingFollow, outgoingFollow } = details;
  const isBlocked = useIsUserBlocked(profile.id);
  const { data: stories = [] } = useUserStories(profile.id);
  return (
    <View style={styles.header}>
      <ProfileSummary profile={profile} />
      {incomingFollow === 'following' && <SectionNote>Follows you</SectionNote>}
      <View style={styles.buttons}>
        {listButtons(details, isBlocked).map((button, index) => (
          // Keyed by position, so that the follow button keeps the focus when its label changes.
          <Button key={index} variant="leaf" {...button} style={styles.button} />
        ))}
      </View>
      {outgoingFollow === 'requested' && (
        <SectionNote>Your follow request is waiting for approval.</SectionNote>
      )}
      {incomingFollow === 'requested' && (
        <ListRow title="Wants to follow you" actions={<FollowRequestButtons requester={profile} />} />
      )}
      {stories.length > 0 && (
        <ListRow icon={CirclePlay} title="View story" onPress={() => navigateToStories(profile.id)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingBottom: 8, borderBottomWidth: 1, borderColor: theme.colors.hairline },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 8,
  },
  button: { flexGrow: 1, minWidth: '45%' },
}));
