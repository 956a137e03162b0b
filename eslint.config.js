import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const RULE_FOLDERS = ['utils/**', 'constants/**'];
const APP_FOLDERS = ['{app,components,hooks,context,api,billing,notifications,platform,src}/**'];

const backend = {
  group: ['**/server/**', 'pg', 'kysely', '@electric-sql/*', 'fastify', 'openai', 'node:*'],
  message: 'The app reaches the backend over HTTP only.',
};
const asyncStorage = {
  group: ['@react-native-async-storage/*'],
  message: 'Only storage/ touches AsyncStorage.',
};
const impure = {
  group: [
    'react',
    'react-*',
    'expo',
    'expo-*',
    '@react-native*/*',
    '**/{storage,context,hooks,api,components,platform}/**',
  ],
  message: 'Rules are pure: no React and no I/O.',
};
const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const missingInHermes = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes lacks this or gets it wrong.' }));

export default defineConfig([
  globalIgnores(['dist', 'build', '.expo', 'test-results']),
  expo,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: [...APP_FOLDERS, ...RULE_FOLDERS, 'storage/**'],
    rules: { 'no-restricted-properties': ['error', ...missingInHermes] },
  },
  { files: APP_FOLDERS, rules: forbidImports(backend, asyncStorage) },
  { files: ['storage/**'], rules: forbidImports(backend) },
  {
    files: RULE_FOLDERS,
    rules: {
      ...forbidImports(backend, impure),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Rules read no clock: take `now` as an argument.',
        },
      ],
    },
  },
  {
    files: ['{server,scripts,plugins,__tests__}/**', '*.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['__tests__/{app,support}/**'], languageOptions: { globals: globals.jest } },
]);
