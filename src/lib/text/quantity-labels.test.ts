import { expect, test } from 'vitest';
import { formatByteSize, formatDuration } from './quantity-labels';

test.each([
  [0, '0 B'],
  [1023, '1023 B'],
  [23_477, '23 KB'],
  [1_048_575, '1 MB'],
  [1_468_006, '1.4 MB'],
  [104_857_600, '100 MB'],
  [5_368_709_120, '5 GB'],
])('formatByteSize(%d) is %s', (byteCount, expected) => {
  expect(formatByteSize(byteCount)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [42_000, '0:42'],
  [59_600, '1:00'],
  [3_723_000, '1:02:03'],
  [NaN, '0:00'],
  [Infinity, '0:00'],
])('formatDuration(%d) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
