const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'tests/**', 'e2e/**'];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-community/datetimepicker',
  'expo-constants',
  'expo-file-system',
  'expo-haptics',
  'expo-linking',
  'expo-localization',
  'expo-navigation-bar',
  'expo-network',
  'expo-splash-screen',
  'expo-system-ui',
  'react-native-audio-api',
  'react-native-bluetooth-classic',
  'react-native-track-player',
  '**/modules/**',
  '**/platform/android/**',
];
const UI_MODULES = ['react', 'react-native', 'expo-router', '**/components/**', '**/features/**'];

/** Forbids `patterns`, and always dev/, in the source files that match `files`. */
function restrictImports(files, patterns) {
  const message = 'Imports run one way; see docs/architecture.md.';
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/dev/**', '**/testing/**', ...patterns], message }] },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['android/', 'build/', '**/dist/', '**/.expo/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      // TypeScript already checks these, and much faster.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          'newlines-between': 'ignore',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['index.ts', 'modules/**/*.ts'], []),
  restrictImports(['app/**', 'src/**'], DEVICE_LIBRARIES),
  restrictImports(['src/components/**', 'src/theme/**'], [...DEVICE_LIBRARIES, '**/features/**']),
  restrictImports(['src/services/**', 'src/i18n/**'], [...DEVICE_LIBRARIES, ...UI_MODULES]),
  restrictImports(['src/platform/**'], [...DEVICE_LIBRARIES, ...UI_MODULES, '**/services/**']),
  restrictImports(['src/platform/android/**'], ['**/components/**', '**/features/**']),
  restrictImports(
    ['src/lib/**'],
    [...DEVICE_LIBRARIES, ...UI_MODULES, '**/services/**', '**/platform/**'],
  ),
  {
    files: ['src/services/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval'].map((name) => ({
          name,
          message: 'JavaScript timers stop in the background; use Scheduler.',
        })),
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', { object: 'Platform' }, { object: 'Alert' }],
    },
  },
]);
