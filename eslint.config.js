import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const RULE_FOLDERS = ['utils/**', 'constants/**'];
const APP_FOLDERS = ['{app,components,hooks,context,api,billing,notifications,platform,src}/**'];

/** Each top-level folder, and the others that it may import. */
const SHARED = ['utils', 'constants'];
const LAYERS = {
  app: ['components', 'hooks', 'context', 'platform', ...SHARED],
  components: ['hooks', 'context', 'notifications', 'platform', 'src', ...SHARED],
  hooks: ['context', 'billing', 'notifications', 'platform', ...SHARED],
  context: ['api', 'platform', 'storage', 'src', ...SHARED],
  api: ['billing', 'platform', 'storage', ...SHARED],
  billing: ['storage', ...SHARED],
  notifications: ['platform', ...SHARED],
  platform: ['storage', ...SHARED],
  storage: SHARED,
  utils: ['constants'],
  constants: [],
  src: [],
  server: SHARED,
  scripts: ['server', ...SHARED],
};

const layerZones = Object.entries(LAYERS).map(([folder, allowed]) => ({
  target: folder,
  from: Object.keys(LAYERS).filter((other) => other !== folder && !allowed.includes(other)),
  message: `${folder}/ may import ${allowed.join(', ') || 'no other folder'}.`,
}));

const LAZY_ZOD = 'Zod stays out of the first screen: use loadSchemas() from utils/schemas/load.js.';
const zod = { group: ['zod', 'zod/*'], message: LAZY_ZOD };
const schemas = { regex: '(^|/)(schemas(?!/load)|readExport|mend)(/|\\.js$|$)', message: LAZY_ZOD };
const fullZod = { regex: '^zod(?!/mini$)', message: 'The app takes zod/mini only.' };
const backend = {
  group: ['pg', 'kysely', '@electric-sql/*', 'fastify', 'openai', 'node:*'],
  message: 'The app reaches the backend over HTTP only.',
};
const asyncStorage = {
  group: ['@react-native-async-storage/*'],
  message: 'Only storage/ touches AsyncStorage.',
};
const impure = {
  group: ['react', 'react-*', 'expo', 'expo-*', '@react-native*/*'],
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
    languageOptions: { ecmaVersion: 2025, parserOptions: { ecmaVersion: 2025 } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layerZones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: [...APP_FOLDERS, ...RULE_FOLDERS, 'storage/**'],
    rules: { 'no-restricted-properties': ['error', ...missingInHermes] },
  },
  { files: APP_FOLDERS, rules: forbidImports(backend, asyncStorage, zod, schemas) },
  { files: ['storage/**'], rules: forbidImports(backend, zod, schemas) },
  {
    files: RULE_FOLDERS,
    rules: {
      ...forbidImports(backend, impure, zod, schemas),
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
    files: ['utils/schemas/**', 'utils/backup/{readExport,mend}.js'],
    rules: forbidImports(backend, impure, fullZod),
  },
  {
    files: ['{server,scripts,plugins,__tests__}/**', '*.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['__tests__/{app,support}/**'], languageOptions: { globals: globals.jest } },
]);
