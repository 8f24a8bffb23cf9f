import { groupByKeys } from "../collections";
import type { RowItem } from "./match-items";

/** A guardian can date an entry after the bank does, and benefits arrive before a holiday. */
const MAX_EARLY_DAYS = 7;
const MAX_CANDIDATE_COUNT = 8;
/** How many of the candidates in a crowded window precede the likeliest one. */
const EARLY_CANDIDATE_COUNT = 3;

/** The property of a row that an index searches by. */
export type DayProperty = "day" | "postingDay";

export interface RowIndex<Key> {
  /** Returns rows under `key` from MAX_EARLY_DAYS before `day` to `maxDelayDays` after it. */
  findRows(key: Key, day: number, maxDelayDays: number): RowItem[];
  countRows(key: Key): number;
}

/** The index of the first row on or after `day`. */
function findDayIndex(rows: RowItem[], dayProperty: DayProperty, day: number): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((rows[middle]?.[dayProperty] ?? day) < day) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** `rows` must be sorted by `dayProperty`. A lookup returns at most MAX_CANDIDATE_COUNT rows. */
export function createRowIndex<Key>(
  rows: RowItem[],
  getKeys: (row: RowItem) => Key[],
  dayProperty: DayProperty = "day",
): RowIndex<Key> {
  const groups = groupByKeys(rows, getKeys);
  const cursors = new Map<Key, { day: number; index: number }>();

  function findRows(key: Key, day: number, maxDelayDays: number) {
    const group = groups.get(key);
    if (!group) return [];
    const startIndex = findDayIndex(group, dayProperty, day - MAX_EARLY_DAYS);
    const endIndex = findDayIndex(group, dayProperty, day + maxDelayDays + 1);
    if (endIndex - startIndex <= MAX_CANDIDATE_COUNT) return group.slice(startIndex, endIndex);

    // Where rows are much more frequent than weekly, lookups in day order get successive rows, so
    // that each entry can have its own.
    const dayIndex = findDayIndex(group, dayProperty, day);
    const cursor = cursors.get(key);
    const isCursorAhead =
      cursor && cursor.day <= day && cursor.index > dayIndex && cursor.index < endIndex;
    const index = isCursorAhead ? cursor.index : dayIndex;
    const isFrequent = endIndex - dayIndex > MAX_CANDIDATE_COUNT + maxDelayDays / 7;
    if (isCursorAhead || isFrequent) cursors.set(key, { day, index: index + 1 });

    const lastStartIndex = endIndex - MAX_CANDIDATE_COUNT;
    const sliceIndex = Math.max(
      startIndex,
      Math.min(index - EARLY_CANDIDATE_COUNT, lastStartIndex),
    );
    return group.slice(sliceIndex, sliceIndex + MAX_CANDIDATE_COUNT);
  }

  return { findRows, countRows: (key) => groups.get(key)?.length ?? 0 };
}
