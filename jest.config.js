const NODE_TEST_DIRECTORIES = ['lib', 'build', 'e2e'];

// These dependencies publish untranspiled source or ES modules.
const TRANSPILED_PACKAGE_PATTERN =
  '(@?react-native|@?expo|@react-navigation|@gorhom|react-error-boundary|standard-navigation)';

// Metro bundles the source of these packages. Their CommonJS builds have no usable worklets.
const SOURCE_ENTRY_POINTS = {
  '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
  '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
  '^react-native-gesture-handler/ReanimatedSwipeable$':
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
};

function createNodeProject(directory) {
  return {
    displayName: directory,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${directory}/**/*.test.js`],
  };
}

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map(
      (directory) => `<rootDir>/test/${directory}/`,
    ),
    moduleNameMapper: SOURCE_ENTRY_POINTS,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeMocks.js'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGE_PATTERN})`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    ...NODE_TEST_DIRECTORIES.map(createNodeProject),
    ...['ios', 'android'].map(createPlatformProject),
  ],
};
