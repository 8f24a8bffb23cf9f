import { parseBankDate } from "./bank-dates";

test.each([
  ["13 ene 2026", "2026-01-13"],
  ["13 de septiembre de 2026", "2026-09-13"],
  ["13-DIC-26", "2026-12-13"],
  ["13 févr. 2026", "2026-02-13"],
  ["1er août 2026", "2026-08-01"],
  ["13 AOUT 2026", "2026-08-13"],
  ["13 juin 2026", "2026-06-13"],
  ["13 juil. 2026", "2026-07-13"],
  ["13. März 2026", "2026-03-13"],
  ["13. Mrz 26", "2026-03-13"],
  ["13.Okt.2026", "2026-10-13"],
])("reads the month name in %s", (text, date) => {
  expect(parseBankDate(text, "monthFirst")).toBe(date);
});

test("reads a month name whose accented letter did not decode", () => {
  expect(parseBankDate("13 d\ufffdc. 2026", "monthFirst")).toBe("2026-12-13");
});

test("rejects an abbreviation that fits two months", () => {
  expect(parseBankDate("13 jui 2026", "monthFirst")).toBeNull();
});

test("reads the posting date before an effective date", () => {
  expect(parseBankDate("03/16/2026 as of 03/15/2026", "monthFirst")).toBe("2026-03-16");
});
