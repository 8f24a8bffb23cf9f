import type { AppLock } from "./app-lock";

/** Module state, because the router calls `deferLink` outside the React tree. */
let activeLock: AppLock | null = null;

/** Returns a function that removes the guard. */
export function installLinkGuard(lock: AppLock): () => void {
  activeLock = lock;
  return () => {
    activeLock = null;
  };
}

/** Delays a link until the app is unlocked: iOS presents a new modal above the lock screen. */
export function deferLink({ path, initial }: { path: string; initial: boolean }) {
  // The router renders nothing, including the lock screen, until the initial link resolves.
  if (initial || !activeLock) return path;
  return activeLock.waitUntilUnlocked().then(() => path);
}
