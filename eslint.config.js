const reactNativeConfig = require('@react-native/eslint-config/flat');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = [
  '**/*.{test,spec,screens}.{js,ts,tsx}',
  '**/__mocks__/**',
  'tests/**',
  'e2e/**',
];

const NATIVE_LIBRARY_IMPORTS = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@sayem314/react-native-keep-awake',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-gesture-handler',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-nfc-manager',
    'react-native-share',
    'react-native-sound',
  ],
  message: 'Use the library through its DeviceServices interface.',
};

function restrictDirectoryImports(directoryPattern, message) {
  return { regex: `^\\.{1,2}/(.*/)?(${directoryPattern})(/|$)`, message };
}

const NATIVE_IMPORTS = [
  NATIVE_LIBRARY_IMPORTS,
  restrictDirectoryImports('native', 'Only index.js imports src/native.'),
];
const DEVELOPMENT_IMPORTS = restrictDirectoryImports(
  'dev|tests|e2e',
  'Release code must not import development or test code.',
);
const STORE_IMPORTS = restrictDirectoryImports(
  'redux',
  'Services must not import the store. Pass state and callbacks as parameters.',
);

// The last matching config replaces the rule's options, so each config lists
// every pattern that applies to its files.
function restrictImports(patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'vendor/',
      '**/build/',
      'coverage/',
      'playwright-report/',
      'test-results/',
      'src/services/api/openapi.d.ts',
    ],
  },
  ...reactNativeConfig,
  { rules: { 'no-void': ['error', { allowAsStatement: true }] } },
  {
    files: TYPESCRIPT_FILES,
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    ignores: ['index.js', 'src/native/**', 'tests/native/**'],
    rules: restrictImports(NATIVE_IMPORTS),
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: restrictImports([...NATIVE_IMPORTS, DEVELOPMENT_IMPORTS]),
  },
  {
    files: ['src/services/**'],
    ignores: TEST_FILES,
    rules: restrictImports([
      ...NATIVE_IMPORTS,
      DEVELOPMENT_IMPORTS,
      STORE_IMPORTS,
    ]),
  },
  {
    files: ['index.js', 'src/native/**'],
    ignores: TEST_FILES,
    rules: restrictImports([DEVELOPMENT_IMPORTS, STORE_IMPORTS]),
  },
];
