import { expect, test } from 'vitest';
import { createMemoryByteSource } from '../../storage/byte-source';
import { applyEdits, deleteRange, replaceRange, zeroRange } from './byte-edits';
import { MediaStructureError } from './byte-reader';

const source = createMemoryByteSource(Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8, 9));

test('every window of an edited source reads the edited bytes', async () => {
  const edited = applyEdits(source, [
    zeroRange({ start: 5, end: 8 }, Uint8Array.of(60)),
    deleteRange({ start: 0, end: 1 }),
    replaceRange({ start: 2, end: 4 }, Uint8Array.of(30)),
  ]);
  const expected = Uint8Array.of(2, 30, 5, 60, 0, 0, 9);
  for (let offset = 0; offset <= expected.length; offset++) {
    for (let length = 0; length <= expected.length + 1; length++)
      expect(await edited.readBytes(offset, length)).toEqual(expected.slice(offset, offset + length));
  }
});

test('overlapping edits are refused', () => {
  const edits = [deleteRange({ start: 0, end: 4 }), deleteRange({ start: 3, end: 5 })];
  expect(() => applyEdits(source, edits)).toThrow(MediaStructureError);
});

test('an edit past the end of the source is refused', () => {
  expect(() => applyEdits(source, [zeroRange({ start: 8, end: 10 })])).toThrow(MediaStructureError);
});
