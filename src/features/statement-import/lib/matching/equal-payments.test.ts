import fc from "fast-check";

import { addCalendarDays } from "@/lib/dates";

import { type Line, compareLines } from "@test/comparison-lines";

function listDates(firstDate, count, intervalDays = 7) {
  return Array.from({ length: count }, (_, index) =>
    addCalendarDays(firstDate, intervalDays * index),
  );
}

function listFindings({ lists: { matches, suggestions, ...findings } }) {
  return findings;
}

test("a purchase date in the bank's text decides between equal payments", () => {
  const { lists } = compareLines(
    [["03-02", "Senior Ride", -2500]],
    [
      ["03-03", "PURCHASE AUTHORIZED ON 02/27 SENIOR RIDE", -2500],
      ["03-06", "PURCHASE AUTHORIZED ON 03/02 SENIOR RIDE", -2500],
    ],
  );

  expect(lists).toEqual({ matches: ["03-02 03-06"], unmatchedRows: ["03-03"] });
});

test("a cash withdrawal goes with spending money rather than with the nearer entry", () => {
  const { lists } = compareLines(
    [
      ["03-02", "Spending money", -4000],
      ["03-03", "Barber", -4000],
    ],
    [["03-03", "ATM WITHDRAWAL 100 MAIN ST", -4000]],
  );

  expect(lists).toEqual({ suggestions: ["03-02 03-03"], unmatchedEntries: ["03-03"] });
});

test("a payee's usual posting delay decides between two rows", () => {
  const dates = listDates("2026-01-05", 8, 28);
  const comparison = compareLines(
    [...dates, "2026-09-21"].map((date) => [date, "Meals", -4000]),
    [...dates.map((date) => addCalendarDays(date, 3)), "09-21", "09-24"].map((date) => [
      date,
      "MEALS",
      -4000,
    ]),
  );

  expect(listFindings(comparison)).toEqual({ unmatchedRows: ["09-21"] });
});

describe("a weekly series", () => {
  const DATES = listDates("2026-01-05", 20);

  test("lacks the entry of the week that has none, although last period's entry would fit", () => {
    const comparison = compareLines(
      ["2025-12-22", "2025-12-29", ...DATES.slice(1)].map((date) => [date, "Meals", -4000]),
      DATES.map((date) => [date, "MEALS", -4000]),
    );

    expect(listFindings(comparison)).toEqual({ unmatchedRows: ["01-05"] });
  });

  test("reports nothing for a week in which no payment was made", () => {
    const lines: Line[] = DATES.filter((date) => date !== "2026-03-02").map((date) => [
      date,
      "Meals",
      -4000,
    ]);

    expect(listFindings(compareLines(lines, lines))).toEqual({});
  });

  test("reports nothing for one entry that is dated five days late", () => {
    const comparison = compareLines(
      DATES.map((date) => [date === "2026-03-16" ? "2026-03-21" : date, "Meals", -4000]),
      DATES.map((date) => [date, "MEALS", -4000]),
    );

    expect(listFindings(comparison)).toEqual({});
  });

  test("lacks last week's entry, although this week's has not cleared and would fit", () => {
    const comparison = compareLines(
      DATES.filter((date) => date !== "2026-05-11").map((date) => [date, "Meals", -4000]),
      DATES.slice(0, -1).map((date) => [addCalendarDays(date, 2), "MEALS", -4000]),
      { dateRange: { startDate: "2026-01-01", endDate: "2026-05-18" } },
    );

    expect(listFindings(comparison)).toEqual({
      unmatchedRows: ["05-13"],
      unmatchedEntries: ["05-18"],
    });
  });

  test("lists each entry and row once, whichever weeks are absent", () => {
    const lines = fc
      .subarray(DATES, { minLength: 14 })
      .map((dates) => dates.map((date) => [date, "Meals", -4000]));

    const property = fc.property(lines, lines, (entryLines, rowLines) => {
      const {
        matches = [],
        unmatchedEntries = [],
        unmatchedRows = [],
      } = compareLines(entryLines, rowLines).lists;
      const pairs = matches.map((text) => text.split(" "));
      const listMonthDays = (someLines) => someLines.map(([date]) => date.slice(5));

      expect([...pairs.map(([day]) => day), ...unmatchedEntries].sort()).toEqual(
        listMonthDays(entryLines),
      );
      expect([...pairs.map(([, day]) => day), ...unmatchedRows].sort()).toEqual(
        listMonthDays(rowLines),
      );
    });

    fc.assert(property, { seed: 6, numRuns: 100 });
  });

  test("reports a mistyped entry with its own row, not with next period's entry", () => {
    const dates = listDates("2026-10-05", 14);
    const comparison = compareLines(
      dates.map((date) => [date, "Meals", date === "2026-12-28" ? -40_000 : -4000]),
      dates.slice(0, -1).map((date) => [addCalendarDays(date, 2), "MEALS", -4000]),
    );

    expect(listFindings(comparison)).toEqual({ amountDifferences: ["12-28 12-30"] });
  });
});

