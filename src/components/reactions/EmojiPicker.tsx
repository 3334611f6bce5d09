import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import {
  getEmojiVariant,
  searchEmoji,
  SMILEYS_GROUP,
  type CatalogEmoji,
} from '@/lib/reactions/emoji-catalog';
import type { ClosePopup } from '@/state/popups';
import { useEmojiCatalog, useSkinTone } from '@/state/reactions/emoji-picker-state';
import { SearchField } from '../forms/SearchField';
import { QueryView } from '../layout/QueryView';
import { StatusView } from '../layout/StatusView';
import { useLayoutMode } from '../layout/use-layout-mode';
import { Panel } from '../popups/Panel';
import { EmojiButton } from './EmojiButton';
import { EmojiCategoryTabs } from './EmojiCategoryTabs';
import { EmojiGrid } from './EmojiGrid';

const SKIN_TONE_SAMPLE = { variants: ['✋', '✋🏻', '✋🏼', '✋🏽', '✋🏾', '✋🏿'] };
const SKIN_TONE_LABELS = ['Default', 'Light', 'Medium-light', 'Medium', 'Medium-dark', 'Dark'];

export function EmojiPicker({ close }: { close: ClosePopup<string> }): ReactNode {
  const catalogQuery = useEmojiCatalog();
  const { hasSidebar } = useLayoutMode();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState(SMILEYS_GROUP);
  const [skinTone, saveSkinTone] = useSkinTone();
  const [isChoosingSkinTone, setIsChoosingSkinTone] = useState(false);
  const isSearching = query.trim() !== '';

  function renderCatalog(catalog: CatalogEmoji[]): ReactNode {
    const entries = isSearching
      ? searchEmoji(catalog, query)
      : catalog.filter((entry) => entry.group === group);
    if (entries.length === 0)
      return <StatusView icon={SearchX} title="No emoji found" description="Try another English word." />;
    return <EmojiGrid key={`${group}/${query}`} entries={entries} skinTone={skinTone} onSelect={close} />;
  }

  return (
    <Panel
      title="Choose an emoji"
      accessory={
        <EmojiButton
          emoji={getEmojiVariant(SKIN_TONE_SAMPLE, skinTone)}
          label="Skin tone"
          aria-expanded={isChoosingSkinTone}
          onPress={() => setIsChoosingSkinTone(!isChoosingSkinTone)}
        />
      }
      onDismiss={() => close(null)}
    >
      {isChoosingSkinTone && (
        <View role="radiogroup" aria-label="Skin tones" style={styles.skinTones}>
          {SKIN_TONE_LABELS.map((label, index) => (
            <EmojiButton
              key={label}
              role="radio"
              aria-checked={index === skinTone}
              emoji={getEmojiVariant(SKIN_TONE_SAMPLE, index)}
              label={label}
              isSelected={index === skinTone}
              onPress={() => saveSkinTone(index)}
            />
          ))}
        </View>
      )}
      <SearchField label="Search emoji" value={query} onChangeText={setQuery} autoFocus={hasSidebar} />
      {!isSearching && <EmojiCategoryTabs selectedGroup={group} onSelect={setGroup} />}
      <QueryView query={catalogQuery}>{renderCatalog}</QueryView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  skinTones: { flexDirection: 'row', justifyContent: 'center', gap: 4, paddingBottom: 8 },
});
