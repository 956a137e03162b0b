const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/app/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/jestSetup.js'],
});

export default { projects: [project('ios'), project('android')], testTimeout: 120_000 };
