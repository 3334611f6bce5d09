import baseConfig from '../../vitest.config.mts';

// These tests start PostgreSQL and Redis servers of their own, so they are not part of `npm test`.
export default {
  ...baseConfig,
  test: {
    ...baseConfig.test,
    include: ['test/faults/*.test.ts'],
    testTimeout: 180_000,
    // The files share one server bundle, and each rebinds ports that it has released.
    fileParallelism: false,
  },
};
