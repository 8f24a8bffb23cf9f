export interface DeviceAuthenticator {
  /** True when the phone has a passcode or enrolled biometrics. */
  hasScreenLock(): Promise<boolean>;
  /** Resolves with false when the user fails or cancels. */
  authenticate(promptMessage: string): Promise<boolean>;
  /** Hides or shows the app's content in the system's app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
