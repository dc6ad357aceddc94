// A zone other than UTC, so that code which confuses local and UTC dates fails on every machine.
process.env.TZ = 'America/Los_Angeles';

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

/** These render nothing, so their tests run without loading React Native. */
const LOGIC_DIRECTORIES = ['dev/runner', 'domain', 'platform', 'services', 'store', 'theme'].map(
  directory => `<rootDir>/${directory}/`,
);

/** Compiles the code as Metro does for an iPhone. */
const BABEL_OPTIONS = {
  babelrc: false,
  caller: { name: 'metro', bundler: 'jest', platform: 'ios', engine: 'hermes' },
};

/** Animations, debounces and `findBy` timeouts take no real time and ignore the machine's load. */
const FAKE_TIMERS = {
  enableGlobally: true,
  now: Date.parse('2026-03-11T12:00:00'),
  // React's scheduler runs on these.
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
};

const logicProject = {
  displayName: 'logic',
  roots: LOGIC_DIRECTORIES,
  // Without babel.config.js, because NativeWind's preset adds an import of React Native.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { ...BABEL_OPTIONS, configFile: false, presets: ['babel-preset-expo'] },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!uuid)'],
  fakeTimers: FAKE_TIMERS,
};

const nativeProject = {
  displayName: 'native',
  preset: 'jest-expo',
  testMatch: ['**/*.test.{js,ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', ...LOGIC_DIRECTORIES],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['./dev/testing/setupJest.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/dev/testing/emptyStylesheet.js',
    // Metro loads this source entry. The compiled one hides its worklets from the Babel plugin.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: {
    '\\.[jt]sx?$': ['babel-jest', BABEL_OPTIONS],
    '\\.mjs$': ['babel-jest', BABEL_OPTIONS],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGE_PREFIXES.join('|')})`],
  fakeTimers: FAKE_TIMERS,
};

module.exports = {
  projects: [logicProject, nativeProject],
  // The default leaves one core idle, which doubles the run time on two cores.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
