import { listFeedEndpoint } from '@protocol/feed';
import { normalizeHandle } from '@protocol/users';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, type TextInput } from 'react-native';
import { SearchField } from '@/components/forms/SearchField';
import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { Screen } from '@/components/layout/Screen';
import { StatusView } from '@/components/layout/StatusView';
import { navigateToProfile } from '@/components/people/profile-navigation';
import { ProfileRow } from '@/components/people/ProfileRow';
import { UserSearchResults } from '@/components/people/UserSearchResults';
import { Button } from '@/components/primitives/Button';
import { usePagedQuery } from '@/state/queries/paged-queries';
import { navigateToComposer } from './feed-navigation';
import { FollowRequestsRow } from './FollowRequestsRow';
import { PostList } from './PostList';
import { StoriesStrip } from './StoriesStrip';

export function FeedScreen(): ReactNode {
  const [typedHandle, setTypedHandle] = useState('');
  const searchFieldRef = useRef<TextInput>(null);
  const feed = usePagedQuery(listFeedEndpoint, {});
  return (
    <Screen
      title="Feed"
      actions={
        <Button label="New post" icon={Plus} variant="leaf" onPress={() => navigateToComposer('post')} />
      }
    >
      <OfflineBanner />
      <SearchField
        ref={searchFieldRef}
        label="Search by handle"
        value={typedHandle}
        onChangeText={setTypedHandle}
      />
      {normalizeHandle(typedHandle) === '' ? (
        <>
          <FollowRequestsRow />
          <PostList
            query={feed}
            header={<StoriesStrip />}
            emptyState={
              <StatusView
                icon={Newspaper}
                title="Follow people or join groups to fill your feed"
                action={{ label: 'Find people', onPress: () => searchFieldRef.current?.focus() }}
              />
            }
          />
        </>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          <UserSearchResults
            typedHandle={typedHandle}
            renderProfile={(profile) => (
              <ProfileRow profile={profile} onPress={() => navigateToProfile(profile.id)} />
            )}
          />
        </ScrollView>
      )}
    </Screen>
  );
}
