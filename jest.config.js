/** Packages that ship Flow, JSX or ES modules only. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@formatjs',
  '@dr.pogodin',
  'standard-navigation',
  'react-error-boundary',
  'uuid',
  'marked',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/__tests__/e2e/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupJest.js'],
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // The default leaves one core idle, which on two cores means no parallelism.
  maxWorkers: '100%',
  // Global lookups are slow in Jest's sandbox.
  sandboxInjectedGlobals: ['Math'],
  testTimeout: 60_000,
};
