import type { Attachment } from '@protocol/message-content';
import { isVisualMedia } from './attachment-kind';

export const TILE_GAP = 2;
const MAX_MESSAGE_MEDIA_WIDTH = 320;
const MIN_MESSAGE_MEDIA_WIDTH = 180;
const MAX_MESSAGE_MEDIA_HEIGHT = 360;
const MAX_TILE_HEIGHT = 560;
// A picture outside these proportions is cropped in its tile, and whole in the viewer.
const MIN_ASPECT_RATIO = 1 / 2;
const MAX_ASPECT_RATIO = 3;
const DEFAULT_ASPECT_RATIO = 16 / 9;
/** The number of tiles in each row, for one to six items. Further items are counted on the last tile. */
const ROW_PATTERNS = [[1], [2], [1, 2], [2, 2], [2, 3], [3, 3]];

export interface Size {
  width: number;
  height: number;
}

function getTileAspectRatio({ width, height }: Partial<Size>): number {
  if (!width || !height) return DEFAULT_ASPECT_RATIO;
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** The width of a message's photos and videos. Null when it has none. */
export function getMessageMediaWidth(attachments: Attachment[], maxWidth: number): number | null {
  const first = attachments.find(isVisualMedia);
  if (!first) return null;
  const availableWidth = Math.floor(Math.min(maxWidth, MAX_MESSAGE_MEDIA_WIDTH));
  if (attachments.length > 1) return availableWidth;
  const naturalWidth = Math.min(
    first.width ?? Infinity,
    MAX_MESSAGE_MEDIA_HEIGHT * getTileAspectRatio(first),
  );
  return Math.min(availableWidth, Math.max(Math.floor(naturalWidth), MIN_MESSAGE_MEDIA_WIDTH));
}

export interface TileRow {
  firstIndex: number;
  tileCount: number;
  tileSize: Size;
}

/** Depends only on what travels in the message, so nothing moves when the pictures load. */
export function layOutTileRows(items: Partial<Size>[], gridWidth: number): TileRow[] {
  const [first] = items;
  const fullRowAspectRatio = first && items.length === 1 ? getTileAspectRatio(first) : DEFAULT_ASPECT_RATIO;
  const rows: TileRow[] = [];
  let firstIndex = 0;
  for (const tileCount of ROW_PATTERNS[Math.min(items.length, ROW_PATTERNS.length) - 1] ?? []) {
    const width = (gridWidth - TILE_GAP * (tileCount - 1)) / tileCount;
    const height = tileCount === 1 ? Math.min(width / fullRowAspectRatio, MAX_TILE_HEIGHT) : width;
    rows.push({ firstIndex, tileCount, tileSize: { width, height: Math.round(height) } });
    firstIndex += tileCount;
  }
  return rows;
}
