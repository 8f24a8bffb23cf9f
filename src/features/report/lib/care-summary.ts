import type { CalendarDate } from "@/lib/dates";
import type { Visit } from "@/lib/db/schema";

export interface VisitSummary {
  counts: Record<Visit["contactMethod"], number>;
  lastInPersonDate: CalendarDate | null;
  /** The number of in-person visits that have a length. */
  timedVisitCount: number;
  /** The mean length of those visits, rounded; null when there are none. */
  averageMinutes: number | null;
}

/** `visits` must be in date order. */
export function summarizeVisits(visits: Visit[]): VisitSummary {
  const counts = { inPerson: 0, phone: 0, video: 0 };
  for (const { contactMethod } of visits) counts[contactMethod] += 1;

  const inPersonVisits = visits.filter(({ contactMethod }) => contactMethod === "inPerson");
  const durations = inPersonVisits.flatMap(({ durationMinutes }) => durationMinutes ?? []);
  const totalMinutes = durations.reduce((total, minutes) => total + minutes, 0);
  return {
    counts,
    lastInPersonDate: inPersonVisits.at(-1)?.date ?? null,
    timedVisitCount: durations.length,
    averageMinutes: durations.length > 0 ? Math.round(totalMinutes / durations.length) : null,
  };
}
