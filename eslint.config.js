const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];
const TOOLING = {
  regex: '(\\.\\./|@footlight/)(dev|test|bench|scripts)(/|-|$)',
  message: 'The product imports no tooling.',
};
const CLIENT = { regex: '(\\.\\./|@footlight/)client(/|$)', message: 'Share code through domain.' };
const SERVER = { regex: '(\\.\\./|@footlight/)server(/|$)', message: 'Share code through domain.' };
const FRAMEWORKS = { regex: '^@?(firebase|react|expo|node:)', message: 'domain is pure.' };
const DATA = {
  regex: '^(firebase/|@react-native-async-storage)',
  message: 'Only services touch Firebase or storage.',
};
const above = (...layers) => ({
  regex: `\\.\\./(${layers.join('|')})(/|$)`,
  message: 'Imports point down the layers in docs/architecture.md.',
});
const forbid = (folder, ...patterns) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', { patterns: [TOOLING, ...patterns] }],
    'no-restricted-globals': ['error', '__DEV__'],
  },
});

const MISSING_IN_HERMES = [
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'MemberExpression[object.name=/^(Array|Map|Object)$/][property.name=/^(fromAsync|groupBy)$/]',
  'MemberExpression[property.name=/^(toSorted|formatToParts|formatRange(ToParts)?)$/]',
  'Property[key.name=/^(notation|signDisplay)$/]',
  // Iterator helpers, as in map.values().filter().
  'CallExpression > MemberExpression[property.name!="next"] > CallExpression[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]',
].map((selector) => ({ selector, message: 'Hermes lacks this. See docs/phone.md.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.local', 'screens', 'test-results']),
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc checks these, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  {
    files: ['{client,domain,dev/app}/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'client/src/platform/browser/**'],
    rules: { 'no-restricted-syntax': ['error', ...MISSING_IN_HERMES] },
  },
  forbid('domain', CLIENT, SERVER, FRAMEWORKS),
  forbid('server', CLIENT),
  forbid('server/src/core', CLIENT, above('features')),
  forbid('client', SERVER),
  forbid('client/src/routes', SERVER, DATA),
  forbid('client/src/screens', SERVER, DATA, above('routes')),
  forbid('client/src/components', SERVER, DATA, above('routes', 'screens', 'services')),
  forbid('client/src/services', SERVER, above('routes', 'screens', 'components')),
]);
