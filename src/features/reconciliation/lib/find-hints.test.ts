import fc from "fast-check";

import { addCalendarDays } from "@/lib/dates";

import { buildBenefitRows, buildTransactions } from "@test/transactions";

import { findHints, getCorrectedAmountCents } from "./find-hints";

const PERIOD = { startDate: "2026-01-01", endDate: "2026-12-31", beginningBalanceCents: 100_000 };

function findLedgerHints(rows, differenceCents, input = {}) {
  return findHints({
    differenceCents,
    transactions: buildTransactions(rows),
    period: PERIOD,
    statementDate: null,
    previousEndingBalanceCents: null,
    unclearedIds: [],
    ...input,
  });
}

function findCauses(rows, differenceCents, input) {
  return findLedgerHints(rows, differenceCents, input).map(({ cause, entries = [] }) =>
    [cause, ...entries.map(({ id }) => id)].join(" "),
  );
}

test.each([
  ["a disbursement entered twice", [{}, {}], 4510, "duplicate t2"],
  ["a receipt entered twice", buildBenefitRows([3, 3]), -120_000, "duplicate t2"],
  ["a receipt entered as a disbursement", [{}], 9020, "wrongType t1"],
  ["a disbursement entered as a receipt", [{ type: "receipt" }], -9020, "wrongType t1"],
  ["45.10 in place of 54.10", [{}], -900, "swappedDigits t1"],
  ["45.10 in place of 41.50", [{}], 360, "swappedDigits t1"],
  ["a receipt of 45.10 in place of 45.01", [{ type: "receipt" }], -9, "swappedDigits t1"],
  ["45.10 in place of 451.00", [{}], -40_590, "slippedDecimal t1"],
  ["4,510.00 in place of 45.10", [{ amountCents: 451_000 }], 446_490, "slippedDecimal t1"],
  ["a check that has not cleared", [{}], 4510, "notOnStatement t1"],
])("finds %s", (_, rows, differenceCents, expectedCause) => {
  expect(findCauses(rows, differenceCents)).toEqual([expectedCause]);
});

test.each([
  ["a difference of 0", [{}, {}], 0],
  ["a duplicate that would widen the difference", [{}, {}], -4510],
  ["a digit swap that would widen the difference", [{}], 900],
  ["a difference that is one cent off", [{}], -901],
])("finds nothing for %s", (_, rows, differenceCents) => {
  expect(findCauses(rows, differenceCents)).toEqual([]);
});

test("finds the entries dated after the statement", () => {
  const rows = [
    { date: "2026-11-25" },
    { date: "2026-11-26", amountCents: 3000 },
    { date: "2026-11-30", amountCents: 125, type: "receipt" },
  ];
  expect(findCauses(rows, 2875, { statementDate: "2026-11-25" })).toEqual(["afterStatement t3 t2"]);
});

test("finds a missing monthly entry", () => {
  const rows = buildBenefitRows([1, 2, 3, 5, 6]);
  expect(findLedgerHints(rows, 120_000, { statementDate: "2026-06-30" })).toMatchObject([
    { cause: "missingMonth", missingMonths: [{ month: "2026-04" }] },
  ]);
});

test("finds a beginning balance that differs from the previous ending balance", () => {
  expect(findLedgerHints([], -2500, { previousEndingBalanceCents: 97_500 })).toEqual([
    { cause: "beginningBalance", previousEndingBalanceCents: 97_500 },
  ]);
});

test("ignores a beginning balance that explains only part of the difference", () => {
  expect(findCauses([], -2600, { previousEndingBalanceCents: 97_500 })).toEqual([]);
});

test("ignores an uncleared entry, which counts in both balances", () => {
  expect(findCauses([{}], -900, { unclearedIds: ["t1"] })).toEqual([]);
});

