const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.*', 'e2e/*.spec.ts'];

const CAPABILITY_LIBRARIES = [
  '@bugsnag/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'expo-file-system',
  'expo-image-manipulator',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-vision-camera-barcode-scanner',
];

// What each directory may import besides itself: directories, or single modules.
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'hooks', 'components', 'theme', 'platform', 'domain'],
  screens: [
    'hooks',
    'components',
    'theme',
    'platform',
    'domain',
    'services/api/apiError',
    'services/api/errorText',
  ],
  hooks: ['store', 'services', 'components', 'theme', 'platform', 'domain'],
  store: ['services', 'platform', 'domain'],
  services: ['platform', 'domain'],
  components: ['theme', 'platform', 'domain'],
  adapters: ['components', 'theme', 'platform', 'package.json'],
  platform: ['domain'],
  domain: [],
  theme: ['domain'],
};

function restrictImports(directory, allowedPaths) {
  const forbiddenDirectories = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'e2e'].filter(
    name => name !== directory && !allowedPaths.includes(name),
  );
  const typeOnlyPaths = ['services/api/generated'];
  if (directory === 'screens' || directory === 'hooks') {
    typeOnlyPaths.push('navigation/types');
  }
  const forbiddenPrefix = `^(\\.\\./)+(?=(${forbiddenDirectories.join('|')})/)`;
  const message = `${directory}/ may import only from [${allowedPaths.join(', ')}].`;
  const patterns = [
    { regex: `${forbiddenPrefix}(?!(${[...allowedPaths, ...typeOnlyPaths].join('|')})$)`, message },
    { regex: `${forbiddenPrefix}(${typeOnlyPaths.join('|')})$`, allowTypeImports: true, message },
  ];
  const paths = directory === 'adapters' ? [] : CAPABILITY_LIBRARIES;
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'server', '.local', 'services/api/generated.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-nested-ternary': 'error',
      // tsc checks these.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      // React Native does not parse text as HTML.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(entry => restrictImports(...entry)),
  {
    files: ['App.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: CAPABILITY_LIBRARIES, patterns: ['./adapters/*', './dev/*'] },
      ],
    },
  },
  { files: ['index.js'], rules: { 'no-restricted-imports': ['error', { patterns: ['./dev/*'] }] } },
]);
