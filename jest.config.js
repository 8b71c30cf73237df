const ESM_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@gorhom/.*',
  '@shopify/.*',
  'standard-navigation',
  'entities',
  'txml',
  'make-plural',
  'music-metadata',
  'strtok3',
  'token-types',
  'file-type',
  'uint8array-extras',
  'win-guid',
  'media-typer',
  'content-type',
  '@borewit/.*',
  '@tokenizer/.*',
];

const sharedOptions = {
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/android/', '<rootDir>/build/'],
};

module.exports = {
  // The first test of a file also pays for transforming its imports.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,tests,scripts,plugins}/**/*.test.ts'],
      testPathIgnorePatterns: ['/src/platform/android/', '/tests/integration/'],
    },
    {
      ...sharedOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/tests/support/setupReactNative.ts'],
      testMatch: [
        '<rootDir>/{src,tests}/**/*.test.tsx',
        '<rootDir>/src/platform/android/**/*.test.ts',
      ],
    },
  ],
};
