const fs = require('node:fs');
const path = require('node:path');

const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');
const playwright = require('eslint-plugin-playwright');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', '**/testing/**', '**/testing.{js,jsx}', 'jest.setup.js'];

const NATIVE_ONLY_LIBRARIES = [
  '@d11/react-native-fast-image',
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@sentry/react-native',
  'react-native-file-access',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
];

const HERMES_GLOBALS = {
  atob: 'readonly',
  btoa: 'readonly',
  TextEncoder: 'readonly',
  document: 'off',
  navigator: 'off',
  window: 'off',
};

const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black)$)/i';

const featureNames = fs.readdirSync(path.join(__dirname, 'src/features'));

// In each zone, a file in `target` may not import a file in `from`.
const importZones = [
  {
    target: 'src',
    from: ['dev', 'e2e', 'scripts'],
    message: 'The release must build without the development tools.',
  },
  {
    target: ['src/*.*', 'src/!(platform)/**', 'src/platform/*.*'],
    from: 'src/platform/native',
    message: 'Only entry points import native adapters. Call usePlatform().',
  },
  {
    target: 'src/!(navigation|shell)/**',
    from: 'src/navigation',
    message: 'Only App and src/shell import navigation. Route names are in src/routes.',
  },
  {
    target: 'src/!(features|navigation|shell)/**',
    from: 'src/features',
    message: 'A shared directory must not import a feature.',
  },
  {
    target: 'src/features',
    from: 'src/features/*/screens/*Screen.jsx',
    message: 'Only navigation imports screens.',
  },
  {
    target: 'src/features/*/{screens,components}/**',
    from: 'src/api/!(ApiError|pagedQuery|use*).js',
    message: 'Screens and components call hooks, and hooks call src/api.',
  },
  ...featureNames.map((featureName) => ({
    target: [`src/features/${featureName}/*.*`, `src/features/${featureName}/!(screens)/**`],
    from: 'src/features',
    except: [`./${featureName}`],
    message: "Only a feature's screens import another feature.",
  })),
];

module.exports = [
  { ignores: ['android/', 'build/', 'coverage/', 'ios/', 'server/.*/', 'vendor/', '**/*.d.ts'] },
  js.configs.recommended,
  ...reactNativeConfig,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.jsx', '.mjs'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.js', '.jsx', '.json'] })],
    },
    rules: {
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-extraneous-dependencies': 'error',
      'import-x/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'no-var': 'error',
      'prefer-const': 'error',
      'react/jsx-filename-extension': 'error',
      'react/jsx-key': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    languageOptions: { globals: HERMES_GLOBALS },
    rules: {
      'import-x/no-default-export': 'error',
      'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import-x/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        { object: 'Alert', property: 'alert', message: 'Use a toast or a confirmation sheet.' },
        ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['src/platform/native/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: NATIVE_ONLY_LIBRARIES,
              message: 'Only src/platform/native imports this library. Call usePlatform().',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Take colours from src/theme.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }] },
  },
  {
    files: ['*.config.js', '**/*.mjs', 'e2e/**/*.js', 'scripts/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/preview/**/*.{js,jsx}', 'e2e/**/*.js', 'server/src/teeyori/console/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  { ...playwright.configs['flat/recommended'], files: ['e2e/**/*.js'] },
  {
    files: ['e2e/**/*.js'],
    rules: {
      'jest/valid-expect': 'off',
      // `capture` asserts that the screen has no serious accessibility violation.
      'playwright/expect-expect': ['error', { assertFunctionPatterns: ['^capture', '^expect'] }],
    },
  },
];
