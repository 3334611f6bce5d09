import { execFileSync } from 'node:child_process';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { bundleServerEntries } from './bundle-server';

const WEB_DIRECTORY = 'dist/web';
const COMPRESSIBLE_FILE = /\.(css|html|js|json|ttf|wasm)$/;

async function precompressWebFiles(): Promise<void> {
  const fileNames = (await readdir(WEB_DIRECTORY, { recursive: true })).filter((name) =>
    COMPRESSIBLE_FILE.test(name),
  );
  await Promise.all(
    fileNames.map(async (name) => {
      const path = join(WEB_DIRECTORY, name);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(await readFile(path)));
    }),
  );
}

async function buildRelease(): Promise<void> {
  await rm('dist', { recursive: true, force: true });
  await bundleServerEntries(['server/main.ts', 'server/moderate.ts'], 'dist/server');
  const exportArguments = [
    require.resolve('expo/bin/cli'),
    'export',
    '--platform',
    'web',
    '--output-dir',
    WEB_DIRECTORY,
  ];
  execFileSync(process.execPath, exportArguments, { stdio: 'inherit' });
  await precompressWebFiles();
}

void buildRelease();
