const ES_MODULE_PACKAGE_PREFIXES = [
  '@bugsnag',
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo',
  'immer',
  'lucide-react-native',
  'nativewind',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['./dev/testing/setupJest.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/dev/testing/emptyStylesheet.js',
    // Metro loads this source entry. The compiled one hides its worklets from the Babel plugin.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  testMatch: ['**/*.test.{js,ts,tsx}'],
  testTimeout: 30_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGE_PREFIXES.join('|')})`],
};
