import fc from "fast-check";

import { addCalendarDays } from "@/lib/dates";

import { type Line, compareLines } from "@test/comparison-lines";

import { getEntryKey, getPairKey } from "./comparison-keys";

describe("faults reported against other finance apps", () => {
  test("matches the nearer of two equal rows, and reports the other", () => {
    const { lists } = compareLines(
      [["03-02", "Aide", -15_000]],
      [
        ["03-09", "AIDE", -15_000],
        ["03-02", "AIDE", -15_000],
      ],
    );

    expect(lists).toEqual({ matches: ["03-02 03-02"], unmatchedRows: ["03-09"] });
  });

  test("only suggests an equal amount with another payee", () => {
    const { lists } = compareLines([["03-03", "Barber", -2500]], [["03-08", "PHARMACY", -2500]]);

    expect(lists).toEqual({ suggestions: ["03-03 03-08"] });
  });

  test("reports a cent's difference as one typing error", () => {
    const { lists } = compareLines([["03-04", "Water", -4126]], [["03-04", "WATER", -4127]]);

    expect(lists).toEqual({ amountDifferences: ["03-04 03-04"] });
  });
});

describe("checks", () => {
  test("pair by number before date", () => {
    const { lists } = compareLines(
      [
        ["03-02", "Aide", -10_000, "101"],
        ["03-03", "Aide", -10_000, "#0102"],
      ],
      [
        ["03-04", "CHECK", -10_000, "102"],
        ["07-01", "CHECK", -10_000, "101"],
      ],
    );

    expect(lists).toEqual({ matches: ["03-02 07-01", "03-03 03-04"] });
  });

  test("with different numbers do not pair", () => {
    const { lists } = compareLines(
      [["03-02", "Aide", -10_000, "101"]],
      [["03-04", "CHECK", -10_000, "102"]],
    );

    expect(lists).toEqual({ unmatchedEntries: ["03-02"], unmatchedRows: ["03-04"] });
  });

  test("with one number and different amounts are an amount that differs", () => {
    const { lists } = compareLines(
      [["03-02", "Aide", -10_000, "101"]],
      [["03-20", "CHECK", -13_750, "101"]],
    );

    expect(lists).toEqual({ amountDifferences: ["03-02 03-20"] });
  });

  test("get a longer window than cards", () => {
    const entry: Line = ["03-02", "Dentist", -9000];

    expect(compareLines([entry], [["04-10", "DENTIST", -9000, "101"]]).lists.matches).toHaveLength(
      1,
    );
    expect(compareLines([entry], [["04-10", "DENTIST", -9000]]).lists.matches).toBeUndefined();
  });

  test("from the previous period are not reported as missing from the records", () => {
    const { lists } = compareLines(
      [["2025-12-20", "Aide", -10_000, "101"]],
      [["01-05", "CHECK", -10_000, "101"]],
    );

    expect(lists).toEqual({ matches: ["12-20 01-05"] });
  });
});

test("prefers the payee to the nearer date", () => {
  const { lists } = compareLines(
    [
      ["03-02", "Maple Court", -2500],
      ["03-05", "Maple Market", -2500],
    ],
    [
      ["03-05", "MAPLE MARKET 12", -2500],
      ["03-06", "POS MAPLE COURT", -2500],
    ],
  );

  expect(lists).toEqual({ matches: ["03-02 03-06", "03-05 03-05"] });
});

test("finds the one missing week among equal payments that post four days late", () => {
  const dates = Array.from({ length: 10 }, (_, week) => addCalendarDays("2026-03-02", 7 * week));
  const { lists } = compareLines(
    dates.filter((date) => date !== "2026-04-06").map((date) => [date, "Aide", -15_000]),
    dates.map((date) => [addCalendarDays(date, 4), "AIDE", -15_000]),
  );

  expect([lists.unmatchedRows, lists.unmatchedEntries]).toEqual([["04-10"], undefined]);
});

