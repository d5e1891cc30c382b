const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.spec.{ts,tsx}', 'test/**', 'e2e/**', 'benchmarks/**'];

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'android/',
    'ios/',
    '**/dist/',
    '**/.expo/',
    'src/db/migrations/',
    'src/api/schema.generated.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: ['./src', './index.ts'], from: ['./dev', './test', './server'] }] },
      ],
    },
  },
  {
    files: ['**/*.js', ...TEST_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // Playwright's fixtures receive a function named `use`, which is not React's.
    files: ['e2e/**', 'benchmarks/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
