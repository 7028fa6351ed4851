import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];
const HERMES_MESSAGE = 'Hermes does not have this.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'apps/mobile/{ios,android}', '**/*.generated.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages}/*/{src,dev}/**/*.{ts,tsx}', 'tools/**/*.ts'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['apps/{mobile,console}/{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/src/**', 'packages/*/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'window', 'document', 'localStorage', 'WebAssembly'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Locale'].map(
            (property) => ({ object: 'Intl', property }),
          ),
          { object: 'AbortSignal' },
          { object: 'Array', property: 'fromAsync' },
          ...['groupBy', 'toSorted', 'isWellFormed', 'toWellFormed', 'throwIfAborted'].map((property) => ({
            property,
          })),
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.js', '**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
