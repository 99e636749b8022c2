const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dist', '<rootDir>/dev/.data', '<rootDir>/functions/lib'];

const backendOptions = { setupFiles: ['<rootDir>/dev/backendEnvironment.ts'] };

/** These need Expo's Babel preset. */
const NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@lobehub',
  '@shopify',
];
/** These only need their ES modules converted, which SWC does many times faster than Babel. */
const ES_MODULE_PACKAGES = ['@?firebase', '@reduxjs', 'immer', 'react-redux', 'standard-navigation', 'uuid'];

function createNodeProject(displayName, testMatch, options = {}) {
  return {
    displayName,
    testMatch,
    moduleNameMapper,
    modulePathIgnorePatterns,
    testEnvironment: 'node',
    transform: { '\\.[jt]s$': '@swc/jest' },
    transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
    ...options,
  };
}

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{app,components,context,hooks,services,store,dev}/**/*.test.{ts,tsx}'],
    moduleNameMapper,
    modulePathIgnorePatterns,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpScreenTests.ts'],
    transform: { [`/node_modules/(${ES_MODULE_PACKAGES.join('|')})/`]: '@swc/jest' },
    transformIgnorePatterns: [`/node_modules/(?!${[...NATIVE_PACKAGES, ...ES_MODULE_PACKAGES].join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', ['<rootDir>/{domain,functions/src,webviews,content,scripts}/**/*.test.ts']),
    createPlatformProject('ios'),
    createPlatformProject('android'),
    // These two need the emulators: `npm run test:server` starts them.
    createNodeProject('rules', ['<rootDir>/tests/rules/**/*.test.ts'], backendOptions),
    createNodeProject('functions', ['<rootDir>/tests/functions/**/*.test.ts'], backendOptions),
  ],
};
