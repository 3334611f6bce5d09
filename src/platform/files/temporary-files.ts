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

/** Android rejects a URI with "[" or "|", and finds no extension in one with "!", "'", "*" or "~". */
function encodePathSegment(fileName: string): string {
  return encodeURIComponent(fileName).replace(
    /[!'*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

export async function writeTemporaryFile(
  chunks: AsyncIterable<Uint8Array>,
  { fileName }: TemporaryFileOptions,
): Promise<TemporaryFile> {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, generateId());
  const file = new File(`${directory.uri.replace(/\/$/, '')}/${encodePathSegment(fileName)}`);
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
