import { jest } from '@jest/globals';

jest.mock('expo-contacts', () => ({
  ContactField: { EMAILS: 'emails' },
  Contact: { getAllDetails: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
