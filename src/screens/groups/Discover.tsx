import { discoverGroupsEndpoint, GROUP_LIMITS, type GroupSummary } from '@protocol/groups';
import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDebounce } from 'use-debounce';
import { SearchField } from '@/components/forms/SearchField';
import { DelayedAppearance } from '@/components/layout/DelayedAppearance';
import { NextPageButton } from '@/components/layout/NextPageButton';
import { QueryView } from '@/components/layout/QueryView';
import { StatusView } from '@/components/layout/StatusView';
import { VirtualList } from '@/components/layout/VirtualList';
import { Spinner } from '@/components/primitives/Spinner';
import { loadNextPage, usePagedQuery, type PagedQuery } from '@/state/queries/paged-queries';
import { SEARCH_DEBOUNCE_MS } from '@/state/queries/user-search';
import { DISCOVER_ROW_HEIGHT, DiscoverRow } from './DiscoverRow';

// Until then the previous results stand in without a sign.
const SLOW_SEARCH_MS = 500;

function EmptyResults({ isSearching }: { isSearching: boolean }): ReactNode {
  return (
    <StatusView
      icon={isSearching ? SearchX : Compass}
      title={isSearching ? 'No groups match' : 'No public groups yet'}
      description={
        isSearching ? 'Try fewer words, or start this group yourself.' : 'Yours could be the first.'
      }
      action={{ label: 'Start a group', onPress: () => router.push('/group/new') }}
    />
  );
}

function ResultList({
  groups,
  search,
}: {
  groups: GroupSummary[];
  search: PagedQuery<GroupSummary>;
}): ReactNode {
  // A group whose rank changes between two requests can be on both pages.
  const uniqueGroups = [...new Map(groups.map((group) => [group.id, group])).values()];
  return (
    <VirtualList
      data={uniqueGroups}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DiscoverRow group={item} />}
      estimatedItemSize={DISCOVER_ROW_HEIGHT}
      onEndReached={() => loadNextPage(search)}
      onEndReachedThreshold={1}
      ListFooterComponent={<NextPageButton query={search} label="Show more groups" />}
      automaticallyAdjustKeyboardInsets
    />
  );
}

export function Discover(): ReactNode {
  const [typedQuery, setTypedQuery] = useState('');
  const [query] = useDebounce(typedQuery.trim(), SEARCH_DEBOUNCE_MS);
  const search = usePagedQuery(discoverGroupsEndpoint, { query }, { keepsPreviousData: true });
  return (
    <>
      <SearchField
        label="Search public groups"
        value={typedQuery}
        onChangeText={setTypedQuery}
        maxLength={GROUP_LIMITS.searchQueryLength}
      />
      {search.isPlaceholderData && (
        <DelayedAppearance delayMs={SLOW_SEARCH_MS}>
          <View style={styles.searching}>
            <Spinner label="Searching" />
          </View>
        </DelayedAppearance>
      )}
      <QueryView query={search}>
        {(groups) =>
          // The key starts each new search at the top.
          groups.length > 0 ? (
            <ResultList key={query} groups={groups} search={search} />
          ) : (
            <EmptyResults isSearching={query !== ''} />
          )
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ searching: { paddingVertical: 12 } });
