import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import { SwitchRow } from "@/components/ui/switch-row";
import { setAnalyticsEnabled } from "@/features/analytics/repositories/analytics-queue";
import { verifyOwner } from "@/features/app-lock/lib/verify-owner";
import { useSettings } from "@/features/preferences/hooks/use-settings";
import { updateSettings } from "@/features/preferences/repositories/settings-repository";
import type { Store } from "@/services/store";
import { useStoreMutation, useStoreQuery } from "@/services/store-queries";
import { useForegroundEffect } from "@/services/use-foreground-effect";

import { SettingsSection } from "./settings-section";

/** Authenticating before enabling proves that the user will be able to unlock. */
async function setAppLockEnabled(store: Store, isEnabled: boolean): Promise<void> {
  const promptMessage = isEnabled ? "Turn on app lock" : "Turn off app lock";
  if (await verifyOwner(store.deviceAuthenticator, promptMessage)) {
    await updateSettings(store, { appLockEnabled: isEnabled });
  }
}

export function PrivacySection() {
  const { analyticsEnabled, appLockEnabled } = useSettings();
  const appLockUpdate = useStoreMutation(setAppLockEnabled);
  const analyticsUpdate = useStoreMutation(setAnalyticsEnabled);
  const screenLockQuery = useStoreQuery(
    ["hasScreenLock"],
    (store) => store.deviceAuthenticator.hasScreenLock(),
    { staleTime: 0 },
  );
  useForegroundEffect(() => void screenLockQuery.refetch());
  const isScreenLockMissing = screenLockQuery.data === false;

  return (
    <>
      <SettingsSection title="Privacy">
        <SwitchRow
          title="App lock"
          detail="Asks for your face, fingerprint or phone passcode when you open Wardbook, and after a minute away."
          isOn={appLockEnabled}
          isDisabled={appLockUpdate.isPending || (isScreenLockMissing && !appLockEnabled)}
          onChange={(isOn) => void appLockUpdate.run(isOn)}
        />
        <SwitchRow
          title="Anonymous usage counts"
          detail="Shares how often features are used or crash. Never names, amounts, notes or photos."
          isOn={analyticsEnabled}
          hasDivider={false}
          onChange={(isOn) => void analyticsUpdate.run(isOn)}
        />
      </SettingsSection>
      {isScreenLockMissing && (
        <Notice
          tone={appLockEnabled ? "warning" : "neutral"}
          message={
            appLockEnabled
              ? "This phone has no screen lock, so Wardbook opens without asking. Set a passcode in your phone’s settings."
              : "To use app lock, first set a passcode in your phone’s settings."
          }
        />
      )}
      <ErrorNotice error={appLockUpdate.error ?? analyticsUpdate.error} />
    </>
  );
}
