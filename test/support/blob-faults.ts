import { readFile, writeFile } from 'node:fs/promises';

/** Inverts one byte of a file. A second call restores it. */
export async function invertLastByte(path: string) {
  const bytes = await readFile(path);
  bytes[bytes.length - 1] ^= 0xff;
  await writeFile(path, bytes);
}
