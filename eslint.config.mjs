import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'Release code must not import from dev/.',
};
const PLATFORM_IMPORTS = {
  group: ['**/platform/native/**', '**/platform/web/**'],
  message: 'Shared code reaches an adapter through getPlatform().',
};

export default defineConfig(
  {
    ignores: [
      'android',
      'ios',
      'server',
      'dist',
      '.cache',
      'playwright-report',
      'src/api/schema.d.ts',
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      eqeqeq: 'error',
      curly: 'error',
    },
  },
  {
    // A jest.mock factory cannot use an import.
    files: ['**/*.js', ...TEST_FILES],
    languageOptions: {
      globals: { ...globals.node, ...globals.jest, __DEV__: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**', 'web/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/platform/{native,web}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, PLATFORM_IMPORTS] },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
      ],
    },
  },
);
