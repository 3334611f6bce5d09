import { LIMITS, MIB } from '@protocol/limits';
import { expect, test, vi } from 'vitest';
import { enforceFileLimits } from './file-limits';

function createFile(name: string, size = 1) {
  return { name, source: { size }, release: vi.fn() };
}

test('a file of exactly 100 MB is accepted', () => {
  const file = createFile('a.bin', LIMITS.attachmentBytes);
  expect(enforceFileLimits([file], 30)).toEqual({ acceptedFiles: [file], refusals: [] });
});

test.each([
  [LIMITS.attachmentBytes + 1, '“a.bin” is 100.1 MB. The limit is 100 MB.'],
  [250 * MIB, '“a.bin” is 250 MB. The limit is 100 MB.'],
])('a file of %d bytes is refused with both sizes', (size, expected) => {
  expect(enforceFileLimits([createFile('a.bin', size)], 30)).toEqual({
    acceptedFiles: [],
    refusals: [expected],
  });
});

test('files past maxCount are left out', () => {
  const files = ['a', 'b', 'c', 'd'].map((name) => createFile(name));
  expect(enforceFileLimits(files, 2)).toEqual({
    acceptedFiles: files.slice(0, 2),
    refusals: ['There is room for 2, so the last 2 were left out.'],
  });
});

test('only refused files are released', () => {
  const files = [createFile('a', 200 * MIB), createFile('b'), createFile('c')];
  enforceFileLimits(files, 1);
  expect(files.map(({ release }) => release.mock.calls.length)).toEqual([1, 0, 1]);
});
