import { Directory, File, Paths } from 'expo-file-system';
import { generateId } from '@/lib/e2ee/sodium';
import { appendToFile } from './file-handles';
import type { TemporaryFile, TemporaryFileOptions } from './temporary-file-types';

const DIRECTORY_NAME = 'decrypted-files';
// Expo's pickers, manipulator and recorder write plaintext here, which remains if the app is killed.
const LIBRARY_DIRECTORY_NAMES = ['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Audio', 'ExpoAudio'];

async function deleteDirectory(directory: Directory): Promise<void> {
  if (directory.exists) directory.delete();
}

export async function writeTemporaryFile(
  chunks: AsyncIterable<Uint8Array>,
  { fileName }: TemporaryFileOptions,
): Promise<TemporaryFile> {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, generateId());
  // expo-file-system does not escape "[", "]" or "|" in a path segment, and Android rejects such a URI.
  const file = new File(`${directory.uri.replace(/\/$/, '')}/${encodeURIComponent(fileName)}`);
  try {
    for await (const chunk of chunks) appendToFile(file, chunk);
  } catch (error) {
    await deleteDirectory(directory);
    throw error;
  }
  return { uri: file.uri, deleteFile: () => deleteDirectory(directory) };
}

export async function deleteAllTemporaryFiles(): Promise<void> {
  for (const name of [DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES])
    await deleteDirectory(new Directory(Paths.cache, name));
}
