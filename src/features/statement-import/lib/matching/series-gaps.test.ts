import { addCalendarDays } from "@/lib/dates";

import { buildTransactions } from "@test/transactions";

import { toDayNumber } from "../bank-dates";
import { createMatchItems } from "./match-items";
import { listSeriesGaps } from "./series-gaps";

const FIRST_DATE = "2026-01-05";

/** Days count from FIRST_DATE. */
function listGapDays(entryDays) {
  const transactions = buildTransactions(
    entryDays.map((day) => ({
      date: addCalendarDays(FIRST_DATE, day),
      party: "Aide",
      amountCents: 100,
    })),
  );
  const { entries } = createMatchItems(transactions, { rows: [], dateRange: null });
  return listSeriesGaps(entries).map(({ day }) => day - toDayNumber(FIRST_DATE));
}

test.each([
  ["a complete weekly series", [0, 7, 14, 21, 28, 35], []],
  ["one absent week", [0, 7, 14, 28, 35, 42], [21]],
  ["two absent weeks", [0, 7, 14, 35, 42, 49], [21, 28]],
  ["an absent week after a late entry", [0, 7, 16, 28, 35, 42, 49], [21]],
  ["an absent month", [0, 31, 61, 123, 154, 184], [92]],
  ["a long pause", [0, 7, 14, 70, 77, 84], []],
  ["irregular payments", [0, 9, 12, 40, 55, 76], []],
  ["a short series", [0, 7, 21, 28], []],
])("lists the gaps of %s", (_name, entryDays, expectedDays) => {
  expect(listGapDays(entryDays)).toEqual(expectedDays);
});
