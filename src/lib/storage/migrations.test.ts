import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openNodeDatabase } from '../../../dev/node-client/node-storage';
import { migrateLocalDatabase } from './migrations';

test('a deleted value remains in no file of the open database', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'fernline-test-'));
  const database = openNodeDatabase(join(directory, 'fernline.db'));
  onTestFinished(() => database.close().then(() => rmSync(directory, { recursive: true })));
  const listFilesContaining = (text: string) =>
    readdirSync(directory, { withFileTypes: true })
      .filter((entry) => entry.isFile() && readFileSync(join(directory, entry.name)).includes(text))
      .map(({ name }) => name);

  await migrateLocalDatabase(database);
  await database.executeQuery('insert into records values (?, ?)', ['key', 'used ratchet key']);
  expect(listFilesContaining('used ratchet key')).toEqual(['fernline.db']);

  await database.executeQuery('delete from records', []);
  expect(listFilesContaining('used ratchet key')).toEqual([]);
});
