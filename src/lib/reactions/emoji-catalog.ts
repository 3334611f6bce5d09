import { foldSearchText } from '@protocol/search-text';

export interface CatalogEmoji {
  label: string;
  /** Emojibase's group number, with people merged into smileys. */
  group: number;
  /** Indexed by skin tone: 0 is the default, 1 to 5 run from light to dark. One entry when there are no tones. */
  variants: string[];
  /** Folded for search. */
  keywords: string[];
}

// Phones that are a few years old draw later emoji as empty boxes.
const MAX_EMOJI_VERSION = 15;
export const SMILEYS_GROUP = 0;
const PEOPLE_GROUP = 1;
/** Bare skin tone and hair modifiers. */
const COMPONENT_GROUP = 2;

function splitKeywords(text: string): string[] {
  return foldSearchText(text)
    .split(/[\s:,_]+/)
    .filter((word) => word !== '');
}

/** In Unicode's order. The data is large, so it loads on first use. */
export async function loadEmojiCatalog(): Promise<CatalogEmoji[]> {
  const { default: entries } = await import('emojibase-data/en/data.json');
  return [...entries]
    .sort((first, second) => (first.order ?? 0) - (second.order ?? 0))
    .flatMap(({ emoji, label, group, version, tags = [], skins = [] }) => {
      if (group === undefined || group === COMPONENT_GROUP || version > MAX_EMOJI_VERSION) return [];
      const singleToneSkins = skins.filter(
        (skin) => typeof skin.tone === 'number' && skin.version <= MAX_EMOJI_VERSION,
      );
      const variants = [emoji, ...singleToneSkins.map((skin) => skin.emoji)];
      const keywords = splitKeywords([label, ...tags, ...variants].join(' '));
      return [{ label, group: group === PEOPLE_GROUP ? SMILEYS_GROUP : group, variants, keywords }];
    });
}

/** Emoji with a keyword that starts with each word of `query`. Matches in the label come first, shortest first. */
export function searchEmoji(catalog: CatalogEmoji[], query: string): CatalogEmoji[] {
  const words = splitKeywords(query);
  const phrase = words.join(' ');
  return catalog
    .filter(({ keywords }) => words.every((word) => keywords.some((keyword) => keyword.startsWith(word))))
    .map((emoji) => ({
      emoji,
      rank: foldSearchText(emoji.label).includes(phrase) ? emoji.label.length : Number.MAX_SAFE_INTEGER,
    }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ emoji }) => emoji);
}

export function getEmojiVariant({ variants }: Pick<CatalogEmoji, 'variants'>, skinTone: number): string {
  return variants[skinTone] ?? variants[0] ?? '';
}
