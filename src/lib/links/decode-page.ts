import { isomorphicDecode, legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { KIB } from '@protocol/limits';

// The HTML standard scans 1 KiB, but browsers also honour a later declaration, and pages rely on that.
const CHARSET_SCAN_BYTES = 16 * KIB;
const HEADER_CHARSET = /charset\s*=\s*["']?([\w:.-]+)/i;
const META_CHARSET = /<meta\s[^<>]*?charset\s*=\s*["']?([\w:.-]+)/i;

function findEncoding(pattern: RegExp, text: string): string | null {
  return normalizeEncoding(pattern.exec(text)?.[1] ?? '');
}

/** Decodes by the byte order mark, else the charset in `contentType`, else a meta element, else as UTF-8. */
export function decodePage(body: Uint8Array, contentType: string): string {
  const metaEncoding = findEncoding(META_CHARSET, isomorphicDecode(body.subarray(0, CHARSET_SCAN_BYTES)));
  // A declaration that was readable as ASCII cannot be in UTF-16.
  const fallbackEncoding = metaEncoding && !metaEncoding.startsWith('utf-16') ? metaEncoding : 'utf-8';
  return legacyHookDecode(body, findEncoding(HEADER_CHARSET, contentType) ?? fallbackEncoding);
}
