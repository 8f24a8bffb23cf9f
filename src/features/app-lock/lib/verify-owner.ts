import type { DeviceAuthenticator } from "@/services/device-authenticator";

/** Resolves with true on a phone without a screen lock, where no authentication can succeed. */
export async function verifyOwner(
  authenticator: DeviceAuthenticator,
  promptMessage: string,
): Promise<boolean> {
  if (!(await authenticator.hasScreenLock())) return true;
  return authenticator.authenticate(promptMessage);
}
