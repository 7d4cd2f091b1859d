import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

const ANSWERS = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  lockout: 'lockedOut',
};

export const lock = {
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  async authenticate(promptMessage) {
    const { success, error } = await authenticateAsync({ promptMessage });
    return success ? 'passed' : (ANSWERS[error] ?? 'failed');
  },
};
