import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '@/lib/storage/file-store';
import { appendToFile, createFileByteSource } from './file-handles';

const ROOT_DIRECTORY_NAME = 'encrypted-files';

export async function openFileStore(directoryName: string): Promise<FileStore> {
  const directory = new Directory(Paths.document, ROOT_DIRECTORY_NAME, directoryName);
  directory.create({ intermediates: true, idempotent: true });
  return {
    async openFile(name) {
      const file = new File(directory, name);
      return file.exists ? createFileByteSource(file) : null;
    },
    async appendBytes(name, bytes) {
      appendToFile(new File(directory, name), bytes);
    },
    async deleteFile(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
    listFileNames: async () => directory.list().map(({ name }) => name),
  };
}

export async function deleteAllFileStores(): Promise<void> {
  const root = new Directory(Paths.document, ROOT_DIRECTORY_NAME);
  if (root.exists) root.delete();
}
