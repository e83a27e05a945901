export type DeviceAuthentication = {
  /** Returns whether the device has a passcode or enrolled biometrics. */
  isAvailable: () => Promise<boolean>;
  authenticateUser: (promptMessage: string) => Promise<'success' | 'failed' | 'unavailable'>;
};
