import { mkdirSync, openAsBlob, rmSync } from 'node:fs';
import { appendFile, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';
import { createBlobByteSource } from '@/lib/storage/byte-source';
import type { FileStore } from '@/lib/storage/file-store';
import type { KeyValueStore } from '@/lib/storage/key-value-store';
import type { SqlDatabase, SqlValue } from '@/lib/storage/sql-database';

export function openNodeDatabase(path: string): SqlDatabase {
  // The library locks with a directory, which a killed process leaves behind.
  rmSync(`${path}.lock`, { recursive: true, force: true });
  const database = new sqlite.Database(path);
  // Commits survive a killed process; surviving a power cut is not worth an fsync here.
  database.exec('pragma synchronous = off');
  return {
    executeScript: async (sql) => database.exec(sql),
    executeQuery: async <Row>(sql: string, parameters: SqlValue[]) => database.all(sql, parameters) as Row[],
    close: async () => database.close(),
  };
}

export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

export function openNodeFileStore(directory: string): FileStore {
  mkdirSync(directory, { recursive: true });
  return {
    openFile: (name) =>
      stat(join(directory, name)).then(
        async () => createBlobByteSource(await openAsBlob(join(directory, name))),
        () => null,
      ),
    appendBytes: (name, bytes) => appendFile(join(directory, name), bytes),
    deleteFile: (name) => rm(join(directory, name), { force: true }),
    listFileNames: () => readdir(directory),
  };
}
