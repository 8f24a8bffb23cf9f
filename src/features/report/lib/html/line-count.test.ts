import { estimateLineCount } from "./line-count";

test.each([
  ["empty text", "", 1],
  ["a name that fits", "Utilities and phone", 1],
  ["words that cannot share a line", "Rehabilitation Pharmaceuticals Incorporated", 3],
  ["an unbroken word", "W".repeat(40), 5],
  ["CJK text", "東京都立松沢病院附属センター", 2],
])("estimates the line count of %s", (_, text, expectedCount) => {
  expect(estimateLineCount(text, 92)).toBe(expectedCount);
});
