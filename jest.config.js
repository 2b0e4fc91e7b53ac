const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@formatjs',
  '@notifee',
  '@?firebase',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'standard-navigation',
];

const ESM_ONLY_PACKAGES = [
  'iconv-lite',
  'jschardet',
  'p-map',
  // linkedom and its dependencies
  'linkedom',
  'boolbase',
  'css-select',
  'css-what',
  'cssomnom',
  'dom[^/]+',
  'entities',
  'htmlparser2',
  'nth-check',
];

function createNodeProject(displayName, testRegex) {
  return {
    displayName,
    testRegex,
    testEnvironment: 'node',
    roots: ['<rootDir>/__tests__'],
    transform: {'\\.[jt]s$': '@swc/jest'},
    transformIgnorePatterns: [`node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    testRegex: '__tests__/app/.*\\.test\\.tsx$',
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpPhone.ts'],
  };
}

module.exports = {
  maxWorkers: '100%',
  projects: [
    createNodeProject('unit', '(?<!\\.integration)\\.test\\.ts$'),
    createNodeProject('integration', '\\.integration\\.test\\.ts$'),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
