import { useValue } from '@legendapp/state/react';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { getTargetKey, listForwardTargets, type ForwardTarget } from '@/lib/forwarding/forward-targets';
import { chats$ } from '@/state/chats';
import { isOnline$ } from '@/state/connection';
import { useUserSearch } from '@/state/queries/user-search';
import { SearchField } from '../forms/SearchField';
import { ErrorView } from '../layout/QueryView';
import { LoadingView, StatusView } from '../layout/StatusView';
import { VirtualList } from '../layout/VirtualList';
import { Text } from '../primitives/Text';
import { ForwardTargetRow } from './ForwardTargetRow';

const ESTIMATED_ROW_HEIGHT = 60;

interface ForwardTargetListProps {
  selectedKeys: string[];
  onToggle(target: ForwardTarget): void;
}

function NoTargetsView({ search }: { search: ReturnType<typeof useUserSearch> }): ReactNode {
  const isOnline = useValue(isOnline$);
  if (isOnline && search.isFetching) return <LoadingView />;
  if (isOnline && search.error) return <ErrorView error={search.error} onRetry={search.refetch} />;
  return (
    <StatusView
      icon={SearchX}
      title="No chats found"
      description={
        isOnline
          ? "Check the spelling, or type someone's handle."
          : "You're offline, so only the chats on this device were searched."
      }
    />
  );
}

export function ForwardTargetList({ selectedKeys, onToggle }: ForwardTargetListProps): ReactNode {
  // A snapshot: an incoming message must not move a row under the user's finger.
  const [chats] = useState(() => Object.values(chats$.peek()));
  const [query, setQuery] = useState('');
  const search = useUserSearch(query);
  const targets = listForwardTargets(chats, query, search.data ?? []);
  return (
    <>
      <SearchField label="Search chats" value={query} onChangeText={setQuery} />
      {query.trim() === '' && (
        <Text headingLevel={3} variant="section" color="accentText" style={styles.heading}>
          Recent
        </Text>
      )}
      <VirtualList
        data={targets}
        extraData={selectedKeys}
        keyExtractor={getTargetKey}
        renderItem={({ item: target }) => (
          <ForwardTargetRow
            target={target}
            isSelected={selectedKeys.includes(getTargetKey(target))}
            onPress={() => onToggle(target)}
          />
        )}
        ListEmptyComponent={<NoTargetsView search={search} />}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      />
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SIZES.gutter, paddingVertical: 6 } });
