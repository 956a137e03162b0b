import expoPreset from 'jest-expo/jest-preset.js';

const [packages, ...otherIgnores] = expoPreset.transformIgnorePatterns;

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/app/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/jestSetup.js'],
  // stemmer ships only as an ES module, so it joins the packages that Babel transforms.
  transformIgnorePatterns: [packages.replace('(?!(', '(?!(stemmer|'), ...otherIgnores],
});

export default { projects: [project('ios'), project('android')], testTimeout: 120_000 };
