import type {
  AuthenticationResult,
  DeviceAuthentication,
} from '@/lib/services/ports/deviceAuthentication';

export type FakeDeviceAuthentication = DeviceAuthentication & {
  result: AuthenticationResult;
  isAppSwitcherProtected: boolean;
};

export function createFakeDeviceAuthentication(): FakeDeviceAuthentication {
  const fake: FakeDeviceAuthentication = {
    result: 'success',
    isAppSwitcherProtected: false,
    isAvailable: async () => fake.result !== 'unavailable',
    authenticateUser: async () => fake.result,
    isAwaitingActivity: () => false,
    async setAppSwitcherProtection(isEnabled) {
      fake.isAppSwitcherProtected = isEnabled;
    },
  };
  return fake;
}
