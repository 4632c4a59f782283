import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const SHIPPED_FILES = ['index.tsx', 'src/**/*.{ts,tsx}', 'content/**/*.ts'];

/** For each directory of src/, the other directories of src/ that it may import. */
const ALLOWED_LAYER_IMPORTS = {
  core: [],
  services: ['core'],
  ui: ['core'],
  adapters: ['core', 'services'],
  state: ['core', 'services'],
  screens: ['core', 'state', 'ui'],
  app: ['core', 'services', 'state', 'ui', 'screens'],
};

/** The packages that src/core may import: pure JavaScript, without React, Redux or native code. */
const CORE_PACKAGES = ['date-fns', 'minisearch', 'pure-rand', 'simple-statistics', 'zod'];

const OFFLINE_MESSAGE = 'The app makes no network requests of its own.';
const HERMES_MESSAGE = 'Hermes does not implement this API, although Node and Chromium do.';
const INJECTION_MESSAGE = 'Pass the implementation in from an entry point instead of branching.';

/** The methods of expo-file-system that use the network. */
const FILE_TRANSFER_METHODS = [
  'createDownloadTask',
  'createUploadTask',
  'downloadFileAsync',
  'upload',
];

const SHIPPED_IMPORT_PATHS = [
  { name: 'expo/fetch', message: OFFLINE_MESSAGE },
  { name: 'expo-file-system/legacy', message: OFFLINE_MESSAGE },
  {
    name: 'expo-file-system',
    importNames: ['DownloadTask', 'UploadTask'],
    message: OFFLINE_MESSAGE,
  },
  {
    name: 'expo-iap',
    importNames: ['kitApi', 'verifyPurchase', 'verifyPurchaseWithProvider'],
    message: OFFLINE_MESSAGE,
  },
  {
    name: 'expo-iap',
    importNames: ['useIAP'],
    message: 'useIAP closes the store connection on unmount. Use PurchaseService.',
  },
  { name: 'date-fns', message: 'The root import bundles every function. Import date-fns/<name>.' },
  { name: 'zod', message: 'The root import adds 330 KB to the bundle. Import zod/mini.' },
];

const SHIPPED_IMPORT_PATTERNS = [
  {
    regex: '^(\\.{1,2}/)+(dev|test|e2e|scripts)(/|$)',
    message: 'Shipped code must not import tooling.',
  },
  { regex: '^node:', message: 'Node modules do not exist on a phone.' },
  {
    regex: '^expo-notifications$',
    importNamePattern: 'PushToken|Topic|ServerRegistration',
    message: 'Notifications are local. This function contacts a push service.',
  },
  {
    regex: '^@expo-google-fonts/[^/]+$',
    message: 'The root import bundles every weight. Import one weight by its subpath.',
  },
];

/** A later `no-restricted-imports` entry replaces an earlier one, so each repeats the shared lists. */
function createImportRules(additionalPatterns = []) {
  const patterns = [...SHIPPED_IMPORT_PATTERNS, ...additionalPatterns];
  return { 'no-restricted-imports': ['error', { paths: SHIPPED_IMPORT_PATHS, patterns }] };
}

function createLayerConfig([layer, allowedLayers]) {
  const forbiddenLayers = Object.keys(ALLOWED_LAYER_IMPORTS).filter(
    (otherLayer) => otherLayer !== layer && !allowedLayers.includes(otherLayer),
  );
  const patterns = [
    {
      regex: `^(\\.\\./)+(src/)?(${forbiddenLayers.join('|')})/`,
      message: `src/${layer} must not import ${forbiddenLayers.join(', ')}.`,
    },
    {
      regex: '^(\\.\\./)+content/(contentPack$|.*\\.json$)',
      message: 'Only entry points, tests and scripts import content/.',
    },
  ];
  if (layer === 'core') {
    patterns.push({
      regex: `^(?!\\.|(${CORE_PACKAGES.join('|')})(/|$))`,
      message: `src/core may import only these packages: ${CORE_PACKAGES.join(', ')}.`,
    });
  }
  return {
    name: `imports of src/${layer}`,
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: createImportRules(patterns),
  };
}

export default defineConfig(
  globalIgnores(['**/.expo', '.cache', 'android', 'coverage', 'dist', 'ios', 'test-results']),
  {
    name: 'configuration files',
    files: ['**/*.{js,mjs}'],
    extends: [js.configs.recommended],
  },
  {
    name: 'CommonJS files',
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    name: 'source and tests',
    files: ['**/*.{ts,tsx}'],
    extends: [
      js.configs.recommended,
      typescript.configs.strict,
      reactHooks.configs.flat.recommended,
    ],
    rules: { eqeqeq: 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    name: 'source',
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'playwright*.config.ts'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        {
          allowNumber: true,
          allowAny: false,
          allowBoolean: false,
          allowNullish: false,
          allowRegExp: false,
        },
      ],
    },
  },
  {
    name: 'reducers',
    files: ['src/state/**/*.ts'],
    // State is serializable, so a reducer removes an entry by deleting its key from the draft.
    rules: { '@typescript-eslint/no-dynamic-delete': 'off' },
  },
  {
    name: 'shipped code',
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      ...createImportRules(),
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globals: [
            { name: 'fetch', message: OFFLINE_MESSAGE },
            { name: 'XMLHttpRequest', message: OFFLINE_MESSAGE },
            { name: 'WebSocket', message: OFFLINE_MESSAGE },
            { name: 'EventSource', message: OFFLINE_MESSAGE },
            { name: '__DEV__', message: INJECTION_MESSAGE },
            { name: 'crypto', message: HERMES_MESSAGE },
            { name: 'Temporal', message: HERMES_MESSAGE },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
          message: HERMES_MESSAGE,
        },
        ...FILE_TRANSFER_METHODS.map((property) => ({ property, message: OFFLINE_MESSAGE })),
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { property: 'toSorted', message: `${HERMES_MESSAGE} Use [...array].sort().` },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "BinaryExpression:has(> MemberExpression[property.name='OS']) > Literal[value='web']",
          message: INJECTION_MESSAGE,
        },
        {
          selector:
            "CallExpression[callee.object.name='Platform'] > ObjectExpression > Property[key.name='web']",
          message: INJECTION_MESSAGE,
        },
      ],
    },
  },
  {
    name: 'reducers',
    files: ['src/state/**/*.ts'],
    // `delete` on an Immer draft is how a reducer removes a record.
    rules: { '@typescript-eslint/no-dynamic-delete': 'off' },
  },
  Object.entries(ALLOWED_LAYER_IMPORTS).map(createLayerConfig),
);
