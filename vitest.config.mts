import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: {
      '@': fileURLToPath(new URL('src', import.meta.url)),
      '@protocol': fileURLToPath(new URL('protocol', import.meta.url)),
    },
  },
  test: {
    include: [
      '{adapters,dev,protocol,server,src}/**/*.test.ts',
      'test/{integration,simulation}/**/*.test.ts',
    ],
    setupFiles: ['test/support/request-sumo-sodium.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
  },
});
