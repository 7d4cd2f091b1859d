import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Each folder imports only from those after it.
const VIEW = [
  'navigation',
  'screens',
  'dialogs',
  'components',
  'hooks',
  'queries',
  'contexts',
  'theme',
];
const BOOKS = ['reports', 'services', 'db', 'utils', 'constants'];
const FOLDERS = [...VIEW, ...BOOKS];

const DEV = { group: ['**/dev/**'], message: 'The app never reaches into dev/.' };
const DEVICE = {
  group: ['**/device/**'],
  message: 'Only an entry point imports the phone’s modules.',
};
const DATABASE = { group: ['**/db/**'], message: 'Screens reach the database through a service.' };
const FRAMEWORK = {
  group: ['react', 'react-*', 'expo', 'expo-*', '@react*/**'],
  message: 'The books know nothing of React or Expo.',
};

const restrict = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const zones = FOLDERS.slice(1).map((folder, index) => ({
  target: `src/${folder}`,
  from: FOLDERS.slice(0, index + 1).map((above) => `src/${above}`),
  message: 'Data goes one way: screen, query or hook, service, database.',
}));

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/'] },
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'import/no-restricted-paths': ['error', { zones, basePath: import.meta.dirname }],
    },
  },
  { files: ['src/**', 'App.js', 'index.js'], rules: { 'no-console': 'error' } },
  restrict(['src/**', 'App.js'], DEV, DEVICE),
  restrict([`src/{${VIEW}}/**`], DEV, DEVICE, DATABASE),
  restrict([`src/{${BOOKS}}/**`], DEV, DEVICE, FRAMEWORK),
  { files: ['test/**', 'scripts/**', '**/*.cjs'], languageOptions: { globals: globals.node } },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
]);
