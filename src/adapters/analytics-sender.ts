import Constants from "expo-constants";

import type { AnalyticsSender } from "@/services/analytics";

const DEFAULT_TIMEOUT_MS = 10_000;

/** Returns null when the app config has no `extra.analyticsEndpoint`. */
export function createAnalyticsSender(timeoutMs = DEFAULT_TIMEOUT_MS): AnalyticsSender | null {
  const endpoint: unknown = Constants.expoConfig?.extra?.analyticsEndpoint;
  if (typeof endpoint !== "string" || endpoint === "") return null;

  return {
    async send(events) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const response = await fetch(endpoint, {
          method: "POST",
          headers: { "Content-Type": "application/json" },
          body: JSON.stringify({ events }),
          // A cookie would let the endpoint correlate the requests of one device.
          credentials: "omit",
          signal: controller.signal,
        });
        if (!response.ok) throw new Error(`analyticsEndpoint returned HTTP ${response.status}.`);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