test.each([
  ["swapped digits", -5410],
  ["a slipped decimal point", -45_100],
  ["the wrong type", 4510],
  ["a forgotten tip", -3875],
])("reports %s as an amount that differs", (_name, cents) => {
  const { lists } = compareLines(
    [["03-02", "Corner Diner", cents]],
    [["03-03", "TST* CORNER DINER", -4510]],
  );

  expect(lists).toEqual({ amountDifferences: ["03-02 03-03"] });
});

test("does not pair similar amounts of different payees", () => {
  const { lists } = compareLines([["03-03", "Barber", -2500]], [["03-03", "PHARMACY", -2600]]);

  expect(lists).toEqual({ unmatchedEntries: ["03-03"], unmatchedRows: ["03-03"] });
});

test("does not report entries outside the file's dates or rows outside the period", () => {
  const dateRange = { startDate: "2026-12-01", endDate: "2027-01-31" };
  const { lists, comparison } = compareLines(
    [["03-02", "Aide", -100]],
    [["2027-01-05", "SHOP", -700]],
    {
      dateRange,
    },
  );

  expect(lists).toEqual({});
  expect(comparison).toMatchObject({ outsideEntryCount: 1, outsideRowCount: 1 });
});

test("pairs 300 identical rows with 300 identical entries", () => {
  const lines = Array(300).fill(["03-02", "Shop", -100]);

  expect(compareLines(lines, lines).comparison.matches).toHaveLength(300);
});

describe("stored decisions", () => {
  const ENTRIES: Line[] = [["03-03", "Barber", -2500]];
  const ROWS: Line[] = [["03-08", "PHARMACY", -2500]];

  test.each([
    ["same", { matches: ["03-03 03-08"] }],
    ["different", { unmatchedEntries: ["03-03"], unmatchedRows: ["03-08"] }],
  ])("apply the verdict %s to a suggestion", (verdict, expectedLists) => {
    const { comparison, entries, rows } = compareLines(ENTRIES, ROWS);
    const dismissalKeys = [getPairKey(verdict, entries[0], comparison.getRowKey(rows[0]))];

    expect(compareLines(ENTRIES, ROWS, { dismissalKeys }).lists).toEqual(expectedLists);
  });

  test("dismiss only one of two identical rows", () => {
    const { comparison, rows } = compareLines([], [...ROWS, ...ROWS]);
    const dismissalKeys = [comparison.getRowKey(rows[0])];

    expect(compareLines([], [...ROWS, ...ROWS], { dismissalKeys }).lists).toEqual({
      dismissedRows: ["03-08"],
      unmatchedRows: ["03-08"],
    });
  });

  test("let an entry of another account pair with that account's file", () => {
    const dismissalKeys = [getEntryKey(compareLines(ENTRIES, []).entries[0])];

    expect(compareLines(ENTRIES, [], { dismissalKeys }).lists).toEqual({
      dismissedEntries: ["03-03"],
    });
    expect(compareLines(ENTRIES, ROWS, { dismissalKeys }).lists).toEqual({
      suggestions: ["03-03 03-08"],
    });
  });
});

test("puts every entry and every row in exactly one list", () => {
  const line = fc.tuple(
    fc.nat(40).map((day) => addCalendarDays("2026-03-01", day)),
    fc.constantFrom("Aide", "Corner Shop", "Shop", "CHECK"),
    fc.constantFrom(-2500, -5200, -2501, 2500),
    fc.constantFrom(undefined, undefined, "101", "102"),
  );
  const lines = fc.array(line, { maxLength: 60, size: "max" });

  const property = fc.property(lines, lines, (entryLines, rowLines) => {
    const { comparison } = compareLines(entryLines, rowLines);
    const items = [
      ...comparison.matches,
      ...comparison.suggestions,
      ...comparison.amountDifferences,
    ]
      .flatMap(({ entry, row }) => [entry, row])
      .concat(comparison.unmatchedEntries, comparison.unmatchedRows);

    expect(items).toHaveLength(entryLines.length + rowLines.length);
    expect(new Set(items).size).toBe(items.length);
  });

  fc.assert(property, { seed: 6, numRuns: 200 });
});
