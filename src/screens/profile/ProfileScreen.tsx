import { listUserPostsEndpoint } from '@protocol/feed';
import type { ProfileDetails } from '@protocol/social';
import { USER_ERRORS } from '@protocol/users';
import { useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import Newspaper from 'lucide-react-native/icons/newspaper';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { StatusView } from '@/components/layout/StatusView';
import { useIsUserBlocked } from '@/state/account';
import { useProfileDetails } from '@/state/feed/feed-queries';
import { usePagedQuery } from '@/state/queries/paged-queries';
import { getClient } from '@/state/session/session-state';
import { GO_TO_FEED_BUTTON, navigateToComposer } from '../feed/feed-navigation';
import { PostList } from '../feed/PostList';
import { ProfileHeader } from './ProfileHeader';
import { ProfileMenuButton } from './ProfileMenuButton';

const NEW_POST_BUTTON = { label: 'New post', onPress: () => navigateToComposer('post') };

function NoPostsView({ details: { profile, isVisible } }: { details: ProfileDetails }): ReactNode {
  const isBlocked = useIsUserBlocked(profile.id);
  if (isBlocked) {
    return (
      <StatusView
        icon={Ban}
        title={`You blocked ${profile.displayName}`}
        description="You don't see each other's posts or stories."
      />
    );
  }
  if (!isVisible) {
    return (
      <StatusView
        icon={Lock}
        title="This profile is private"
        description={`${profile.displayName} limits who can see their posts.`}
      />
    );
  }
  const isOwn = profile.id === getClient().userId;
  return <StatusView icon={Newspaper} title="No posts yet" action={isOwn ? NEW_POST_BUTTON : undefined} />;
}

export function ProfileScreen(): ReactNode {
  const { id: userId } = useLocalSearchParams<{ id: string }>();
  const detailsQuery = useProfileDetails(userId);
  const posts = usePagedQuery(listUserPostsEndpoint, { userId });
  return (
    <Screen
      title="Profile"
      backHref="/feed"
      actions={detailsQuery.data && <ProfileMenuButton details={detailsQuery.data} />}
    >
      <QueryView query={detailsQuery}>
        {(details) =>
          details ? (
            <PostList
              key={userId}
              query={posts}
              header={<ProfileHeader details={details} />}
              emptyState={<NoPostsView details={details} />}
            />
          ) : (
            <StatusView
              icon={SearchX}
              title={USER_ERRORS.userNotFound.message}
              description="The account may have been deleted."
              action={GO_TO_FEED_BUTTON}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
