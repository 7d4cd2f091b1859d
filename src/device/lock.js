import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const ANSWERS = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  lockout: 'lockedOut',
};

let covers = 0;

export const lock = {
  // Android stops drawing as the app leaves, so a cover comes too late for its list of recent apps.
  async hideFromSwitcher(hidden) {
    if (Platform.OS !== 'android') return;
    // The library skips a key that it knows, even for a new activity, so each call takes a new one.
    const earlier = String(covers);
    covers += 1;
    try {
      if (hidden) await preventScreenCaptureAsync(String(covers));
    } finally {
      await allowScreenCaptureAsync(earlier);
    }
  },
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  async authenticate(promptMessage) {
    // A prompt that never appeared would block this one.
    if (Platform.OS === 'android') await cancelAuthenticate();
    const { success, error } = await authenticateAsync({ promptMessage });
    return success ? 'passed' : (ANSWERS[error] ?? 'failed');
  },
};
