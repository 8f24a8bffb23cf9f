import type { Clock } from "@/services/clock";

export interface FakeClock extends Clock {
  /** Stops the clock at `instant`; null returns to the system time. */
  setNow(instant: Date | null): void;
}

export function createFakeClock(): FakeClock {
  let fixedInstant: Date | null = null;
  return {
    now: () => new Date(fixedInstant ?? Date.now()),
    setNow(instant) {
      fixedInstant = instant;
    },
  };
}
