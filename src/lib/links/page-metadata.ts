import { KIB } from '@protocol/limits';
import { LINK_PREVIEW_LIMITS } from '@protocol/link-previews';
import { Parser } from 'htmlparser2';
import { yieldToEventLoop } from '../async/yield-to-event-loop';
import { truncateText } from '../text/truncate-text';
import { decodePage } from './decode-page';

export interface PageMetadata {
  title: string;
  description: string;
  /** As written in the page, so possibly relative. Empty when the page names no image. */
  imageReference: string;
}

const TITLE_ELEMENT_KEY = '<title>';
// Each list is in order of preference.
const TITLE_KEYS = ['og:title', 'twitter:title', TITLE_ELEMENT_KEY];
const DESCRIPTION_KEYS = ['og:description', 'twitter:description', 'description'];
const IMAGE_KEYS = ['og:image', 'og:image:secure_url', 'og:image:url', 'twitter:image'];
const PREFERRED_KEYS = ['og:title', 'og:description', 'og:image'];

const PARSE_SLICE_LENGTH = 32 * KIB;
// Keeps text within `linkPreviewSchema` however many combining marks a grapheme cluster has.
const MAX_CODE_UNITS_PER_GRAPHEME = 10;

function normalizeText(text: string, maxGraphemes: number): string {
  const singleLine = text.replace(/[\s\p{Cc}\u202a-\u202e]+/gu, ' ').trim();
  return truncateText(singleLine.slice(0, maxGraphemes * MAX_CODE_UNITS_PER_GRAPHEME), maxGraphemes);
}

/** The parser writes the first non-blank value of each meta key, and of the title element, to `values`. */
function createMetadataParser(values: Map<string, string>): Parser {
  let svgDepth = 0;
  let titleText: string | null = null;

  function addValue(key: string | undefined, value: string | undefined): void {
    const normalizedKey = key?.trim().toLowerCase().replace('twitter:image:src', 'twitter:image');
    if (normalizedKey && value?.trim() && !values.has(normalizedKey)) values.set(normalizedKey, value);
  }

  return new Parser({
    onopentag(tagName, attributes) {
      if (tagName === 'svg') svgDepth++;
      if (tagName === 'title' && svgDepth === 0) titleText = '';
      if (tagName !== 'meta') return;
      addValue(attributes.property, attributes.content);
      addValue(attributes.name, attributes.content);
    },
    ontext(text) {
      if (titleText !== null) titleText += text;
    },
    onclosetag(tagName) {
      if (tagName === 'svg') svgDepth--;
      if (tagName !== 'title' || titleText === null) return;
      addValue(TITLE_ELEMENT_KEY, titleText);
      titleText = null;
    },
  });
}

/** Parses in slices, so that a large page does not block typing. */
export async function parsePageMetadata(body: Uint8Array, contentType: string): Promise<PageMetadata> {
  const html = decodePage(body, contentType);
  const values = new Map<string, string>();
  const parser = createMetadataParser(values);
  for (let offset = 0; offset < html.length; offset += PARSE_SLICE_LENGTH) {
    if (offset > 0) await yieldToEventLoop();
    parser.write(html.slice(offset, offset + PARSE_SLICE_LENGTH));
    if (PREFERRED_KEYS.every((key) => values.has(key))) break;
  }

  const findValue = (keys: string[]): string => keys.map((key) => values.get(key)).find(Boolean) ?? '';
  return {
    title: normalizeText(findValue(TITLE_KEYS), LINK_PREVIEW_LIMITS.titleLength),
    description: normalizeText(findValue(DESCRIPTION_KEYS), LINK_PREVIEW_LIMITS.descriptionLength),
    imageReference: findValue(IMAGE_KEYS),
  };
}
