jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  reloadAppAsync: jest.fn(async () => {}),
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
