import { expect, test } from 'vitest';
import { getCenterSquare, getStandardSize, getThumbhashInputSize } from './image-size';

test('a 48-megapixel photo shrinks to 5 megapixels', () => {
  expect(getStandardSize({ width: 8000, height: 6000 })).toEqual({ width: 2582, height: 1936 });
});

test.each([
  ['a small photo', { width: 800, height: 600 }],
  ['a panorama', { width: 12_000, height: 1500 }],
  ['a long screenshot', { width: 1080, height: 15_000 }],
])('%s keeps its size', (_name, size) => {
  expect(getStandardSize(size)).toEqual(size);
});

test('no edge shrinks to zero', () => {
  expect(getThumbhashInputSize({ width: 10_000, height: 2 })).toEqual({ width: 100, height: 1 });
});

test('the centre square of a portrait spans its width', () => {
  expect(getCenterSquare({ width: 100, height: 301 })).toEqual({
    originX: 0,
    originY: 100,
    width: 100,
    height: 100,
  });
});
