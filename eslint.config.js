const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only from the layers after it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['services'],
  ['database', 'platform'],
  ['style', 'locales', 'config', 'utils', 'types'],
];
const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const layerZones = LAYERS.map((directories, index) => ({
  target: toPaths(directories),
  from: toPaths([...LAYERS.slice(0, index).flat(), 'dev', 'tests']),
}));

module.exports = defineConfig([
  { ignores: ['server/', 'android/', 'ios/', '**/dist/', '**/.expo/', '**/*.generated.ts'] },
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'parent', 'sibling', 'index'],
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./App.tsx', './index.ts'], from: toPaths(['dev', 'tests']) }] },
      ],
    },
  },
  {
    files: ['{services,database,utils}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['react', 'react-native'],
          patterns: ['expo', 'expo-*', '**/platform/native/**', '**/style/theme'],
        },
      ],
    },
  },
  // A jest.mock factory cannot use the file's imports.
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
