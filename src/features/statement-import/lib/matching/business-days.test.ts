import { toDayNumber } from "../bank-dates";
import { toBusinessDay } from "./business-days";

test.each([
  ["two weekdays", "2026-03-02", "2026-03-04", 2],
  ["a weekend", "2026-03-06", "2026-03-09", 1],
  ["a Saturday and the next Monday", "2026-03-07", "2026-03-09", 0],
  ["Thanksgiving", "2026-11-25", "2026-11-27", 1],
  ["Memorial Day", "2027-05-28", "2027-06-01", 1],
  ["a holiday on a Sunday", "2027-07-02", "2027-07-06", 1],
  ["New Year's Day", "2026-12-31", "2027-01-04", 1],
  ["New Year's Day on a Saturday", "2027-12-30", "2028-01-03", 1],
  ["a whole year", "2026-01-02", "2027-01-04", 250],
])("counts the business days across %s", (_name, startDate, endDate, expectedCount) => {
  const [startDay, endDay] = [startDate, endDate].map((date) => toBusinessDay(toDayNumber(date)));

  expect(endDay - startDay).toBe(expectedCount);
});
