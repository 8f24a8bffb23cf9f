import { addCalendarDays } from "@/lib/dates";

import { buildBenefitRows, buildTransactions } from "@test/transactions";

import { findMissingMonths } from "./find-missing-months";

const YEAR = { startDate: "2026-01-01", endDate: "2026-12-31" };
const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const buildYearWithout = (...months) =>
  buildBenefitRows(MONTHS.filter((month) => !months.includes(month)));
const findMonths = (rows, range = YEAR, marginDays) =>
  findMissingMonths(buildTransactions(rows), range, marginDays).map(({ month }) => month);

test("reports a missing month with its usual day and amount", () => {
  expect(findMissingMonths(buildTransactions(buildYearWithout(6)), YEAR)).toMatchObject([
    {
      month: "2026-06",
      expectedDate: "2026-06-03",
      example: { party: "Social Security", type: "receipt" },
      expectedAmountsCents: [120_000],
    },
  ]);
});

test("reports consecutive missing months", () => {
  expect(findMonths(buildYearWithout(6, 7))).toEqual(["2026-06", "2026-07"]);
});

test("reports the last month of the range", () => {
  expect(findMonths(buildYearWithout(12))).toEqual(["2026-12"]);
});

test("reports a payment due in the first days of the range only without a margin", () => {
  expect(findMonths(buildYearWithout(1))).toEqual([]);
  expect(findMonths(buildYearWithout(1), YEAR, 0)).toEqual(["2026-01"]);
});

test("gives both amounts for a month at a rate change", () => {
  const rows = [
    ...buildBenefitRows([1, 2, 3, 4, 5]),
    ...buildBenefitRows([7, 8, 9, 10, 11, 12], { amountCents: 123_400 }),
  ];
  expect(findMissingMonths(buildTransactions(rows), YEAR)).toMatchObject([
    { month: "2026-06", expectedAmountsCents: [120_000, 123_400] },
  ]);
});

test("does not take a small extra entry for the monthly one", () => {
  const rows = [...buildYearWithout(6), ...buildBenefitRows([6], { amountCents: 1500 })];
  expect(findMonths(rows)).toEqual(["2026-06"]);
});

test("expects a month-end payment on the last day of February", () => {
  const dates = ["2026-01-31", "2026-03-31", "2026-04-30", "2026-05-31", "2026-07-01"];
  const transactions = buildTransactions(dates.map((date) => ({ date })));
  expect(findMissingMonths(transactions, YEAR)).toMatchObject([{ expectedDate: "2026-02-28" }]);
});

test.each([
  ["a complete year", buildYearWithout()],
  [
    "a benefit paid early",
    [...buildYearWithout(5), ...buildBenefitRows([5], { date: "2026-04-30" })],
  ],
  [
    "a cost-of-living change",
    [...buildYearWithout(12), ...buildBenefitRows([12], { amountCents: 123_400 })],
  ],
  [
    "two months paid together",
    [...buildYearWithout(5, 6), ...buildBenefitRows([6], { amountCents: 240_000 })],
  ],
  ["a benefit that started late", buildYearWithout(1, 2, 3)],
  ["a benefit that stopped", buildYearWithout(11, 12)],
  ["a quarterly payment", buildBenefitRows([1, 4, 7, 10])],
  ["a payment every other month", buildBenefitRows([1, 3, 5, 7, 9, 11])],
  ["three entries", buildBenefitRows([1, 2, 4])],
  [
    "weekly payments with a pause",
    [0, 1, 2, 3, 4, 5, 6, 7, 16, 17, 18, 19, 20, 21, 22, 23].map((week) => ({
      date: addCalendarDays("2026-01-02", week * 7),
    })),
  ],
])("reports nothing for %s", (_, rows) => {
  expect(findMonths(rows)).toEqual([]);
});

test("reports nothing for a payment that is not yet due", () => {
  const range = { ...YEAR, endDate: "2026-06-05" };
  expect(findMonths(buildBenefitRows([1, 2, 3, 4, 5]), range)).toEqual([]);
});
