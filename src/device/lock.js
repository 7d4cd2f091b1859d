import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const ANSWERS = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  lockout: 'lockedOut',
};

export const lock = {
  // Android stops drawing as the app leaves, so a cover comes too late for its list of recent apps.
  async hideFromSwitcher(hidden) {
    if (Platform.OS === 'android')
      await (hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  async authenticate(promptMessage) {
    const { success, error } = await authenticateAsync({ promptMessage });
    return success ? 'passed' : (ANSWERS[error] ?? 'failed');
  },
};
