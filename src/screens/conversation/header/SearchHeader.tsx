import { useValue } from '@legendapp/state/react';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDebouncedCallback } from 'use-debounce';
import { HeaderBar } from '@/components/layout/Header';
import { IconButton } from '@/components/primitives/IconButton';
import { Text } from '@/components/primitives/Text';
import { TextInput } from '@/components/primitives/TextInput';
import { LEAF_CORNERS, SIZES } from '@/constants/layout';
import type { SearchMatch } from '@/lib/messages/search-messages';
import { useConversationState } from '@/state/conversation/conversation-state';
import { useMessageSearch } from '@/state/conversation/use-message-search';
import { showErrorToast } from '@/state/toast';

const DEBOUNCE_MS = 200;

function describeMatchPosition(matchIndex: number, matchCount: number, isComplete: boolean): string {
  if (matchCount === 0) return isComplete ? 'No matches' : 'Searching…';
  return `${matchIndex + 1} of ${matchCount}${isComplete ? '' : '+'}`;
}

/** When `chosenMatch` is no longer in `matches`, the next older match takes its position. */
function findMatchIndex(matches: SearchMatch[], chosenMatch: SearchMatch): number {
  // A pending message gets a new sort key when it is sent.
  const { sortKey } = matches.find(({ id }) => id === chosenMatch.id) ?? chosenMatch;
  const index = matches.findIndex((match) => match.sortKey <= sortKey);
  return index === -1 ? Math.max(0, matches.length - 1) : index;
}

export function SearchHeader(): ReactNode {
  const { conversationId, timeline, searchQuery$ } = useConversationState();
  const query = useValue(searchQuery$) ?? '';
  const [typedText, setTypedText] = useState(query);
  const { matches, isComplete } = useMessageSearch(conversationId, query);
  // Not an index, which arrivals and deletions would shift.
  const [chosenMatch, setChosenMatch] = useState<SearchMatch>();
  const chooseMatch = (index: number): void => setChosenMatch(matches[index]);
  if (!chosenMatch && matches.length > 0) chooseMatch(0);

  const matchIndex = chosenMatch ? findMatchIndex(matches, chosenMatch) : 0;
  const matchId = matches[matchIndex]?.id;
  const hasOlderMatch = matchIndex + 1 < matches.length;

  const applyQuery = useDebouncedCallback((text: string) => {
    searchQuery$.set(text.trim());
    setChosenMatch(undefined);
  }, DEBOUNCE_MS);

  useEffect(() => {
    if (matchId) timeline.jumpToMessage(matchId).catch(showErrorToast);
  }, [timeline, matchId]);

  return (
    <HeaderBar>
      <IconButton label="Close search" icon={X} onPress={() => searchQuery$.set(null)} />
      <View style={styles.field}>
        <TextInput
          aria-label="Search in chat"
          placeholder="Search in chat"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          blurOnSubmit={false}
          value={typedText}
          onChangeText={(text) => {
            setTypedText(text);
            applyQuery(text);
          }}
          onSubmitEditing={() => chooseMatch(hasOlderMatch ? matchIndex + 1 : 0)}
          style={[styles.input, query !== '' && styles.inputBesidePosition]}
        />
        <Text role="status" variant="caption" color="secondaryText" style={styles.position}>
          {query === '' ? '' : describeMatchPosition(matchIndex, matches.length, isComplete)}
        </Text>
      </View>
      <IconButton
        label="Older match"
        icon={ChevronUp}
        disabled={!hasOlderMatch}
        onPress={() => chooseMatch(matchIndex + 1)}
      />
      <IconButton
        label="Newer match"
        icon={ChevronDown}
        disabled={matchIndex === 0}
        onPress={() => chooseMatch(matchIndex - 1)}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { flex: 1, justifyContent: 'center' },
  input: {
    ...LEAF_CORNERS,
    minHeight: SIZES.touchTarget,
    paddingLeft: 16,
    paddingRight: 16,
    borderWidth: 1,
    borderColor: theme.colors.secondaryText,
  },
  inputBesidePosition: { paddingRight: 84 },
  position: { position: 'absolute', right: 14, pointerEvents: 'none' },
}));
