import { groupBy } from "@/lib/group-by";

import { countWhere } from "../collections";
import { toBusinessDay } from "./business-days";
import type { EntryItem } from "./match-items";

const MIN_SERIES_LENGTH = 6;
const MIN_INTERVAL_DAYS = 7;
/** After a longer pause, the series has probably stopped and started again. */
const MAX_GAP_COUNT = 2;

function listGapsOfSeries(series: EntryItem[]): EntryItem[] {
  const dayCounts = series.slice(1).map(({ day }, index) => day - (series[index]?.day ?? day));
  const intervalDays =
    [...dayCounts].sort((first, second) => first - second)[dayCounts.length >> 1] ?? 0;
  const regularCount = countWhere(dayCounts, (days) => Math.abs(days - intervalDays) <= 1);
  if (intervalDays < MIN_INTERVAL_DAYS || regularCount < dayCounts.length / 2) return [];

  return series.flatMap((entry, index) => {
    const dayCount = dayCounts[index] ?? 0;
    const gapCount = Math.round(dayCount / intervalDays) - 1;
    if (gapCount < 1 || gapCount > MAX_GAP_COUNT) return [];
    // An entry is more often late than early, so the earlier of the two schedules applies.
    const startDay = entry.day + Math.min(0, dayCount - (gapCount + 1) * intervalDays);
    return Array.from({ length: gapCount }, (_, gapIndex) => {
      const day = startDay + (gapIndex + 1) * intervalDays;
      return { ...entry, day, businessDay: toBusinessDay(day), checkNumber: null, isGap: true };
    });
  });
}

/**
 * Returns an item for each payment that a regular series of equal payments lacks. A row that
 * pairs with such a gap is the likeliest one to have no entry. `entries` must be sorted by day.
 */
export function listSeriesGaps(entries: EntryItem[]): EntryItem[] {
  // The category identifies a series better than the payee, whose spelling varies.
  const groups = groupBy(
    entries.filter(({ mayBeDuplicate }) => !mayBeDuplicate),
    ({ amountCents, source }) => amountCents + source.category,
  );
  return [...groups.values()]
    .filter(({ length }) => length >= MIN_SERIES_LENGTH)
    .flatMap(listGapsOfSeries);
}