test("ranks an amount that is unusual for its payee first", () => {
  const rows = [
    { party: "Phone company", amountCents: 2300, date: "2026-01-10" },
    { party: "Phone company", amountCents: 3200, date: "2026-02-10" },
    { party: "Phone company", amountCents: 3200, date: "2026-03-10" },
    { party: "Hair salon", amountCents: 3400, date: "2026-04-10" },
    { party: "Hair salon", amountCents: 3400, date: "2026-05-10" },
    { party: "Corner Pharmacy", amountCents: 4510, date: "2026-06-10" },
  ];
  expect(findCauses(rows, -900)).toEqual(["swappedDigits t1 t6 t5 t4"]);
});

test("ranks the cause with the stronger evidence first", () => {
  const rows = [
    { party: "Phone company", amountCents: 3200, date: "2026-01-10" },
    { party: "Phone company", amountCents: 2300, date: "2026-02-10" },
    { party: "Senior Ride", amountCents: 450, type: "receipt" },
  ];
  expect(findCauses(rows, -900)).toEqual(["swappedDigits t2", "wrongType t3"]);
});

describe("properties", () => {
  const rowsArbitrary = fc.array(
    fc.record({
      type: fc.constantFrom("receipt", "disbursement"),
      party: fc.constantFrom("A", "B"),
      amountCents: fc.constantFrom(100, 450, 900, 1000, 1200, 2100, 4510, 5410),
      date: fc.nat(60).map((dayCount) => addCalendarDays("2026-03-01", dayCount)),
    }),
    { minLength: 1, maxLength: 30 },
  );
  const sumSignedCents = (rows) =>
    rows.reduce((sum, row) => sum + (row.type === "receipt" ? 1 : -1) * row.amountCents, 0);

  function listBalanceChanges(hint, differenceCents) {
    if (hint.cause === "beginningBalance") return [hint.previousEndingBalanceCents - 100_000];
    if (hint.cause === "afterStatement") return [-sumSignedCents(hint.entries)];
    return hint.entries.map((entry) => {
      const amountCents = getCorrectedAmountCents(entry, differenceCents);
      const replacements = {
        duplicate: [],
        notOnStatement: [],
        wrongType: [{ ...entry, type: entry.type === "receipt" ? "disbursement" : "receipt" }],
        swappedDigits: [{ ...entry, amountCents }],
        slippedDecimal: [{ ...entry, amountCents }],
      }[hint.cause];
      expect(replacements.every((row) => row.amountCents > 0)).toBe(true);
      return sumSignedCents(replacements) - sumSignedCents([entry]);
    });
  }

  test("applying any hint changes the ending balance by exactly the difference", () => {
    const differences = fc.constantFrom(900, -900, 4510, -2400, 1000, -10_800, 9020);
    const input = { statementDate: "2026-04-27", previousEndingBalanceCents: 101_000 };
    fc.assert(
      fc.property(rowsArbitrary, differences, (rows, differenceCents) => {
        const changes = findLedgerHints(rows, differenceCents, input).flatMap((hint) =>
          listBalanceChanges(hint, differenceCents),
        );
        expect(changes.filter((cents) => cents !== differenceCents)).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  test("an entry with its last two digits swapped is always listed", () => {
    const amounts = fc
      .integer({ min: 100, max: 9_999_999 })
      .filter((cents) => (cents % 100) % 11 !== 0);
    fc.assert(
      fc.property(rowsArbitrary, amounts, (rows, actualCents) => {
        const amountCents = Number(String(actualCents).replace(/(\d)(\d)$/, "$2$1"));
        const hints = findLedgerHints([{ amountCents }, ...rows], amountCents - actualCents);
        const hint = hints.find(({ cause }) => cause === "swappedDigits");
        expect(hint.entries.map(({ id }) => id)).toContain("t1");
      }),
      { seed: 1 },
    );
  });

  test("any one missing month of a benefit is found", () => {
    const months = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
    for (const missingMonth of months) {
      const rows = buildBenefitRows(months.filter((month) => month !== missingMonth));
      expect(findCauses(rows, 120_000)).toEqual(["missingMonth"]);
    }
  });
});
