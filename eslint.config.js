import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const wall = (message, ...group) => ({ group, message });
const DEV = wall('The app never reaches into dev/.', '**/dev/**');
const DEVICE = wall('Only an entry point imports the phone’s modules.', '**/device/**');
const DATABASE = wall('Screens reach the database through a service.', '**/db/**');
const FRAMEWORK = wall(
  'The books know nothing of React or Expo.',
  'react',
  'react-*',
  'expo',
  'expo-*',
  '@react*/**',
);
const VIEW = wall(
  'Data goes one way: screen, hook, service, database.',
  '**/screens/**',
  '**/components/**',
  '**/hooks/**',
  '**/contexts/**',
);

const restrict = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/'] },
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: { 'no-shadow': 'error', 'prefer-const': 'error', 'import/named': 'error' },
  },
  { files: ['src/**', 'App.js', 'index.js'], rules: { 'no-console': 'error' } },
  restrict(['src/**', 'App.js'], DEV, DEVICE),
  restrict(['src/{screens,components,hooks,contexts,navigation}/**'], DEV, DEVICE, DATABASE),
  restrict(['src/{services,db,reports,utils}/**'], DEV, DEVICE, FRAMEWORK, VIEW),
  { files: ['test/**', 'scripts/**', '**/*.cjs'], languageOptions: { globals: globals.node } },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
]);
