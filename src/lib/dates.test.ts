/** @jest-environment ./test/time-zone-environment.js */
import fc from "fast-check";

import { AUCKLAND, LOS_ANGELES, setTimeZone } from "@test/time-zone";

import * as dates from "./dates";

test.each([
  [LOS_ANGELES, "2027-01-01T07:30:00.000Z"],
  [AUCKLAND, "2026-12-31T10:30:00.000Z"],
])("in %s, 23:30 on December 31 is the instant %s", (timeZone, instant) => {
  setTimeZone(timeZone);

  expect(dates.toLocalDate("2026-12-31", "23:30").toISOString()).toBe(instant);
  expect(dates.toCalendarDate(new Date(instant))).toBe("2026-12-31");
  expect(dates.toClockTime(new Date(instant))).toBe("23:30");
});

describe.each([LOS_ANGELES, AUCKLAND])("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each(["00:00", "00:30", "23:30"])("a date keeps its day at %s", (time) => {
    expect(dates.toCalendarDate(dates.toLocalDate("2026-01-01", time))).toBe("2026-01-01");
  });

  test.each([
    ["2026-03-07", "2026-03-09"],
    ["2026-04-04", "2026-04-06"],
    ["2026-09-26", "2026-09-28"],
    ["2026-10-31", "2026-11-02"],
  ])("%s to %s is two days across a daylight saving transition", (fromDate, toDate) => {
    expect(dates.addCalendarDays(fromDate, 2)).toBe(toDate);
    expect(dates.countDaysBetween(fromDate, toDate)).toBe(2);
  });

  test("countDaysBetween inverts addCalendarDays", () => {
    const dayOffset = fc.integer({ min: -4000, max: 4000 });
    const property = fc.property(dayOffset, dayOffset, (startOffset, dayCount) => {
      const date = dates.addCalendarDays("2026-01-01", startOffset);
      return dates.countDaysBetween(date, dates.addCalendarDays(date, dayCount)) === dayCount;
    });

    fc.assert(property, { seed: 1 });
  });

  test("addCalendarMonths clamps to the month's last day", () => {
    expect(dates.addCalendarMonths("2028-01-31", 1)).toBe("2028-02-29");
  });

  test("listMonths includes partial months", () => {
    const months = dates.listMonths({ startDate: "2026-11-30", endDate: "2027-01-01" });

    expect(months).toEqual(["2026-11", "2026-12", "2027-01"]);
  });

  test.each([
    ["2025-12-31", false],
    ["2026-01-01", true],
    ["2026-12-31", true],
    ["2027-01-01", false],
  ])("isDateInRange(%s) is %s for 2026", (date, expected) => {
    expect(dates.isDateInRange(date, { startDate: "2026-01-01", endDate: "2026-12-31" })).toBe(
      expected,
    );
  });

  test.each([
    ["formatDate", "2026-01-01", "Jan 1, 2026"],
    ["formatShortDate", "2026-12-31", "Dec 31"],
    ["formatNumericDate", "2026-01-02", "01/02/2026"],
    ["formatMonth", "2026-01", "January 2026"],
    ["formatTime", "00:05", "12:05 AM"],
    ["formatTime", "02:30", "2:30 AM"],
    ["formatTime", "23:30", "11:30 PM"],
  ])("%s(%s) is %s", (functionName, input, expected) => {
    expect(dates[functionName](input)).toBe(expected);
  });

  test.each([
    ["2026-12-31", "Jul 1 – Dec 31, 2026"],
    ["2027-06-30", "Jul 1, 2026 – Jun 30, 2027"],
  ])("formatDateRange to %s is %s", (endDate, expected) => {
    expect(dates.formatDateRange({ startDate: "2026-07-01", endDate })).toBe(expected);
  });
});
