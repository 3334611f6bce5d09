import { beforeAll, expect, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { loadSodium } from '@/lib/e2ee/sodium';
import { deleteAllTemporaryFiles, writeTemporaryFile } from '@/platform/files/temporary-files';

beforeAll(loadSodium);

async function* generateChunks() {
  yield Uint8Array.of(1);
}

test('a file URI escapes the characters that Android cannot parse', async () => {
  const { uri } = await writeTemporaryFile(generateChunks(), {
    fileName: "a[1]|^'~.pdf",
    mimeType: 'application/pdf',
  });
  expect(uri.split('/').at(-1)).toBe('a%5B1%5D%7C%5E%27%7E.pdf');
});

test("a picker's copy that an earlier run left behind is deleted", async () => {
  const file = new File(Paths.cache, 'ImagePicker', 'photo.jpg');
  file.create({ intermediates: true });
  await deleteAllTemporaryFiles();
  expect(file.exists).toBe(false);
});
