import { groupByKeys } from "../collections";
import type { RowItem } from "./match-items";

/** A guardian can date an entry after the bank does, and benefits arrive before a holiday. */
const MAX_EARLY_DAYS = 7;
const MAX_CANDIDATE_COUNT = 16;
const CROWDED_CANDIDATE_COUNT = 8;

export interface RowIndex<Key> {
  /** Returns rows under `key` from MAX_EARLY_DAYS before `day` to `maxDelayDays` after it. */
  findRows(key: Key, day: number, maxDelayDays: number): RowItem[];
  countRows(key: Key): number;
}

/** The index of the first row on or after `day`. */
function findDayIndex(rows: RowItem[], day: number): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((rows[middle]?.day ?? day) < day) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** `rows` must be sorted by day. Crowded windows give their best results in day order. */
export function createRowIndex<Key>(
  rows: RowItem[],
  getKeys: (row: RowItem) => Key[],
): RowIndex<Key> {
  const groups = groupByKeys(rows, getKeys);
  const cursors = new Map<Key, number>();

  function findRows(key: Key, day: number, maxDelayDays: number) {
    const group = groups.get(key);
    if (!group) return [];
    const startIndex = findDayIndex(group, day - MAX_EARLY_DAYS);
    const endIndex = findDayIndex(group, day + maxDelayDays + 1);
    if (endIndex - startIndex <= MAX_CANDIDATE_COUNT) {
      return group.slice(startIndex, endIndex);
    }

    // In a crowded window, successive lookups get successive rows, so that each can have its own.
    const dayIndex = findDayIndex(group, day);
    const firstIndex = endIndex - dayIndex < MAX_CANDIDATE_COUNT / 2 ? startIndex : dayIndex;
    const previousCursor = cursors.get(key) ?? 0;
    const cursor =
      previousCursor > firstIndex && previousCursor < endIndex ? previousCursor : firstIndex;
    cursors.set(key, cursor + 1);
    const sliceIndex = Math.max(startIndex, cursor - CROWDED_CANDIDATE_COUNT / 2);
    const sliceEndIndex = Math.min(endIndex, sliceIndex + CROWDED_CANDIDATE_COUNT);
    return group.slice(sliceIndex, sliceEndIndex);
  }

  return { findRows, countRows: (key) => groups.get(key)?.length ?? 0 };
}
