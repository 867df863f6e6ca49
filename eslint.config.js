const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', '**/testSupport/**'];

const NATIVE_MODULES = [
  '@kingstinct/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'react-native-health-connect',
  'expo-*',
  '!expo-linear-gradient',
  '!expo-status-bar',
];

// Imports run one way: app → src → domain ← server.
const IMPORT_ZONES = [
  {
    target: ['./index.js', './app', './src', './domain', './server'],
    from: ['./dev', './e2e', './benchmark'],
  },
  { target: ['./index.js', './app', './src', './domain'], from: './server' },
  { target: ['./src', './domain', './server'], from: './app' },
  { target: ['./domain', './server'], from: './src' },
];

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  ...expoConfig,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { args: 'after-used', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // These parse every imported package, and misread those that export a default and names.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: [...TEST_FILES, 'dev/testing/**'], languageOptions: { globals: globals.jest } },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/services/device/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: NATIVE_MODULES, message: 'Use an adapter from src/services/device.' },
          ],
        },
      ],
    },
  },
  {
    files: ['domain/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'domain/ has no dependencies.' }] },
      ],
    },
  },
];
