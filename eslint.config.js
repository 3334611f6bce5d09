const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'dev/.data', 'test-results']),
  expoConfig,
  {
    // tsc and dependency-cruiser check imports, without parsing every dependency again.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  // ESLint skips this extension unless a pattern names it.
  { files: ['**/*.mts'] },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['{src,adapters}/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}', ...TEST_FILES],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'location',
        'localStorage',
        'indexedDB',
        'crypto',
        'Buffer',
      ],
    },
  },
  // Vitest and Playwright read a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: TEST_FILES, rules: { 'no-empty-pattern': 'off' } },
]);
