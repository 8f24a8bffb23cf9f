import fc from "fast-check";

import {
  MAX_AMOUNT_CENTS,
  formatAmount,
  formatAmountInput,
  joinMinusSigns,
  parseAmountCents,
} from "./money";

describe("parseAmountCents", () => {
  test.each([
    ["1074.5", 107450],
    ["1,074.50", 107450],
    ["$1,074.50 ", 107450],
    ["1.074,50", 107450],
    ["1 074,50 €", 107450],
    ["175,50", 17550],
    ["3,212", 321200],
    [".5", 50],
    ["12.", 1200],
    ["+$327.49", 32749],
    ["-35", -3500],
    ["−35.00", -3500],
    ["(35.00)", -3500],
    ["$(45.10)", -4510],
    ["-$45.10", -4510],
    ["45.10-", -4510],
    ["-0.00", 0],
  ])("parses %j as %d cents", (text, expectedCents) => {
    expect(parseAmountCents(text)).toBe(expectedCents);
  });

  test.each(["", ".", "-", "1.234", "0,123", "1.2.3", "1e3", "abc", "12 50", "1$2", "--5", "(-5)"])(
    "refuses %j",
    (text) => {
      expect(parseAmountCents(text)).toBeNull();
    },
  );

  test("refuses an amount beyond the safe integer range", () => {
    expect(parseAmountCents("9".repeat(20))).toBeNull();
  });

  test("is the inverse of formatAmountInput", () => {
    fc.assert(
      fc.property(fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS }), (cents) => {
        expect(parseAmountCents(formatAmountInput(cents))).toBe(cents);
      }),
      { seed: 1 },
    );
  });
});

describe("formatAmount", () => {
  test.each([
    [0, "USD", "$0.00"],
    [5, "GBP", "£0.05"],
    [-450, "USD", "−$4.50"],
    [9_999_999_999, "EUR", "€99,999,999.99"],
  ])("formats %d %s cents as %s", (cents, currency, expectedText) => {
    expect(formatAmount(cents, currency)).toBe(expectedText);
  });
});

test("joinMinusSigns joins only a sign that precedes a currency symbol", () => {
  expect(joinMinusSigns("− Ending −£4.50")).toBe("− Ending −\u2060£4.50");
});
