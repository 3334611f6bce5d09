import { MAX_LINKS_PER_TEXT } from '@protocol/link-previews';
import { LinkifyIt, type Match } from 'linkify-it';
import topLevelDomains from 'tlds';
import { toDisplayHostname } from './display-host';
import { parseWebUrl } from './web-url';

export interface FoundLink {
  /** Offsets in the text, in code units. `end` is exclusive. */
  start: number;
  end: number;
  /** The normalized http or https URL. */
  url: string;
  /** The link as typed, except that a look-alike host is in Punycode. */
  label: string;
}

// E-mail addresses are matched, and then discarded, so that their domains do not become links.
const linkifier = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: true, tlds: topLevelDomains }).add('//', null);
const WEB_SCHEMAS = ['', 'http:', 'https:'];

const POSSIBLE_LINK = /\.[^\s.]{2}|:\/\//;
/** These reverse the order in which a link's characters are drawn. */
const DIRECTION_OVERRIDE = /[\u202d\u202e]/;
/** Delimiters that linkify-it takes for letters: emoji, direction marks, and text that abuts a scheme. */
const EXTRA_DELIMITER =
  /\p{Extended_Pictographic}\ufe0f?|\p{Emoji_Modifier}|\p{Regional_Indicator}|[`\u200b\u200e\u200f\u202a-\u202c\u2066-\u2069]|[\u00a1-\ud7ff](?=https?:\/\/)/giu;
const TRAILING_PUNCTUATION = /[.,:;!?*]{1,20}$/;
// Chinese, Japanese and Korean text has no space between a word and a host name.
const CJK_BEFORE_HOST = /^[^./]*[\u3040-\u9fff\uac00-\ud7af](?=[a-z\d][a-z\d-]*\.)/i;
const CJK_AFTER_HOST = /^(https?:\/\/[a-z\d.-]+\.[a-z]{2,})[\u3040-\u9fff\uac00-\ud7af][^.]*$/i;
const SCHEME_AND_HOST = /^(https?:\/\/)?([^/?#:[]*)/i;

const COMMON_GENERIC_TLDS = new Set('com org net edu gov info biz app dev xyz рф'.split(' '));
/** Country codes that are more often a file extension, or a word after a missing space. */
const AMBIGUOUS_COUNTRY_TLDS = new Set('md py sh rs cc ps pm mk ml tf so am as do my to'.split(' '));

/** Tells "example.org" from "README.md" and "home.It", given text with no scheme. */
function isLikelyAddress(typedLink: string): boolean {
  if (/^www\.|\//i.test(typedLink)) return true;
  const typedTld = SCHEME_AND_HOST.exec(typedLink)?.[2]?.split('.').at(-1) ?? '';
  if (/^[A-Z][a-z]$/.test(typedTld)) return false;
  const tld = typedTld.toLowerCase();
  return COMMON_GENERIC_TLDS.has(tld) || (tld.length === 2 && !AMBIGUOUS_COUNTRY_TLDS.has(tld));
}

function buildLabel(typedLink: string, { hostname }: URL): string {
  const displayHostname = toDisplayHostname(hostname);
  if (!displayHostname.includes('xn--')) return typedLink;
  return typedLink.replace(SCHEME_AND_HOST, (_match, scheme: string = '') => scheme + displayHostname);
}

function toFoundLink({ schema, raw, index }: Match): FoundLink | null {
  if (!WEB_SCHEMAS.includes(schema)) return null;
  const prefixLength = CJK_BEFORE_HOST.exec(raw)?.[0].length ?? 0;
  const typedLink = raw.slice(prefixLength).replace(CJK_AFTER_HOST, '$1').replace(TRAILING_PUNCTUATION, '');
  if (schema === '' && !isLikelyAddress(typedLink)) return null;
  const url = parseWebUrl(schema === '' ? `https://${typedLink}` : typedLink);
  const start = index + prefixLength;
  return url && { start, end: start + typedLink.length, url: url.href, label: buildLabel(typedLink, url) };
}

/** The http and https links in `text`, in order. */
export function findLinks(text: string): FoundLink[] {
  if (!POSSIBLE_LINK.test(text) || DIRECTION_OVERRIDE.test(text)) return [];
  // Spaces of equal length keep every offset valid.
  const maskedText = text.replace(EXTRA_DELIMITER, (delimiter) => ' '.repeat(delimiter.length));
  return (linkifier.match(maskedText) ?? [])
    .slice(0, MAX_LINKS_PER_TEXT)
    .map(toFoundLink)
    .filter((link) => link !== null);
}

export function containsLink(text: string, url: string): boolean {
  return findLinks(text).some((link) => link.url === url);
}
