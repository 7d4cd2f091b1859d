const listeners = new Set();

const mockAppState = {
  currentState: 'active',
  addEventListener(event, listener) {
    if (event === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export const isInBackground = () => mockAppState.currentState === 'background';

/** Makes the app 'active', 'inactive' or 'background'. */
export function moveApp(state) {
  mockAppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: mockAppState,
}));
