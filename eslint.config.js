import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const APP_LAYERS = ['app', 'components', 'lib'];
const API_LAYERS = [
  'cli',
  'server',
  'collection',
  'ingestion',
  'accounts',
  'notifications',
  'matching',
  'favourites',
  'swipes',
  'profiles',
  'offers',
  'auth',
  'sms',
  'jobs',
  'database',
  'http',
  'config',
];

/** Each layer may import those after it, and none before it. */
function oneWayZones(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
  }));
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/dist-phones/',
    '**/generated/',
    '**/.expo/',
    '**/output/',
    '.data/',
  ]),
  js.configs.recommended,
  expo,
  {
    settings: {
      react: { version: '19.2' },
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: {
          project: `${import.meta.dirname}/apps/mobile/tsconfig.json`,
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      // TypeScript already checks these, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...oneWayZones('apps/mobile', APP_LAYERS),
            ...oneWayZones('services/api/src', API_LAYERS),
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.config.ts'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['apps/mobile/{app,components}/**/*.tsx'],
    ignores: TESTS,
    // Every label comes from the translation files.
    rules: { 'react/jsx-no-literals': 'error' },
  },
  {
    files: TESTS,
    rules: { 'import/no-restricted-paths': 'off', 'no-undef': 'off' },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
);
