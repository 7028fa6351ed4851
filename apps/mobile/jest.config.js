const ESM_PACKAGES = '@shopify|gifted-charts-core|rettime|until-async|@open-draft';

function createProject(platform, testMatch) {
  const {
    watchPlugins: _watchPlugins,
    passWithNoTests: _passWithNoTests,
    maxWorkers: _maxWorkers,
    ...preset
  } = require(`jest-expo/${platform}/jest-preset`);
  const [ignorePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    testMatch,
    testEnvironment: '<rootDir>/test/environment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [ignorePattern.replace('.pnpm|', `.pnpm|${ESM_PACKAGES}|`), ...otherPatterns],
    setupFilesAfterEnv: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup',
      '<rootDir>/test/setup.js',
    ],
  };
}

const acceptanceTests = '<rootDir>/test/acceptance/**/*.test.ts';

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', [acceptanceTests, '<rootDir>/src/**/*.test.ts?(x)']),
    createProject('android', [acceptanceTests]),
  ],
};
