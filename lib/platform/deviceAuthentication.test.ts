import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { deviceAuthentication } from './deviceAuthentication';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@/modules/device-privacy', () => ({ devicePrivacyModule: null }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
});

it('authenticates on a device with a passcode and no biometrics', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await deviceAuthentication.authenticateUser('Unlock')).toBe('success');
});

it('returns unavailable on a device without a passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await deviceAuthentication.authenticateUser('Unlock')).toBe('unavailable');
});

it.each(['user_cancel', 'lockout', 'not_available'] as const)(
  'returns failed for %s on a device with a passcode',
  async (error) => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

    expect(await deviceAuthentication.authenticateUser('Unlock')).toBe('failed');
  },
);

it('returns failed when the native call rejects', async () => {
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('the current activity is null'));

  expect(await deviceAuthentication.authenticateUser('Unlock')).toBe('failed');
});
