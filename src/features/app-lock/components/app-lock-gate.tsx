import { type ReactNode, Suspense, useEffect, useState, useSyncExternalStore } from "react";
import { AppState, View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { useSettings } from "@/features/preferences/hooks/use-settings";
import { ServicesContext, StoreContext, useStore } from "@/services/services-context";

import { createAppLock } from "../lib/app-lock";
import { guardStore } from "../lib/guard-store";
import { installLinkGuard } from "../lib/link-guard";
import { LockScreen } from "../screens/lock-screen";
import { PrivacyCover } from "./privacy-cover";
import { WindowOverlay } from "./window-overlay";

/** Mounts `children` after the first unlock. Later locks cover them, so forms keep their state. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const store = useStore();
  const { clock, deviceAuthenticator } = store;
  const { appLockEnabled } = useSettings();
  const [lock] = useState(() => createAppLock(clock, appLockEnabled));
  const status = useSyncExternalStore(lock.subscribe, lock.getStatus);

  useEffect(() => installLinkGuard(lock), [lock]);

  useEffect(() => {
    // iOS's "inactive" state is ignored: the biometric and permission prompts cause it.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background" && appLockEnabled) lock.enterBackground();
      if (state === "active") lock.enterForeground();
    });
    return () => subscription.remove();
  }, [appLockEnabled, lock]);

  useEffect(() => {
    if (!appLockEnabled) return;
    void deviceAuthenticator.setAppSwitcherProtection(true);
    return () => void deviceAuthenticator.setAppSwitcherProtection(false);
  }, [appLockEnabled, deviceAuthenticator]);

  const providedStore = appLockEnabled ? guardStore(store, lock) : store;
  if (status === "lockedAtLaunch") return <LockScreen onUnlock={lock.unlock} />;

  const isCovered = status !== "unlocked";
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content(isCovered)}>
        <ServicesContext value={providedStore}>
          <StoreContext value={providedStore}>
            {/* A suspended screen must not hide the overlay. */}
            <Suspense>{children}</Suspense>
          </StoreContext>
        </ServicesContext>
      </View>
      {isCovered && (
        // The key remounts the overlay on locking. Under a full-screen modal it attaches to the key
        // window, and RCTKeyWindow can return nil while no scene is in the foreground.
        <WindowOverlay key={status}>
          {status === "locked" ? <LockScreen onUnlock={lock.unlock} /> : <PrivacyCover />}
        </WindowOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Android can draw the activity's window before the overlay's dialog window.
  content: (isCovered: boolean) => ({ flex: 1, opacity: isCovered ? 0 : 1 }),
});
