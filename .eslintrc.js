const NATIVE_ONLY_LIBRARIES = [
  '@invertase/react-native-apple-authentication',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/*',
  '@react-native-documents/picker',
  '@react-native-google-signin/google-signin',
  'react-native-config',
  'react-native-contacts',
  'react-native-device-info',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-sound',
  'react-native-pager-view',
  'react-native-permissions',
  'react-native-share',
  'react-native-webview',
];
const FIREBASE_CLIENT = ['/firebase', '/firebase/*'];
// `@date-fns/tz` does not work on Hermes; see core/time/zones.ts.
const SERVER_ONLY_LIBRARIES = ['firebase-admin', 'firebase-functions', '@date-fns/tz'];
const REACT = ['react', 'react-*', '@react-*/*'];
const APP = ['../**/app/**'];
const FUNCTIONS = ['../**/functions/**'];
const EXTENSION = ['../**/extension/src/**'];
const DEV = ['../**/dev/**', './dev/**'];

function forbidImports(...groups) {
  const message = 'This layer must not import that module; see docs/architecture.md.';
  return {'no-restricted-imports': ['error', {patterns: [{group: groups.flat(), message}]}]};
}

const MISSING_IN_HERMES = 'Hermes does not implement it.';

module.exports = {
  root: true,
  extends: ['@react-native'],
  ignorePatterns: ['build/', 'android/', 'ios/'],
  parserOptions: {sourceType: 'module'},
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      extends: ['plugin:@typescript-eslint/recommended'],
      rules: {
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['__tests__/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      },
    },
    {
      files: ['App.tsx', 'index.js', 'app/**', 'core/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', 'Buffer', 'TextDecoder', 'crypto', 'structuredClone'],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted', message: MISSING_IN_HERMES},
          {object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES},
          ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
            property => ({object: 'Intl', property, message: MISSING_IN_HERMES}),
          ),
        ],
      },
    },
    {
      files: ['core/**'],
      rules: forbidImports(
        APP,
        FUNCTIONS,
        EXTENSION,
        DEV,
        REACT,
        FIREBASE_CLIENT,
        SERVER_ONLY_LIBRARIES,
      ),
    },
    {
      files: ['App.tsx', 'index.js', 'app/**'],
      rules: forbidImports(
        FUNCTIONS,
        EXTENSION,
        DEV,
        SERVER_ONLY_LIBRARIES,
        FIREBASE_CLIENT,
        NATIVE_ONLY_LIBRARIES,
      ),
    },
    {
      files: ['app/services/**'],
      rules: forbidImports(FUNCTIONS, EXTENSION, DEV, SERVER_ONLY_LIBRARIES, NATIVE_ONLY_LIBRARIES),
    },
    {
      files: ['app/device/native/**'],
      rules: forbidImports(FUNCTIONS, EXTENSION, DEV, SERVER_ONLY_LIBRARIES, FIREBASE_CLIENT),
    },
    {
      files: ['functions/**'],
      env: {node: true},
      rules: forbidImports(APP, EXTENSION, DEV, REACT, FIREBASE_CLIENT),
    },
    {files: ['extension/**'], rules: forbidImports(APP, FUNCTIONS, DEV, SERVER_ONLY_LIBRARIES)},
    {
      files: ['__tests__/**'],
      env: {jest: true},
      // Playwright requires a destructuring pattern as a fixture's first parameter.
      rules: {'no-empty-pattern': 'off'},
    },
  ],
};
