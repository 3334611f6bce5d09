import { getDescendantBox, VERSION_AND_FLAGS_BYTES, type Box } from './boxes';
import type { ByteRange, ByteReader } from './byte-reader';

/** By the 1-based number of the first chunk to which each count applies. */
async function readSamplesPerChunk(reader: ByteReader, sampleTable: Box): Promise<Map<number, number>> {
  const { content } = await getDescendantBox(reader, sampleTable, /stsc/);
  const sampleCounts = new Map<number, number>();
  const firstEntryOffset = content.start + VERSION_AND_FLAGS_BYTES + 4;
  for (let offset = firstEntryOffset; offset < content.end; offset += 12)
    sampleCounts.set(await reader.readUint(offset, 4), await reader.readUint(offset + 4, 4));
  return sampleCounts;
}

async function readChunkOffsets(reader: ByteReader, sampleTable: Box): Promise<number[]> {
  const { type, content } = await getDescendantBox(reader, sampleTable, /stco|co64/);
  const entryBytes = type === 'co64' ? 8 : 4;
  const chunkOffsets: number[] = [];
  const firstEntryOffset = content.start + VERSION_AND_FLAGS_BYTES + 4;
  for (let offset = firstEntryOffset; offset < content.end; offset += entryBytes)
    chunkOffsets.push(await reader.readUint(offset, entryBytes));
  return chunkOffsets;
}

/** The ranges of the file that hold a track's samples. */
export async function listTrackChunks(reader: ByteReader, sampleTable: Box): Promise<ByteRange[]> {
  const sampleCounts = await readSamplesPerChunk(reader, sampleTable);
  const chunkOffsets = await readChunkOffsets(reader, sampleTable);
  const sampleSizes = await getDescendantBox(reader, sampleTable, /stsz/);
  const uniformSizeOffset = sampleSizes.content.start + VERSION_AND_FLAGS_BYTES;
  // Zero when a table lists the size of each sample.
  const uniformSampleSize = await reader.readUint(uniformSizeOffset, 4);

  const chunks: ByteRange[] = [];
  let sizeEntryOffset = uniformSizeOffset + 8;
  let sampleCount = 0;
  for (const [chunkIndex, start] of chunkOffsets.entries()) {
    sampleCount = sampleCounts.get(chunkIndex + 1) ?? sampleCount;
    let end = start + uniformSampleSize * sampleCount;
    if (uniformSampleSize === 0) {
      for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++, sizeEntryOffset += 4)
        end += await reader.readUint(sizeEntryOffset, 4);
    }
    chunks.push({ start, end });
  }
  return chunks;
}
