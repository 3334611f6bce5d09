import { toUnicode } from 'punycode.js';
import { parseWebUrl } from './web-url';

const SINGLE_SCRIPT_LABELS = [
  // Latin without its extension blocks, which hold look-alikes of ASCII letters, and without the dotless i.
  /^[a-zß-öø-İĲ-žșț\d-]+$/,
  /^[\p{Script=Cyrillic}\d-]+$/u,
  /^[\p{Script=Greek}\d-]+$/u,
  /^[\p{Script=Arabic}\d-]+$/u,
  /^[\p{Script=Hebrew}\d-]+$/u,
  /^[\p{Script=Devanagari}\d-]+$/u,
  /^[\p{Script=Thai}\d-]+$/u,
  /^[\p{Script=Hangul}\d-]+$/u,
  /^[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー\d-]+$/u,
];
/** Matches a Cyrillic label that reads as a Latin one. */
const LATIN_HOMOGLYPH_LABEL = /^[асԁеһіјӏорԛѕԝхуъь\d-]+$/;

function toDisplayLabel(asciiLabel: string): string {
  try {
    const label = toUnicode(asciiLabel);
    const isInternational = /[^a-z\d-]/.test(label);
    const isSingleScript = SINGLE_SCRIPT_LABELS.some((pattern) => pattern.test(label));
    return isInternational && isSingleScript && !LATIN_HOMOGLYPH_LABEL.test(label) ? label : asciiLabel;
  } catch {
    // `asciiLabel` starts with "xn--" but is not valid Punycode.
    return asciiLabel;
  }
}

/** Decodes each label of `asciiHostname` to Unicode, except those that could imitate another name. */
export function toDisplayHostname(asciiHostname: string): string {
  return asciiHostname.split('.').map(toDisplayLabel).join('.');
}

/** The host that `url` opens, without "www.". Empty when `url` is not an http or https URL. */
export function getDisplayHost(url: string): string {
  return toDisplayHostname(parseWebUrl(url)?.hostname ?? '').replace(/^www\.(?=.+\.)/, '');
}
