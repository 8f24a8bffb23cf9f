import { planMonthlyRepeats } from "./repeats";

function createEntry(date, fields = {}) {
  return {
    id: date,
    type: "receipt",
    date,
    party: "Social Security",
    category: "Benefits",
    ...fields,
  };
}

function listNewDates(source, entries, lastDate) {
  return planMonthlyRepeats(source, [source, ...entries], lastDate)
    .filter((repeat) => !repeat.isAlreadyEntered)
    .map((repeat) => repeat.date);
}

describe("planMonthlyRepeats", () => {
  test("moves the 31st to the last day of a shorter month only", () => {
    expect(listNewDates(createEntry("2026-01-31"), [], "2026-04-30")).toEqual([
      "2026-02-28",
      "2026-03-31",
      "2026-04-30",
    ]);
  });

  test("stops at lastDate", () => {
    expect(listNewDates(createEntry("2026-01-03"), [], "2026-03-02")).toEqual(["2026-02-03"]);
  });

  test("skips a month entered on another day and in another letter case", () => {
    const entries = [createEntry("2026-02-20", { party: "SOCIAL SECURITY" })];

    expect(listNewDates(createEntry("2026-01-03"), entries, "2026-03-31")).toEqual(["2026-03-03"]);
  });

  test("counts a payment that arrived early for the month in which it was due", () => {
    const entries = [createEntry("2026-02-27")];

    expect(listNewDates(createEntry("2026-01-01"), entries, "2026-03-31")).toEqual(["2026-02-01"]);
  });

  test("does not skip a month for the same payer in another category", () => {
    const entries = [createEntry("2026-02-03", { category: "Refund" })];

    expect(listNewDates(createEntry("2026-01-03"), entries, "2026-02-28")).toEqual(["2026-02-03"]);
  });
});
