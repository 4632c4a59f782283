const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');
const nodePreset = require('jest-expo/node/jest-preset');

/** The key of the Babel entry in the `transform` option of every jest-expo preset. */
const SCRIPT_PATTERN = '\\.[jt]sx?$';
const PROJECT_SOURCE_PATTERN = '^(?!.*/node_modules/).*\\.tsx?$';

/** Name prefixes of the packages that publish ES modules, JSX or TypeScript. */
const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'burnt',
  'expo',
  'gifted-charts-core',
  'immer',
  'moti',
  'react-native',
  'react-redux',
  'standard-navigation',
];

/** Returns the Babel transform of `preset` with the React Compiler enabled. */
function createReactCompilerTransform(preset) {
  const [transformerPath, options] = preset.transform[SCRIPT_PATTERN];
  const caller = { ...options.caller, supportsReactCompiler: true };
  return [transformerPath, { ...options, caller }];
}

function createPhoneProject(platform, preset) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test,dev}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/jestSetup.ts', '<rootDir>/test/fastCheckSetup.ts'],
    // As in Metro, the React Compiler runs on project source and not on packages.
    transform: { [PROJECT_SOURCE_PATTERN]: createReactCompilerTransform(preset) },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
      // These two are part of the transformer itself.
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // With an empty cache, the first render in a test file also transforms React Native's lazy modules.
  testTimeout: 60_000,
  projects: [
    createPhoneProject('ios', iosPreset),
    createPhoneProject('android', androidPreset),
    {
      displayName: 'content',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{content,scripts}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/fastCheckSetup.ts'],
      transform: { [SCRIPT_PATTERN]: nodePreset.transform[SCRIPT_PATTERN] },
    },
  ],
};
