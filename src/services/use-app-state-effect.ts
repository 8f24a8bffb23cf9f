import { useEffect, useEffectEvent } from "react";
import { AppState, type AppStateStatus } from "react-native";

/** Calls `listener` each time the app leaves or returns to the foreground. */
export function useAppStateEffect(listener: (state: AppStateStatus) => void): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", notifyListener);
    return () => subscription.remove();
  }, []);
}
