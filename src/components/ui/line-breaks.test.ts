import { preventValueBreaks } from "./line-breaks";

test.each([
  ["Feb 22, 2027 at 9:00 AM", "Feb\u00a022, 2027 at 9:00\u00a0AM"],
  ["Ending −$4.50", "Ending −\u2060$4.50"],
  ["May paid 2 AMEX bills", "May paid 2 AMEX bills"],
])("preventValueBreaks joins only the values in %j", (text, expected) => {
  expect(preventValueBreaks(text)).toBe(expected);
});
