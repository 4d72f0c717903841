import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const app = 'apps/mobile/src';
const tests = ['**/*.test.*', '**/testing/**', 'e2e/**', 'bench/**'];

const featureZones = readdirSync(`${app}/features`).flatMap((name) => {
  const own = `${app}/features/${name}`;
  return [
    {
      target: own,
      from: `${app}/features`,
      except: readdirSync(`${app}/features`).map((other) =>
        other === name ? other : `${other}/index.ts`,
      ),
      message: 'Reach another feature through its index.ts.',
    },
    { target: `${own}/domain`, from: [`${own}/data`, `${own}/presentation`] },
    { target: `${own}/data`, from: `${own}/presentation` },
    { target: `${own}/presentation`, from: `${own}/data` },
  ];
});

const positionalBoolean = {
  selector:
    ':function > Identifier.params:not(:first-child) > TSTypeAnnotation > TSBooleanKeyword',
  message: 'Name a boolean argument by passing it in an object.',
};

export default ts.config(
  { ignores: ['**/dist', '**/.expo', 'apps/mobile/{public,ios,android}'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    plugins: { import: importPlugin },
    settings: {
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: { project: 'apps/mobile/tsconfig.json' },
      },
    },
    rules: {
      eqeqeq: 'error',
      'no-restricted-syntax': ['error', positionalBoolean],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: 'packages', from: 'apps' },
            { target: 'apps/server', from: 'apps/mobile' },
            { target: 'apps/mobile', from: 'apps/server' },
            { target: `${app}/core`, from: `${app}/features` },
            { target: [`${app}/core`, `${app}/features`], from: `${app}/boot` },
            ...featureZones,
          ],
        },
      ],
    },
  },
  {
    files: [`${app}/**`],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    // Hermes lacks these, and the browser tests would not notice.
    files: [`${app}/**`, 'packages/**'],
    ignores: tests,
    rules: {
      'no-restricted-globals': ['error', 'crypto'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { property: 'groupBy' },
        ...[
          'DisplayNames',
          'ListFormat',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
        ].map((property) => ({ object: 'Intl', property })),
      ],
    },
  },
  {
    files: [`${app}/features/*/domain/**`],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(@?react|@?expo|@maplibre|maplibre|axios|zustand$|@/core/(ui|device|http)|@/features)',
              allowTypeImports: true,
              message: 'Domain code imports no React and no platform module.',
            },
          ],
        },
      ],
    },
  },
  {
    files: [...tests, '**/*.cjs', '**/*.config.js'],
    languageOptions: { globals: globals.jest },
    rules: {
      'import/no-restricted-paths': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
