import { createBlobByteSource } from '@/lib/storage/byte-source';
import type { FileStore } from '@/lib/storage/file-store';
import {
  ignoreNotFound,
  openOpfsDirectory,
  removeOpfsEntry,
  throwWriteError,
  writeOpfsFile,
} from './opfs.web';

// Appending to an OPFS file copies it first. So each file is a directory of parts, numbered in order.

const ROOT_DIRECTORY_NAME = 'encrypted-files';

async function listEntryNames(directory: FileSystemDirectoryHandle): Promise<string[]> {
  const names: string[] = [];
  for await (const name of directory.keys()) names.push(name);
  return names;
}

async function countParts(directory: FileSystemDirectoryHandle): Promise<number> {
  // An interrupted write can leave the browser's swap file behind.
  return (await listEntryNames(directory)).filter((name) => /^\d+$/.test(name)).length;
}

export async function openFileStore(directoryName: string): Promise<FileStore> {
  const directory = await openOpfsDirectory(ROOT_DIRECTORY_NAME, directoryName);
  return {
    async openFile(name) {
      const partDirectory = await directory.getDirectoryHandle(name).catch(ignoreNotFound);
      if (!partDirectory) return null;
      const parts = Array.from({ length: await countParts(partDirectory) }, async (_value, index) =>
        (await partDirectory.getFileHandle(String(index))).getFile(),
      );
      const blob = new Blob(await Promise.all(parts));
      return { ...createBlobByteSource(blob), blob };
    },
    async appendBytes(name, bytes) {
      const partDirectory = await directory.getDirectoryHandle(name, { create: true }).catch(throwWriteError);
      await writeOpfsFile(partDirectory, String(await countParts(partDirectory)), [bytes]);
    },
    deleteFile: (name) => removeOpfsEntry(directory, name),
    listFileNames: () => listEntryNames(directory),
  };
}

export async function deleteAllFileStores(): Promise<void> {
  await removeOpfsEntry(await openOpfsDirectory(), ROOT_DIRECTORY_NAME);
}
