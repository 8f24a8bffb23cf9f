import { useEffect } from "react";

import { useStore } from "@/services/services-context";
import { useForegroundEffect } from "@/services/use-foreground-effect";

import { installCrashHandler } from "../lib/crash-handler";

/** Counts launches and uncaught errors, and flushes at launch and on return to the foreground. */
export function AnalyticsEffects() {
  const { analytics } = useStore();

  useEffect(() => installCrashHandler(analytics), [analytics]);
  useEffect(() => {
    void analytics.track("app_opened", 1).then(() => analytics.flush());
  }, [analytics]);
  useForegroundEffect(() => void analytics.flush());

  return null;
}
