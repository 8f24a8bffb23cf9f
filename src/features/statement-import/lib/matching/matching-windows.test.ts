import { addCalendarDays } from "@/lib/dates";

import { compareLines } from "@test/comparison-lines";

const ENTRY_DATE = "2026-03-11";
const MARCH = { startDate: "2026-03-03", endDate: "2026-03-31" };

describe.each([
  ["a check number and amount", ["Aide", -9000, "101"], ["CHECK", -9000, "101"], "matches", 183],
  ["a check number", ["Aide", -9000, "101"], ["CHECK", -1234, "101"], "amountDifferences", 183],
  ["an amount and payee", ["Diner", -4510], ["DINER", -4510], "matches", 14],
  ["a check's amount and payee", ["Diner", -4510], ["DINER", -4510, "101"], "matches", 90],
  ["an amount", ["Barber", -4510], ["SQ JOES", -4510], "suggestions", 14],
  ["a check's amount", ["Barber", -4510], ["CHECK", -4510, "101"], "suggestions", 90],
  ["a payee and a typing error", ["Diner", -5410], ["DINER", -4510], "amountDifferences", 14],
])("the window for %s", (_name, entry, row, listName, maxDelayDays) => {
  function listResultNames(delayDays) {
    const rowDate = addCalendarDays(ENTRY_DATE, delayDays);
    return Object.keys(compareLines([[ENTRY_DATE, ...entry]], [[rowDate, ...row]]).lists);
  }

  test.each([-7, maxDelayDays])("includes a delay of %i days", (delayDays) => {
    expect(listResultNames(delayDays)).toEqual([listName]);
  });

  test.each([-8, maxDelayDays + 1])("excludes a delay of %i days", (delayDays) => {
    expect(listResultNames(delayDays)).toEqual(["unmatchedRows", "unmatchedEntries"]);
  });
});

test.each([
  ["with", "102", "101", "matches"],
  ["without", undefined, undefined, "suggestions"],
])("checks written out of number order pair %s recorded numbers", (_name, first, second, list) => {
  const { lists } = compareLines(
    [
      ["03-02", "Aide", -10_000, first],
      ["03-20", "Dentist", -9000, second],
    ],
    [
      ["03-04", "CHECK", -10_000, "102"],
      ["03-23", "CHECK", -9000, "101"],
    ],
  );

  expect(lists).toEqual({ [list]: ["03-02 03-04", "03-20 03-23"] });
});

test("checks pair when a new checkbook repeats the numbers", () => {
  const { lists } = compareLines(
    [
      ["01-05", "Aide", -10_000, "101"],
      ["01-12", "Barber", -5000, "102"],
      ["09-01", "Dentist", -9000, "101"],
    ],
    [
      ["01-07", "CHECK", -10_000, "101"],
      ["01-14", "CHECK", -5000, "102"],
      ["09-03", "CHECK", -9000, "101"],
    ],
  );

  expect(lists).toEqual({ matches: ["01-05 01-07", "01-12 01-14", "09-01 09-03"] });
});

test("a reused check number pairs with the nearer entry", () => {
  const { lists } = compareLines(
    [
      ["01-05", "Aide", -10_000, "101"],
      ["03-05", "Aide", -10_000, "101"],
    ],
    [["03-09", "CHECK", -10_000, "101"]],
    { dateRange: MARCH },
  );

  expect(lists).toEqual({ matches: ["03-05 03-09"] });
});

test("a deposited check does not pair with the ward's check of the same number", () => {
  const { lists } = compareLines(
    [["03-02", "Tenant", 50_000, "101"]],
    [
      ["03-03", "DEPOSIT", 50_000],
      ["03-12", "CHECK", -15_000, "101"],
    ],
  );

  expect(lists).toEqual({ suggestions: ["03-02 03-03"], unmatchedRows: ["03-12"] });
});

test("a due date in the bank's text does not hide the row from its entry", () => {
  const { lists } = compareLines(
    [["03-10", "Maple Court", -90_000]],
    [["03-10", "MAPLE COURT RENT DUE 03/01", -90_000]],
  );

  expect(lists).toEqual({ matches: ["03-10 03-10"] });
});

test("a mistyped entry pairs with the file's first row, which posted the next day", () => {
  const { lists } = compareLines([["03-02", "Diner", -5410]], [["03-03", "DINER", -4510]], {
    dateRange: MARCH,
  });

  expect(lists).toEqual({ amountDifferences: ["03-02 03-03"] });
});
