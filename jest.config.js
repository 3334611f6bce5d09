const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const NATIVE_MODULE_DIRECTORY = join(__dirname, 'test/screens/native-modules');
const PLATFORMS = ['ios', 'android'];

// Packages that ship only as ES modules or as uncompiled source.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@exodus',
  '@gorhom',
  '@legendapp',
  'lucide-react-native',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
  'quick-lru',
  'uuid',
  'thumbhash',
  'htmlparser2',
  'dom',
  'entities',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    caller: { name: 'metro', bundler: 'metro', platform },
    plugins: ['dynamic-import-node'],
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@protocol/(.*)$': '<rootDir>/protocol/$1',
      // Jest has no XMLHttpRequest, which the React Native build needs.
      '^axios$': require.resolve('axios'),
    },
    setupFiles: [
      'react-native-unistyles/mocks',
      'react-native-gesture-handler/jestSetup',
      ...readdirSync(NATIVE_MODULE_DIRECTORY).map((fileName) => join(NATIVE_MODULE_DIRECTORY, fileName)),
    ],
    // Unistyles must be configured before the first style sheet is imported.
    setupFilesAfterEnv: ['<rootDir>/src/state/theme.ts'],
  };
}

module.exports = {
  projects: PLATFORMS.map(createProject),
  globalSetup: '<rootDir>/test/screens/start-server.js',
  globalTeardown: '<rootDir>/test/screens/stop-server.js',
  testTimeout: 120_000,
};
