import { useEffect, useState } from "react";

import { type CalendarDate, toCalendarDate } from "@/lib/dates";

import { useServices } from "./services-context";
import { useForegroundEffect } from "./use-foreground-effect";

const POLL_INTERVAL_MS = 60_000;

/** The local date, updated after midnight and when the app returns to the foreground. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(clock.now()));

  useForegroundEffect(() => setToday(toCalendarDate(clock.now())));
  useEffect(() => {
    const timer = setInterval(() => setToday(toCalendarDate(clock.now())), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return today;
}
