// A zone with daylight saving, so that tests of local times do not depend on the machine.
process.env.TZ = 'Europe/London';

const TRANSFORMED_PACKAGES =
  '(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nanoid)';

function createProject(displayName, platform, extension) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: [`**/*.spec.${extension}`],
    testPathIgnorePatterns: ['/node_modules/', '/test/integration/', '/test/simulation/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/setup-mocks.js'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup-console.js',
      ...(extension === 'tsx' ? ['<rootDir>/test/setup-timers.js'] : []),
    ],
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [
    createProject('unit', 'ios', 'ts'),
    createProject('ios', 'ios', 'tsx'),
    createProject('android', 'android', 'tsx'),
  ],
  // The first render of a test file transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  // Each screen test file loads React Native again, so a worker's heap grows until it is replaced.
  workerIdleMemoryLimit: '1GB',
};
