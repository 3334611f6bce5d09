import { jest } from '@jest/globals';

jest.mock('expo-local-authentication', () => {
  const { SecurityLevel } = jest.requireActual('expo-local-authentication');
  return { SecurityLevel, getEnrolledLevelAsync: async () => SecurityLevel.BIOMETRIC_STRONG };
});
