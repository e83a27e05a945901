/** "unavailable" means that the device has no passcode, so nobody can be authenticated. */
export type AuthenticationResult = 'success' | 'failed' | 'unavailable';

export type DeviceAuthentication = {
  /** Returns whether the device has a passcode or enrolled biometrics. */
  isAvailable: () => Promise<boolean>;
  /** Never rejects. */
  authenticateUser: (promptMessage: string) => Promise<AuthenticationResult>;
  /** While enabled, Android keeps no screenshot of the app for its app switcher. */
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
};
