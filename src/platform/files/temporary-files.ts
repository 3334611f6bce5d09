import { Directory, File, Paths } from 'expo-file-system';
import { generateId } from '@/lib/e2ee/sodium';
import { appendToFile } from './file-handles';
import type { TemporaryFile, TemporaryFileOptions } from './temporary-file-types';

const DIRECTORY_NAME = 'decrypted-files';

async function deleteDirectory(directory: Directory): Promise<void> {
  if (directory.exists) directory.delete();
}

export async function writeTemporaryFile(
  chunks: AsyncIterable<Uint8Array>,
  { fileName }: TemporaryFileOptions,
): Promise<TemporaryFile> {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, generateId());
  const file = new File(directory, fileName);
  try {
    for await (const chunk of chunks) appendToFile(file, chunk);
  } catch (error) {
    await deleteDirectory(directory);
    throw error;
  }
  return { uri: file.uri, deleteFile: () => deleteDirectory(directory) };
}

export function deleteAllTemporaryFiles(): Promise<void> {
  return deleteDirectory(new Directory(Paths.cache, DIRECTORY_NAME));
}
