import { Platform } from "react-native";

import * as LocalAuthentication from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";

import { createDeviceAuthenticator } from "./device-authenticator";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: jest.requireActual("expo-local-authentication").SecurityLevel,
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ["NONE", false],
  ["SECRET", true],
  ["BIOMETRIC_WEAK", true],
  ["BIOMETRIC_STRONG", true],
])("hasScreenLock maps the level %s to %s", async (level, expected) => {
  const { SecurityLevel, getEnrolledLevelAsync } = LocalAuthentication;
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await createDeviceAuthenticator().hasScreenLock()).toBe(expected);
});

test.each([
  [{ success: true }, true],
  [{ success: false, error: "user_cancel" }, false],
])("authenticate maps %j to %s, with the passcode fallback enabled", async (result, expected) => {
  LocalAuthentication.authenticateAsync.mockResolvedValue(result);

  expect(await createDeviceAuthenticator().authenticate("Unlock")).toBe(expected);
  expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({ promptMessage: "Unlock" });
});

test.each([
  [true, { ios: "enableAppSwitcherProtectionAsync", android: "preventScreenCaptureAsync" }],
  [false, { ios: "disableAppSwitcherProtectionAsync", android: "allowScreenCaptureAsync" }],
])("setAppSwitcherProtection(%s) calls the platform's function", async (isEnabled, names) => {
  await createDeviceAuthenticator().setAppSwitcherProtection(isEnabled);

  const calledNames = Object.keys(ScreenCapture).filter(
    (name) => ScreenCapture[name].mock?.calls.length,
  );
  expect(calledNames).toEqual([names[Platform.OS]]);
});
