/** Packages that are published as ES modules or with Flow types. */
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'lottie-react-native',
  'nativewind',
  'react-redux',
  'standard-navigation',
];

function project(platform, testFiles) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/dev/mobile', '<rootDir>/test/app'],
    testMatch: testFiles,
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: require.resolve('./mobile/babel.config.js'),
          caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/app/support/stylesheet.ts',
      // Metro takes this source too. The compiled copy that Jest would take has lost its worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable/index',
      '^@/(.*)$': '<rootDir>/mobile/$1',
    },
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setUp.ts'],
  };
}

module.exports = {
  // Screens (.tsx) are tested on both platforms. The logic below them (.ts) is the same on both.
  projects: [project('ios', ['**/*.test.tsx']), project('android', ['**/*.test.tsx', '**/*.test.ts'])],
  testTimeout: 120_000,
};
