import type { AnalyticsEvent, AnalyticsSender } from "@/services/analytics";

export interface FakeAnalyticsSender extends AnalyticsSender {
  events: AnalyticsEvent[];
  shouldFail: boolean;
}

export function createFakeAnalyticsSender(): FakeAnalyticsSender {
  const sender: FakeAnalyticsSender = {
    events: [],
    shouldFail: false,
    async send(events) {
      if (sender.shouldFail) throw new Error("FakeAnalyticsSender.shouldFail is true.");
      sender.events.push(...events);
    },
  };
  return sender;
}
