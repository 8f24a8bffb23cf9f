import type { DeviceAuthenticator } from "@/services/device-authenticator";

export interface FakeDeviceAuthenticator extends DeviceAuthenticator {
  isScreenLockSet: boolean;
  shouldSucceed: boolean;
  promptCount: number;
  isAppSwitcherProtected: boolean;
}

export function createFakeDeviceAuthenticator(): FakeDeviceAuthenticator {
  const authenticator: FakeDeviceAuthenticator = {
    isScreenLockSet: true,
    shouldSucceed: true,
    promptCount: 0,
    isAppSwitcherProtected: false,
    hasScreenLock: async () => authenticator.isScreenLockSet,
    async authenticate() {
      authenticator.promptCount += 1;
      return authenticator.isScreenLockSet && authenticator.shouldSucceed;
    },
    async setAppSwitcherProtection(isEnabled) {
      authenticator.isAppSwitcherProtected = isEnabled;
    },
  };
  return authenticator;
}
