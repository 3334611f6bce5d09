import { build } from 'esbuild';

export async function bundleServerEntries(entryPoints: string[], outputDirectory: string): Promise<void> {
  await build({
    entryPoints,
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
  });
}
