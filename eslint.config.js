import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.{test,system}.{ts,tsx}', '**/testing/**', 'e2e/**'];

export default defineConfig(
  globalIgnores(['dist', '**/.expo', 'app/android', 'app/ios', 'test-results', 'playwright-report']),
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] },
  },
  {
    files: ['{core,server,app}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      'no-console': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks, 'react-native': reactNative },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-raw-text': ['error', { skip: ['Copy', 'Hint', 'Caption', 'Heading', 'Label'] }],
      'no-restricted-syntax': ['error', { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Put words in locales/ and use t().' }],
      'no-restricted-imports': ['error', { name: 'react-native', importNames: ['Alert'], message: 'Alert is silent on the web.' }],
    },
  },
  { files: [...TESTS, '**/*.cjs', 'app/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } }
);
