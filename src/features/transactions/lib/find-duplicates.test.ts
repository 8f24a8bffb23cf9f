import { addCalendarDays } from "@/lib/dates";

import { buildBenefitRows, buildTransactions } from "@test/transactions";

import { findProbableDuplicates } from "./find-duplicates";

function findIdPairs(rows) {
  return findProbableDuplicates(buildTransactions(rows)).map(({ original, duplicate }) => [
    original.id,
    duplicate.id,
  ]);
}

function buildSeries(count, intervalDays, fields = {}) {
  return Array.from({ length: count }, (_, index) => ({
    date: addCalendarDays("2026-01-02", index * intervalDays),
    ...fields,
  }));
}

test.each([
  ["on one day", {}, {}],
  ["three days apart", {}, { date: "2026-03-08" }],
  ["with the payee in another letter case", {}, { party: "corner  pharmacy" }],
  ["with a check number on only one", { reference: "1187" }, {}],
  ["with one check number", { reference: "1187" }, { reference: "1187", date: "2026-03-19" }],
])("reports two equal entries %s", (_, first, second) => {
  expect(findIdPairs([first, second])).toEqual([["t1", "t2"]]);
});

test.each([
  ["four days apart", {}, { date: "2026-03-09" }],
  ["of different amounts", {}, { amountCents: 4511 }],
  ["of different payees", {}, { party: "Hair salon" }],
  ["of different types", {}, { type: "receipt" }],
  ["with different check numbers", { reference: "1187" }, { reference: "1188" }],
  [
    "a month apart with one reference",
    { reference: "A-7" },
    { reference: "A-7", date: "2026-04-05" },
  ],
])("ignores two entries %s", (_, first, second) => {
  expect(findIdPairs([first, second])).toEqual([]);
});

test.each([
  ["weekly payments", buildSeries(52, 7)],
  ["weekly payments with one reference", buildSeries(52, 7, { reference: "Transfer" })],
  ["daily fares", buildSeries(30, 1)],
  ["two fares on each day of travel", [...buildSeries(6, 7), ...buildSeries(6, 7)]],
])("ignores equal %s", (_, rows) => {
  expect(findIdPairs(rows)).toEqual([]);
});

test("reports a weekly payment that was entered twice", () => {
  expect(findIdPairs([...buildSeries(10, 7), { date: "2026-01-09" }])).toEqual([["t2", "t11"]]);
});

test("reports a monthly benefit that was entered again with its posting date", () => {
  const rows = [
    ...buildBenefitRows([1, 2, 3, 4]),
    ...buildBenefitRows([2], { date: "2026-02-05" }),
  ];
  expect(findIdPairs(rows)).toEqual([["t2", "t5"]]);
});
