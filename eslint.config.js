const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const APP_PATHS = ['./src', './App.js', './index.js'];

const IMPORT_ZONES = [
  {
    target: './src/domain',
    from: '.',
    except: ['./src/domain', './node_modules'],
    message: 'src/domain imports nothing else from the project.',
  },
  {
    target: ['./src/!(services)/**', './src/*.js', './App.js'],
    from: './src/services',
    message: 'Only the entries import service modules. Use the services argument or context.',
  },
  {
    target: APP_PATHS,
    from: ['./dev', './test', './e2e', './scripts'],
    message: 'The production bundle excludes dev, test, e2e and scripts.',
  },
];

const IMPURE_PACKAGE_PATTERN = {
  regex: '^(?!\\.|date-fns/|unicode-segmenter/|valibot$)',
  message: 'src/domain imports no package except date-fns, unicode-segmenter and valibot.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'test-results']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'document',
        'localStorage',
        'process',
        'window',
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [IMPURE_PACKAGE_PATTERN] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take nowMs as a parameter.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Take nowMs as a parameter.',
        },
      ],
    },
  },
  { files: ['src/utils/logError.js'], rules: { 'no-console': 'off' } },
  { files: ['test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.{js,mjs}', 'e2e/**', 'plugins/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
]);
