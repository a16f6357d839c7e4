const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const { defineConfig, globalIgnores } = require('eslint/config');

const SOURCE = './mobile/src';
// A directory may import from its own row and the rows below it.
const LAYERS = [
  ['app'],
  ['screens'],
  ['account'],
  ['components', 'store'],
  ['sync', 'storage', 'api', 'services'],
  ['domain'],
  ['types'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'mobile/testing/**', 'e2e/**'];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((name) => `${SOURCE}/${name}`),
  from: [...LAYERS.slice(0, index + 1).flat(), 'native'].map((name) => `${SOURCE}/${name}`),
}));

const NON_TEXT_ELEMENT = 'JSXElement[openingElement.name.name!=/(Text|Label)$/]';
const BARE_TEXT_SELECTORS = [
  'JSXText[value=/\\S|^ +$/]',
  'JSXExpressionContainer > :matches(TemplateLiteral, Literal[value=type(string)])',
];

const HERMES_MESSAGE = 'Hermes does not implement this.';

module.exports = defineConfig([
  globalIgnores([
    'build',
    'server',
    'test-results',
    '**/.expo',
    'mobile/{ios,android}',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'simple-import-sort/imports': 'error',
      // tsc checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    // jest.mock factories cannot use imports.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}', 'mobile/index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: `${SOURCE}/components`, from: `${SOURCE}/store` },
            { target: [SOURCE, './mobile/index.tsx'], from: ['./mobile/dev', './mobile/testing'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Temporal', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
            object: 'Intl',
            property,
          })),
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|toArray)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
          message: `Iterator helpers: ${HERMES_MESSAGE}`,
        },
        {
          selector: `:matches(${BARE_TEXT_SELECTORS.map((text) => `${NON_TEXT_ELEMENT} > ${text}`)})`,
          message: 'React Native throws on a string outside <Text>.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import each icon from lucide-react-native/icons.',
        },
        { name: 'date-fns', message: 'Import each function from its own module.' },
      ],
    },
  },
  {
    files: ['mobile/src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@reduxjs/*'], paths: ['date-fns'] },
      ],
    },
  },
]);
