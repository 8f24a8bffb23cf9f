import { Platform } from "react-native";

import * as LocalAuthentication from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";

import type { DeviceAuthenticator } from "@/services/device-authenticator";

const MAX_BLUR_INTENSITY = 1;

export function createDeviceAuthenticator(): DeviceAuthenticator {
  return {
    async hasScreenLock() {
      // Unlike isEnrolledAsync, the level also reports a passcode without biometrics.
      const level = await LocalAuthentication.getEnrolledLevelAsync();
      return level !== LocalAuthentication.SecurityLevel.NONE;
    },

    async authenticate(promptMessage) {
      return (await LocalAuthentication.authenticateAsync({ promptMessage })).success;
    },

    setAppSwitcherProtection(isEnabled) {
      if (Platform.OS === "ios") {
        return isEnabled
          ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
          : ScreenCapture.disableAppSwitcherProtectionAsync();
      }
      // Android blanks the preview through FLAG_SECURE, which also blocks screenshots.
      return isEnabled
        ? ScreenCapture.preventScreenCaptureAsync()
        : ScreenCapture.allowScreenCaptureAsync();
    },
  };
}
