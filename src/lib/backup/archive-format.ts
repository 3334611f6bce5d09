import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { blobPointerSchema } from '@protocol/blob-pointer';
import type { PublicDevice } from '@protocol/devices';
import { MIB } from '@protocol/limits';
import { idSchema } from '@protocol/primitives';
import { z } from 'zod';
import type { AlbumKeyring } from '../albums/album-keyring';
import type { Message } from '../storage/stored-message';

export const ARCHIVE_VERSION = 1;

/** A part ends with the record that reaches this length. Only one part is in memory at a time. */
const PART_CHARACTERS = MIB;

export type ArchiveRecord =
  | { type: 'albumKeyring'; keyring: AlbumKeyring }
  | { type: 'pinnedDevice'; device: PublicDevice }
  | { type: 'hiddenMessage'; messageId: string }
  | { type: 'message'; message: Message };

/** Whoever holds the manifest can read the archive. Its digests fix the content and order of the parts. */
export const archiveManifestSchema = z.object({
  version: z.int().positive(),
  archiveId: idSchema,
  parts: z.array(blobPointerSchema),
});
export type ArchiveManifest = z.infer<typeof archiveManifestSchema>;

/** Receives the completed share, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

interface EncodedPart {
  records: ArchiveRecord[];
  /** UTF-8 JSON Lines. */
  plaintext: Uint8Array;
}

export async function* encodeArchiveParts(
  recordPages: AsyncIterable<ArchiveRecord[]>,
): AsyncGenerator<EncodedPart> {
  let records: ArchiveRecord[] = [];
  let lines: string[] = [];
  let characterCount = 0;
  for await (const page of recordPages) {
    for (const record of page) {
      if (characterCount >= PART_CHARACTERS) {
        yield { records, plaintext: utf8fromString(lines.join('\n')) };
        records = [];
        lines = [];
        characterCount = 0;
      }
      const line = JSON.stringify(record);
      records.push(record);
      lines.push(line);
      characterCount += line.length;
    }
  }
  yield { records, plaintext: utf8fromString(lines.join('\n')) };
}

export function decodeArchivePart(plaintext: Uint8Array): ArchiveRecord[] {
  return utf8toString(plaintext)
    .split('\n')
    .map((line) => JSON.parse(line) as ArchiveRecord);
}

export function listArchivedMessages(records: ArchiveRecord[]): Message[] {
  return records.flatMap((record) => (record.type === 'message' ? [record.message] : []));
}
