import type { Clock } from "@/services/clock";

const BACKGROUND_TIMEOUT_MS = 60_000;
/** Finite, because the user can leave the phone while the camera or the share sheet is open. */
const SYSTEM_UI_TIMEOUT_MS = 15 * 60_000;

/** "covered": the app is in the background, and its return decides whether it locks. */
export type LockStatus = "lockedAtLaunch" | "locked" | "covered" | "unlocked";

export interface AppLock {
  getStatus: () => LockStatus;
  subscribe: (listener: () => void) => () => void;
  enterBackground: () => void;
  enterForeground: () => void;
  unlock: () => void;
  waitUntilUnlocked: () => Promise<void>;
  /** Calls `present` once unlocked. SYSTEM_UI_TIMEOUT_MS applies until its promise settles. */
  presentSystemUi: <Result>(present: () => Promise<Result>) => Promise<Result>;
}

/**
 * Returns a predicate for the expiry of `timeoutMs`. It reads two clocks: the user can set the wall
 * clock back, and the monotonic clock can stop while the device sleeps.
 */
function startTimeout(clock: Clock, timeoutMs: number): () => boolean {
  const wallStartMs = clock.now().getTime();
  const monotonicStartMs = performance.now();
  return () => {
    const wallElapsedMs = clock.now().getTime() - wallStartMs;
    const monotonicElapsedMs = performance.now() - monotonicStartMs;
    return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= timeoutMs;
  };
}

export function createAppLock(clock: Clock, isLockedAtLaunch: boolean): AppLock {
  const listeners = new Set<() => void>();
  let status: LockStatus = isLockedAtLaunch ? "lockedAtLaunch" : "unlocked";
  let hasTimeoutExpired = () => false;
  let systemUiCount = 0;

  function setStatus(nextStatus: LockStatus) {
    status = nextStatus;
    listeners.forEach((listener) => listener());
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  async function waitUntilUnlocked(): Promise<void> {
    if (status === "unlocked") return;
    await new Promise<void>((resolve) => {
      const unsubscribe = subscribe(() => {
        if (status !== "unlocked") return;
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    getStatus: () => status,
    subscribe,
    waitUntilUnlocked,
    unlock: () => setStatus("unlocked"),

    enterBackground() {
      if (status !== "unlocked") return;
      // Selected here, because a picker's promise can settle before the foreground event.
      const timeoutMs = systemUiCount > 0 ? SYSTEM_UI_TIMEOUT_MS : BACKGROUND_TIMEOUT_MS;
      hasTimeoutExpired = startTimeout(clock, timeoutMs);
      setStatus("covered");
    },

    enterForeground() {
      if (status === "covered") setStatus(hasTimeoutExpired() ? "locked" : "unlocked");
    },

    async presentSystemUi(present) {
      await waitUntilUnlocked();
      systemUiCount += 1;
      try {
        return await present();
      } finally {
        systemUiCount -= 1;
      }
    },
  };
}
