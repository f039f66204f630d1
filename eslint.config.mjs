import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE_FILES = ['src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}'];

/** For each directory of `src/`, the other directories that it may import. */
const LAYER_DEPENDENCIES = {
  domain: [],
  config: ['domain'],
  theme: ['domain'],
  platform: ['config', 'domain'],
  services: ['platform', 'config', 'domain'],
  contexts: ['services', 'platform', 'theme', 'config', 'domain'],
  hooks: ['contexts', 'services', 'platform', 'theme', 'config', 'domain'],
  components: ['hooks', 'contexts', 'platform', 'theme', 'config', 'domain'],
  screens: ['components', 'hooks', 'contexts', 'platform', 'theme', 'config', 'domain'],
  navigation: [
    'screens',
    'components',
    'hooks',
    'contexts',
    'platform',
    'theme',
    'config',
    'domain',
  ],
};

const NATIVE_MODULES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-encrypted-storage',
  'react-native-fs',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-modules',
  'react-native-nitro-sound',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
];

const TOOLING_IMPORTS = {
  regex: '^((\\.\\./)+(dev|test|scripts|benchmarks)/|node:|react-dom|react-native-web)',
  message: 'The phone bundle must not contain development code.',
};
const NATIVE_IMPORTS = {
  regex: `^(${NATIVE_MODULES.join('|')})(/|$)|^\\..*/native(/|$)`,
  message: 'Only src/platform/native imports native modules. Use a platform interface.',
};
const REACT_IMPORTS = { regex: '^@?react', message: 'src/domain does not depend on React.' };

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, ...patterns] }] },
  };
}

function getLayerImports(layer) {
  const allowedLayers = [layer, ...LAYER_DEPENDENCIES[layer]];
  const forbiddenLayers = Object.keys(LAYER_DEPENDENCIES).filter(
    name => !allowedLayers.includes(name),
  );
  return {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})(/|$)`,
    message: `src/${layer} may import only: ${allowedLayers.join(', ')}.`,
  };
}

const NOT_IN_HERMES = 'Not available in Hermes.';

const UNAVAILABLE_GLOBALS = [
  ...['crypto', 'structuredClone', 'TextDecoder', 'Iterator', 'Buffer', 'process'],
  ...['window', 'document', 'navigator', 'location', 'history', 'DOMParser'],
  ...['localStorage', 'sessionStorage', 'indexedDB', 'matchMedia'],
].map(name => ({ name, message: NOT_IN_HERMES }));

const UNAVAILABLE_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'timeout' },
].map(restriction => ({ ...restriction, message: NOT_IN_HERMES }));

const UNAVAILABLE_SYNTAX = [
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
    message: 'Hermes has only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
  },
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the regex flag v.' },
  {
    selector:
      'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
    message: 'Hermes lacks iterator helpers. Spread the iterator into an array.',
  },
  {
    selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
    message: 'src/ targets phones only. Put browser behaviour in a stand-in under dev/.',
  },
];

const COLOR_PATTERN = '/#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})\\b|\\b(rgb|hsl)a?\\(/i';
const COLOR_LITERALS = [
  `Literal[value=${COLOR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOR_PATTERN}]`,
  'Literal[value=/^(white|black)$/]',
].map(selector => ({ selector, message: 'Define colours in src/theme.' }));

export default defineConfig(
  globalIgnores([
    ...['android', 'ios', 'server', 'vendor', '**/build'],
    ...['.dev-data', 'screenshots', 'test-results', '**/*.generated.*'],
  ]),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', '**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS],
      'no-restricted-properties': ['error', ...UNAVAILABLE_PROPERTIES],
      'no-restricted-syntax': ['error', ...UNAVAILABLE_SYNTAX, ...COLOR_LITERALS],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', ...UNAVAILABLE_SYNTAX] } },

  // For a file that several of these entries match, the last one applies.
  restrictImports('src', [NATIVE_IMPORTS]),
  Object.keys(LAYER_DEPENDENCIES).map(layer =>
    restrictImports(`src/${layer}`, [NATIVE_IMPORTS, getLayerImports(layer)]),
  ),
  restrictImports('src/domain', [NATIVE_IMPORTS, REACT_IMPORTS, getLayerImports('domain')]),
  restrictImports('src/platform/native', [getLayerImports('platform')]),
);
