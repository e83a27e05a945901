const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** The directories that each production directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'constants', 'lib/domain'],
  components: ['hooks', 'constants', 'lib/domain'],
  hooks: ['lib/services', 'constants', 'lib/domain'],
  constants: [],
  'lib/services': ['lib/db', 'lib/domain'],
  'lib/platform': ['lib/services', 'lib/db', 'lib/domain', 'modules'],
  'lib/db': ['lib/domain'],
  'lib/domain': [],
  modules: [],
};
const PRODUCTION_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'scripts'];
const ENTRY_FILES = ['index.ts', 'registerApp.tsx'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowedDirectories]) => ({
  target,
  from: [...PRODUCTION_DIRECTORIES, ...TOOLING_DIRECTORIES].filter(
    (directory) => directory !== target && !allowedDirectories.includes(directory),
  ),
}));

const PRODUCTION_SYNTAX_RESTRICTIONS = [
  {
    selector:
      'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|throwIfAborted|formatToParts|formatRange)$/]',
    message: 'This API passes on Node and is missing on Hermes.',
  },
  {
    selector:
      'MemberExpression[property.name!="next"] > CallExpression.object[callee.object.name!="Object"][callee.property.name=/^(keys|values|entries|matchAll)$/]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
    message: 'Hermes has only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
  },
  {
    selector: 'Property[key.name=/^(signDisplay|notation)$/], Literal[value="narrowSymbol"]',
    message: 'This Intl.NumberFormat option has no effect on iOS.',
  },
  {
    selector: 'MemberExpression[property.name=/^(localeCompare|toLocale(Date|Time)?String)$/]',
    message: 'Each call constructs a formatter, which is slow on Android. Use a cached one.',
  },
  {
    selector: 'NewExpression[callee.name="TextDecoder"]',
    message: 'TextDecoder supports only UTF-8 on Hermes. Use @exodus/bytes.',
  },
  {
    selector: 'MemberExpression[property.name=/^with(Exclusive)?Transaction(Async|Sync)$/]',
    message: 'The expo-sqlite transaction helpers are not isolated. Use Database.runTransaction.',
  },
  {
    selector:
      'ObjectExpression:has(> [key.name="flexGrow"][value.value>0]):has(> [key.name="flexShrink"][value.value>0])',
    message:
      'Yoga gives a sole child that grows and shrinks a basis of 0, so its row never wraps. Use one of the two, or flex.',
  },
  {
    selector: 'Identifier[name="__DEV__"], BinaryExpression > Literal[value="web"]',
    message: 'Production code has no dev or browser branch. Hand a stand-in in from dev/index.ts.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'dev/public', 'ios', 'android', 'test-results'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: [
      ...ENTRY_FILES,
      ...PRODUCTION_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
    ],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ENTRY_FILES, from: TOOLING_DIRECTORIES }] },
      ],
      'no-restricted-syntax': ['error', ...PRODUCTION_SYNTAX_RESTRICTIONS],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'Buffer'],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{app,components}/**/*.tsx'],
    ignores: ['components/ui/overlays/WindowOverlay.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Modal'], message: 'Use WindowOverlay.' },
      ],
    },
  },
  {
    files: ['lib/**/*.ts'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['lib/{domain,db,services}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo)($|[-/])' }] }],
      'no-restricted-syntax': [
        'error',
        ...PRODUCTION_SYNTAX_RESTRICTIONS,
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Read the date from Dependencies.clock.',
        },
      ],
    },
  },
]);
