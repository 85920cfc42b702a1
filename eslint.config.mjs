import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['theme', 'i18n', 'config', 'utils'],
];
const SERVER_LAYERS = [['api', 'realtime', 'pages', 'tasks'], ['services'], ['db', 'core']];
const APP = ['./index.ts', './App.tsx', './app.config.ts', './src'];

/** A layer imports from its own and those below it, never from one above. */
const pointingDown = (root, layers) =>
  layers.slice(1).map((layer, at) => ({
    target: layer.map((name) => `${root}/${name}`),
    from: layers.slice(0, at + 1).flatMap((above) => above.map((name) => `${root}/${name}`)),
    message: 'Imports point down the layers: see docs/architecture.md.',
  }));

const zones = [
  ...pointingDown('./src', APP_LAYERS),
  ...pointingDown('./backend/src', SERVER_LAYERS),
  {
    target: [...APP, './contract', './backend'],
    from: ['./dev', './test', './bench'],
    message: 'This is not shipped.',
  },
  {
    target: APP_LAYERS.flat().map((name) => `./src/${name}`),
    from: './src/device/phone',
    message: 'Call useDevice().',
  },
  { target: [...APP, './contract'], from: './backend' },
  { target: ['./backend', './contract'], from: './src' },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results', 'playwright-report']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // These parse every dependency, to find what tsc and the test runners already refuse.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
    },
  },
  {
    files: ['index.ts', 'App.tsx', '{src,contract,backend}/**/*.{ts,tsx}'],
    extends: [typescript.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  // Expo's rule is for code that Metro bundles.
  { files: ['{backend,bench,test}/**', 'dev/server/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  // A zod schema and its type share one name.
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-redeclare': 'off' } },
  {
    files: ['src/{services,stores,utils}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['react-native*', '@react-native*/*', 'expo*'], message: 'This layer also runs in Node.' },
          ],
        },
      ],
    },
  },
);
