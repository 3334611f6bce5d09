import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import type { ByteSource } from '../../storage/file-store';

const BUFFER_BYTES = 256 * 1024;

export { latin1fromString as encodeLatin1, latin1toString as decodeLatin1 };

/** The structure of a file does not allow its metadata to be found or removed. */
export class MediaStructureError extends Error {
  override name = 'MediaStructureError';
}

/** `end` is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

export type ByteOrder = 'bigEndian' | 'littleEndian';

export function encodeUint32(value: number, byteOrder: ByteOrder = 'bigEndian'): Uint8Array {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value, byteOrder === 'littleEndian');
  return bytes;
}

/** Buffers a source, so that a parser can make many small reads. */
export class ByteReader {
  readonly size: number;
  private buffer: Uint8Array = new Uint8Array(0);
  private bufferOffset = 0;

  constructor(private readonly source: ByteSource) {
    this.size = source.size;
  }

  /** Returns at least `minLength` bytes from `offset`, and as many more as are buffered. */
  async readAvailable(offset: number, minLength: number): Promise<Uint8Array> {
    if (offset + minLength > this.size)
      throw new MediaStructureError(`${minLength} bytes at offset ${offset} exceed size ${this.size}`);
    if (offset < this.bufferOffset || offset + minLength > this.bufferOffset + this.buffer.length) {
      const length = Math.min(Math.max(minLength, BUFFER_BYTES), this.size - offset);
      this.buffer = await this.source.readBytes(offset, length);
      this.bufferOffset = offset;
    }
    return this.buffer.subarray(offset - this.bufferOffset);
  }

  async readUint(offset: number, byteCount: number, byteOrder: ByteOrder = 'bigEndian'): Promise<number> {
    const bytes = (await this.readAvailable(offset, byteCount)).subarray(0, byteCount);
    const appendByte = (value: number, byte: number): number => value * 256 + byte;
    return byteOrder === 'bigEndian' ? bytes.reduce(appendByte, 0) : bytes.reduceRight(appendByte, 0);
  }

  /** One character per byte. Shorter than `maxLength` at the end of the source. */
  async readText(offset: number, maxLength: number): Promise<string> {
    const length = Math.min(maxLength, this.size - offset);
    if (length <= 0) return '';
    return latin1toString((await this.readAvailable(offset, length)).subarray(0, length));
  }
}
