import expo from 'eslint-config-expo/flat.js';
import next from 'eslint-config-next/core-web-vitals';
import nextTypeScript from 'eslint-config-next/typescript';
import { defineConfig, globalIgnores } from 'eslint/config';

const APP = 'apps/mobile/**';
const TESTS = ['**/__tests__/**', '**/*.test.*', 'e2e/**', '**/jest.*'];

const resolveFrom = (project) => ({
  'import/resolver': { typescript: { project } },
  'import/ignore': ['node_modules'],
});

export default defineConfig([
  globalIgnores([
    '**/{dist,.next,.expo,android,ios}/',
    '{data,test-results,playwright-report}/',
    'src/generated/',
    '**/*-env.d.ts',
  ]),
  {
    ignores: [APP],
    extends: [next, nextTypeScript],
    settings: resolveFrom(`${import.meta.dirname}/tsconfig.json`),
    // The server has routes only, no pages.
    rules: { '@next/next/no-html-link-for-pages': 'off' },
  },
  {
    files: [APP],
    extends: [expo],
    settings: resolveFrom(`${import.meta.dirname}/apps/mobile/tsconfig.json`),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // jest.mock factories cannot import, and Playwright's fixtures call a `use` that is no hook.
      '@typescript-eslint/no-require-imports': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
]);
