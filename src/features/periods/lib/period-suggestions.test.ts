import { suggestEndDate, suggestNextPeriod } from "./period-suggestions";

test.each([
  ["2026-01-01", "2026-12-31"],
  ["2026-08-31", "2027-08-30"],
  ["2027-02-28", "2028-02-27"],
  ["2027-03-01", "2028-02-29"],
  ["2028-02-28", "2029-02-27"],
  ["2028-02-29", "2029-02-28"],
  ["2028-03-01", "2029-02-28"],
])("a period that starts on %s is suggested to end on %s", (startDate, expected) => {
  expect(suggestEndDate(startDate)).toBe(expected);
});

test("the next period starts a day later with the ending balance and no due date", () => {
  expect(suggestNextPeriod("2026-06-30", -3500)).toEqual({
    startDate: "2026-07-01",
    endDate: "2027-06-30",
    dueDate: "",
    beginningBalance: "-35.00",
  });
});
