import { expect, test } from 'vitest';
import { findAvailableFileName, sanitizeFileName, splitFileName } from './file-names';

test.each([
  'Отчёт 2026 (финал).txt',
  '見積書 #3 100% & more.txt',
  'notes.tar.gz',
  'data.xyz123',
  'Makefile',
  '.gitignore',
  '👩🏽‍💻.png',
  `${'a'.repeat(240)}.pdf`,
])('%s stays unchanged', (fileName) => {
  expect(sanitizeFileName(fileName)).toBe(fileName);
});

test.each([
  ['../../notes.txt', '.._.._notes.txt'],
  ['a\\b.txt', 'a_b.txt'],
  ['photo\u202egpj.exe', 'photogpj.exe'],
  ['line\nbreak\0.txt', 'linebreak.txt'],
  ['..', 'file'],
  [' ', 'file'],
])('%j becomes %j', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

test('a name over 255 bytes is cut between characters, and keeps its extension', () => {
  expect(sanitizeFileName(`${'я'.repeat(240)}.pdf`)).toBe(`${'я'.repeat(125)}.pdf`);
});

test.each([
  ['notes.tar.gz', '.tar.gz'],
  ['v1.2 final.pdf', '.pdf'],
  ['Makefile', ''],
  ['.gitignore', ''],
])('the extension of %s is %j', (fileName, expected) => {
  expect(splitFileName(fileName).extension).toBe(expected);
});

test('a taken name gets the first free number', () => {
  expect(findAvailableFileName('notes.txt', ['Notes.txt', 'notes (2).txt'])).toBe('notes (3).txt');
});