describe("checks without recorded numbers", () => {
  test("a gap in the numbers identifies the check that has not cleared", () => {
    const { lists } = compareLines(
      [
        ["03-02", "Maple Court", -395_000, "101"],
        ["03-03", "Aide", -15_000],
        ["03-10", "Aide", -15_000],
        ["03-17", "Aide", -15_000],
      ],
      [
        ["03-04", "CHECK 101", -395_000, "101"],
        ["03-18", "CHECK 102", -15_000, "102"],
        ["03-19", "CHECK 104", -15_000, "104"],
      ],
    );

    expect(lists.unmatchedEntries).toEqual(["03-10"]);
  });

  test("pair in number order when a later check clears first", () => {
    const { lists } = compareLines(
      listDates("2026-03-02", 3).map((date) => [date, "Aide", -15_000]),
      [
        ["04-20", "CHECK", -15_000, "101"],
        ["03-25", "CHECK", -15_000, "102"],
        ["03-18", "CHECK", -15_000, "103"],
      ],
    );

    expect(lists).toEqual({ suggestions: ["03-02 04-20", "03-09 03-25", "03-16 03-18"] });
  });

  test("pair when an entry is dated after the entry of the next check", () => {
    const comparison = compareLines(
      [
        ["03-02", "Aide", -15_000],
        ["03-10", "Church", -2000],
        ["03-11", "Aide", -15_000],
        ["03-16", "Aide", -15_000],
      ],
      [
        ["03-04", "CHECK", -15_000, "101"],
        ["03-19", "CHECK", -15_000, "102"],
        ["03-12", "CHECK", -2000, "103"],
        ["03-18", "CHECK", -15_000, "104"],
      ],
    );

    expect(comparison.lists.suggestions).toEqual([
      "03-02 03-04",
      "03-10 03-12",
      "03-11 03-19",
      "03-16 03-18",
    ]);
  });

  test("a payee who takes two weeks to deposit them leaves no finding", () => {
    const dates = listDates("2026-01-12", 44);
    const comparison = compareLines(
      dates.map((date) => [date, "Aide", -15_000]),
      dates.map((date, index) => [
        addCalendarDays(date, 14),
        "CHECK",
        -15_000,
        String(101 + index),
      ]),
    );

    expect(listFindings(comparison)).toEqual({});
  });
});

test("a daily payment that posts after any short delay leaves no finding", () => {
  const dates = listDates("2026-01-12", 200, 1);
  const delays = fc.array(fc.nat(3), { minLength: dates.length, maxLength: dates.length });

  const property = fc.property(delays, (delayDays) => {
    const comparison = compareLines(
      dates.map((date) => [date, "Cafe", -500]),
      dates.map((date, index) => [addCalendarDays(date, delayDays[index]), "CAFE", -500]),
    );

    expect(listFindings(comparison)).toEqual({});
  });

  fc.assert(property, { seed: 6, numRuns: 10 });
});
