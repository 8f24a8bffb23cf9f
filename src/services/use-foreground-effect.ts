import { useAppStateEffect } from "./use-app-state-effect";

/** Calls `listener` each time the app returns to the foreground. */
export function useForegroundEffect(listener: () => void): void {
  useAppStateEffect((state) => {
    if (state === "active") listener();
  });
}
