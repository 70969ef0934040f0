module.exports = {
  testMatch: ['<rootDir>/__tests__/e2e/**/*.test.ts'],
  globalSetup: '<rootDir>/__tests__/e2e/support/globalSetup.ts',
  globalTeardown: '<rootDir>/__tests__/e2e/support/globalTeardown.ts',
  // The app's Babel preset adds helpers, which a function passed to `page.evaluate` cannot reach.
  transform: {
    '\\.m?ts$': [
      'babel-jest',
      {
        configFile: false,
        plugins: ['@babel/plugin-transform-typescript', '@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  maxWorkers: 2,
  testTimeout: 90_000,
};
