import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/test/**', '**/*.test.*', 'e2e/**'];
const APPS = { group: ['@gallery/server*', '@gallery/cli', '**/apps/**'], message: 'Packages never import apps.' };
const PLATFORMS = {
  group: ['node:*', 'react-native*', 'expo*', '@gallery/vision*'],
  message: 'This code runs on the phone, in the browser and in Node: pass the platform in.',
};
const NODE_ONLY = { group: ['node:*', '@gallery/server*', '@gallery/vision*'], message: 'Clients cannot run this.' };

const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'data/', 'test-results/', 'apps/mobile/{ios,android}/', '**/expo-env.d.ts'] },
  { ignores: ['apps/{mobile,guest}/**'], extends: [js.configs.recommended, ts.configs.recommended] },
  {
    files: ['apps/{mobile,guest}/**/*.{ts,tsx,js,mjs,cjs}'],
    extends: [expo],
    // tsc and the bundlers check imports, and know the platform twins.
    rules: Object.fromEntries(
      ['no-unresolved', 'namespace', 'default', 'named', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  forbid(['packages/**/*.ts'], [APPS]),
  forbid(['packages/*/src/**/*.ts'], [APPS, PLATFORMS], ['packages/vision/**', 'packages/*/src/node/**']),
  forbid(
    ['apps/mobile/**/*.{ts,tsx}', 'apps/guest/src/**/*.{ts,tsx}'],
    [NODE_ONLY],
    ['**/*.config.ts', '**/plugin/**'],
  ),
);
