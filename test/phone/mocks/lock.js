// expo-local-authentication and expo-screen-capture, failing as their sources do.
import { isInBackground } from './appState.js';

/** `prompt` is the call that awaits its answer. `isSecure` is the flag on the activity's window. */
export const phoneLock = { prompt: null, isSecure: false, hasActivity: true };

const isAndroid = () => require('react-native').Platform.OS === 'android';

function finish(result) {
  phoneLock.prompt?.resolve(result);
  phoneLock.prompt = null;
}

export function answerPrompt(error) {
  if (!phoneLock.prompt?.isShown) throw new Error('There is no prompt on the screen');
  finish({ success: !error, error });
}

const mockAuthentication = {
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(async () => 1),
  authenticateAsync: jest.fn(async () => {
    if (phoneLock.prompt && isAndroid()) return { success: false, error: 'app_cancel' };
    finish({ success: false, error: 'system_cancel' });
    return new Promise((resolve) => (phoneLock.prompt = { resolve, isShown: !isInBackground() }));
  }),
  async cancelAuthenticate() {
    if (!isAndroid()) throw new Error('cancelAuthenticate is not available on ios');
    finish({ success: false, error: 'user_cancel' });
  },
};

const keys = new Set();

function setSecure(isSecure) {
  if (!phoneLock.hasActivity) throw new Error('The current activity is no longer available');
  phoneLock.isSecure = isSecure;
}

const mockCapture = {
  preventScreenCaptureAsync: jest.fn(async (key = 'default') => {
    if (!keys.has(key)) setSecure(true);
    keys.add(key);
  }),
  async allowScreenCaptureAsync(key = 'default') {
    keys.delete(key);
    if (!keys.size) setSecure(false);
  },
};

jest.mock('expo-local-authentication', () => mockAuthentication);
jest.mock('expo-screen-capture', () => mockCapture);
