import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { build } from 'esbuild';
import { bundleServerEntries } from './bundle-server';

const WEB_DIRECTORY = 'dist/web';
const COMPRESSIBLE_FILE = /\.(css|html|js|json|ttf|wasm)$/;

async function listWebFiles(): Promise<string[]> {
  const entries = await readdir(WEB_DIRECTORY, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => join(parentPath, name));
}

/** The first screen waits for its fonts, which the app would request only after its script has run. */
async function addFontPreloads(): Promise<void> {
  const pagePath = join(WEB_DIRECTORY, 'index.html');
  const links = (await listWebFiles())
    .filter((path) => path.includes('/assets/fonts/'))
    .map((path) => `<link rel="preload" as="font" crossorigin href="/${relative(WEB_DIRECTORY, path)}">`);
  const page = await readFile(pagePath, 'utf8');
  await writeFile(pagePath, page.replace('</head>', `${links.join('')}</head>`));
}

async function bundleServiceWorker(): Promise<void> {
  const manifest = await Promise.all(
    (await listWebFiles()).map(async (path) => ({
      url: `/${relative(WEB_DIRECTORY, path)}`,
      revision: createHash('sha256')
        .update(await readFile(path))
        .digest('hex'),
    })),
  );
  await build({
    entryPoints: ['adapters/offline-cache/service-worker.ts'],
    outdir: WEB_DIRECTORY,
    bundle: true,
    minify: true,
    define: { PRECACHE_MANIFEST: JSON.stringify(manifest) },
  });
}

async function precompressWebFiles(): Promise<void> {
  const paths = (await listWebFiles()).filter((path) => COMPRESSIBLE_FILE.test(path));
  await Promise.all(
    paths.map(async (path) => writeFile(`${path}.br`, await promisify(brotliCompress)(await readFile(path)))),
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
  await addFontPreloads();
  await bundleServiceWorker();
  await precompressWebFiles();
}

void buildRelease();
