// Neither UTC nor Japan time, so that a test fails when code depends on the device's time zone.
process.env.TZ = 'America/Los_Angeles';

// Packages that publish ES modules, JSX or Flow, which Jest must transform.
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@d11',
  '@notifee',
  '@sentry',
  '@shopify/flash-list',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/**/*.test.{js,jsx}'],
    modulePathIgnorePatterns: ['<rootDir>/(android|build|e2e|ios|server)/'],
    transform: { '\\.jsx$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js', '<rootDir>/src/testing/setup.js'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file loads React Native's lazy modules, which is slow with a cold cache.
  testTimeout: 120_000,
  // A worker's heap grows with each test file. Above a gigabyte, freeing it at exit takes longer
  // than the 500 ms after which Jest kills the worker and reports a leak.
  workerIdleMemoryLimit: '500MB',
};
