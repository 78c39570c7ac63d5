const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const BASE_DIRECTORIES = ['db', 'device', 'geo', 'format', 'ui'];

const importZones = [
  {
    target: ['./src', './index.tsx'],
    from: ['./dev', './test', './scripts'],
    message: 'The app must build with dev/, test/ and scripts/ deleted.',
  },
  {
    target: ['./src/!(adapters)/**', './src/*.{ts,tsx}'],
    from: './src/adapters',
    message: 'Only an entry point imports adapters.',
  },
  {
    target: BASE_DIRECTORIES.map((directory) => `./src/${directory}`),
    from: './src',
    except: BASE_DIRECTORIES.map((directory) => `./${directory}`),
    message: 'Base directories do not import features.',
  },
];

module.exports = defineConfig([
  {
    ignores: ['dev/public', '**/dist', '**/.expo', '.build', 'ios', 'android', 'src/db/migrations'],
  },
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // The type checker covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand it in from dev/.' }],
    },
  },
  {
    // React Three Fiber elements have props that are not DOM attributes.
    files: ['src/board-model/**'],
    rules: { 'react/no-unknown-property': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
