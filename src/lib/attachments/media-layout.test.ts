import { expect, test } from 'vitest';
import { getMessageMediaWidth, layOutTileRows, TILE_GAP } from './media-layout';

function getBubbleSize(size: { width?: number; height?: number }) {
  const attachments = [{ kind: 'photo', mimeType: 'image/jpeg', ...size }];
  return layOutTileRows(attachments, getMessageMediaWidth(attachments, 300))[0].tileSize;
}

test.each([
  { name: 'landscape photo', size: { width: 4000, height: 3000 }, expected: { width: 300, height: 225 } },
  { name: 'portrait video', size: { width: 360, height: 640 }, expected: { width: 202, height: 359 } },
  { name: 'long screenshot', size: { width: 1080, height: 15000 }, expected: { width: 180, height: 360 } },
  { name: 'panorama', size: { width: 12000, height: 1500 }, expected: { width: 300, height: 100 } },
  { name: 'single pixel', size: { width: 1, height: 1 }, expected: { width: 180, height: 180 } },
  { name: 'video of unknown size', size: {}, expected: { width: 300, height: 169 } },
])('the bubble of a $name is bounded', ({ size, expected }) => {
  expect(getBubbleSize(size)).toEqual(expected);
});

test.each([2, 3, 4, 5, 6, 30])(
  'a grid of %i items shows up to six, in rows that fill its width',
  (itemCount) => {
    const rows = layOutTileRows(Array(itemCount).fill({}), 300);
    expect(rows.reduce((count, { tileCount }) => count + tileCount, 0)).toBe(Math.min(itemCount, 6));
    for (const { tileCount, tileSize } of rows)
      expect(tileCount * tileSize.width + (tileCount - 1) * TILE_GAP).toBeCloseTo(300);
  },
);
