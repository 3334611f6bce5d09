import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { graphemeSegments } from 'unicode-segmenter/grapheme';

const MAX_FILE_NAME_BYTES = 255;
const FALLBACK_FILE_NAME = 'file';
// A direction override can make "gpj.exe" read as "exe.jpg".
const HIDDEN_CHARACTER = /[\p{Cc}\p{Surrogate}\u202a-\u202e\u2066-\u2069]/gu;
const PATH_SEPARATOR = /[/\\]/g;
const EXTENSION = /(\.tar)?\.[\p{L}\p{N}]{1,10}$/u;

/** `extension` includes its dot, and is empty for names such as "Makefile" and ".gitignore". */
export function splitFileName(fileName: string): { stem: string; extension: string } {
  const index = fileName.search(EXTENSION);
  return index > 0
    ? { stem: fileName.slice(0, index), extension: fileName.slice(index) }
    : { stem: fileName, extension: '' };
}

function truncateToByteCount(text: string, maxByteCount: number): string {
  let byteCount = 0;
  for (const { segment, index } of graphemeSegments(text)) {
    byteCount += utf8fromStringLoose(segment).length;
    if (byteCount > maxByteCount) return text.slice(0, index);
  }
  return text;
}

/** Turns a sender's file name into one path segment that file systems accept. Ordinary names stay unchanged. */
export function sanitizeFileName(fileName: string): string {
  const { stem, extension } = splitFileName(
    fileName.replace(HIDDEN_CHARACTER, '').replace(PATH_SEPARATOR, '_').trim(),
  );
  const maxStemBytes = MAX_FILE_NAME_BYTES - utf8fromStringLoose(extension).length;
  const sanitized = truncateToByteCount(stem, maxStemBytes) + extension;
  return /^\.*$/.test(sanitized) ? FALLBACK_FILE_NAME : sanitized;
}

/** Numbers the name as "notes (2).txt" when `takenNames` holds it. File systems may ignore case. */
export function findAvailableFileName(fileName: string, takenNames: string[]): string {
  const taken = new Set(takenNames.map((name) => name.toLowerCase()));
  const { stem, extension } = splitFileName(fileName);
  let candidate = fileName;
  for (let copyNumber = 2; taken.has(candidate.toLowerCase()); copyNumber++)
    candidate = `${stem} (${copyNumber})${extension}`;
  return candidate;
}
