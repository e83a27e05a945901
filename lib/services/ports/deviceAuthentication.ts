/** "unavailable" means that the device has no passcode, so nobody can be authenticated. */
export type AuthenticationResult = 'success' | 'failed' | 'unavailable';

export type DeviceAuthentication = {
  /** Returns whether the device has a passcode or enrolled biometrics. */
  isAvailable: () => Promise<boolean>;
  /** Never rejects. */
  authenticateUser: (promptMessage: string) => Promise<AuthenticationResult>;
  /**
   * Returns whether the app is waiting for another Android activity that it started, such as the
   * file picker. Android reports the app as in the background meanwhile. Always false on iOS.
   */
  isAwaitingActivity: () => boolean;
  /** While enabled, Android stores no screenshot of the app for its app switcher. */
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
};
