const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A directory may import only from itself and from those after it. */
const LAYERS = [
  'test',
  'dev',
  'app',
  'components',
  'hooks',
  'contexts',
  'store',
  'services',
  'modules',
  'config',
  'domain/export',
  'domain/editor',
  'domain/drawing',
  'domain/takeoff',
  'domain/plan',
  'domain/capture',
  'domain/text',
  'domain/units',
  'domain/geometry',
  'domain/utils',
];

const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./${higherLayer}`),
  message: 'Imports point down the list of layers in docs/architecture.md.',
}));

const APP_FILES = ['index.ts', ...LAYERS.slice(2).map((layer) => `${layer}/**/*.{ts,tsx}`)];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'prefetch',
];
const NETWORK_MESSAGE = 'The app makes no network request.';
const HERMES_MESSAGE = 'Hermes does not implement this.';
const NETWORK_IMPORTS = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  { name: 'expo-file-system/legacy', message: NETWORK_MESSAGE },
];
const NODE_IMPORTS = { group: ['node:*'], message: HERMES_MESSAGE };

module.exports = defineConfig([
  { ignores: ['ios', 'android', 'dist', 'output', 'test-results', '**/.expo'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYER_ZONES,
            { target: './index.ts', from: ['./test', './dev'] },
            { target: './components/ui', from: './components', except: ['./ui'] },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...['crypto', 'Buffer', 'WebAssembly'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        ...['toSorted', 'groupBy', 'fromAsync'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-imports': ['error', { paths: NETWORK_IMPORTS, patterns: [NODE_IMPORTS] }],
    },
  },
  {
    files: ['domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            NODE_IMPORTS,
            { regex: '^@?(react|expo)($|[-/])', message: 'domain/ is pure TypeScript.' },
          ],
        },
      ],
    },
  },
]);
