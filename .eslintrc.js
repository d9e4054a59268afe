const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NOT_ON_HERMES = ['crypto', 'TextDecoder', 'structuredClone', 'Buffer'];
const HOST_ONLY = [
  'window',
  'document',
  'navigator',
  'process',
  'global',
  'globalThis',
];
const METHODS_NOT_ON_HERMES = ['toSorted', 'toSpliced', 'groupBy', 'fromAsync'];

const OFFLINE = 'Reelember makes no network calls.';
const HERMES = 'Hermes lacks this: it passes in tests and crashes on a phone.';
const ONE_APP = 'The app never asks where it runs. Hand it a service instead.';

const forbidImports = (...patterns) => [
  'error',
  {
    paths: [
      {
        name: 'react-native',
        importNames: ['Alert', 'Linking'],
        message: 'Use our own dialogs, and open no links.',
      },
    ],
    patterns: [
      {
        group: ['**/dev/**', '**/test/**', '**/bench/**', 'node:*'],
        message: ONE_APP,
      },
      ...patterns,
    ],
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'build/',
    'test-results/',
    '!.eslintrc.js',
    '!.prettierrc.js',
  ],
  reportUnusedDisableDirectives: true,
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/consistent-type-imports': 'error',
      },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...NETWORK.map(name => ({ name, message: OFFLINE })),
          ...NOT_ON_HERMES.map(name => ({ name, message: HERMES })),
          ...HOST_ONLY.map(name => ({ name, message: ONE_APP })),
        ],
        'no-restricted-properties': [
          'error',
          ...METHODS_NOT_ON_HERMES.map(property => ({
            property,
            message: HERMES,
          })),
          {
            property: 'localeCompare',
            message: 'Very slow on Hermes. Compare folded text.',
          },
        ],
        'no-restricted-syntax': [
          'error',
          { selector: "Literal[value='web']", message: ONE_APP },
        ],
        'no-restricted-imports': forbidImports(),
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
    {
      files: ['src/domain/**/*.ts'],
      rules: {
        'no-restricted-imports': forbidImports({
          group: [
            'react',
            'react-native*',
            '**/store/*',
            '**/storage/*',
            '**/services/**',
            '**/utils/clock',
          ],
          message: 'Rules are pure: no React, storage or clock.',
        }),
      },
    },
    {
      files: ['src/{screens,components}/**/*.{ts,tsx}'],
      rules: {
        'no-restricted-imports': forbidImports({
          group: ['**/storage/*'],
          message: 'Screens reach storage through a store action.',
        }),
      },
    },
    {
      files: ['test/**/*.js', '*.config.js'],
      env: { node: true, jest: true, browser: true, es2022: true },
      globals: { setTimeZone: 'readonly' },
    },
  ],
};
