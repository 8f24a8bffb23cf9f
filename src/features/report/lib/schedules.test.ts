import fc from "fast-check";
import Papa from "papaparse";

import { MAX_AMOUNT_CENTS } from "@/lib/money";

import { buildTransactions } from "@test/transactions";

import {
  buildSchedules,
  compareCategories,
  findRepeatedAmounts,
  sumByCategory,
  sumByParty,
} from "./schedules";
import { formatSchedulesCsv } from "./schedules-csv";

const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };
const TYPES = ["receipt", "disbursement"] as const;

const textArbitrary = fc.oneof(
  fc.constantFrom("Medical", "Bank", "bank", 'a,"b"', "line\nbreak", "=1+1"),
  fc.string({ unit: "grapheme", minLength: 1 }),
);
const transactionsArbitrary = fc
  .array(
    fc.record({
      type: fc.constantFrom(...TYPES),
      amountCents: fc.oneof(fc.constant(4510), fc.integer({ min: 1, max: MAX_AMOUNT_CENTS })),
      party: textArbitrary,
      category: textArbitrary,
      description: fc.option(textArbitrary),
    }),
    { maxLength: 60, size: "max" },
  )
  .map(buildTransactions);

function sumExactly(rows: { amountCents: number }[]): bigint {
  return rows.reduce((total, row) => total + BigInt(row.amountCents), 0n);
}

function buildDisbursements(rows: Parameters<typeof buildTransactions>[0]) {
  return buildSchedules(buildTransactions(rows)).disbursement;
}

function exportRows(transactions: ReturnType<typeof buildTransactions>) {
  const csv = formatSchedulesCsv(buildSchedules(transactions));
  return Papa.parse<Record<string, string>>(csv, { header: true, delimiter: ",", newline: "\r\n" })
    .data;
}

describe("subtotals", () => {
  test.each([sumByCategory, sumByParty])("%p adds up to the schedule's total", (sumEntries) => {
    const property = fc.property(transactionsArbitrary, (transactions) => {
      for (const type of TYPES) {
        const expectedRows = transactions.filter((row) => row.type === type);
        const subtotals = sumEntries(buildSchedules(transactions)[type]);

        expect(sumExactly(subtotals)).toBe(sumExactly(expectedRows));
        expect(subtotals.flatMap(({ entries }) => entries)).toHaveLength(expectedRows.length);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("a repeated amount needs the same party and the same amount", () => {
    const entries = buildDisbursements([
      { party: "Maple Court", amountCents: 276_900 },
      { party: "maple  court", amountCents: 276_900 },
      { party: "Maple Court", amountCents: 5000 },
      { party: "Bank", amountCents: 276_900 },
    ]);

    expect(findRepeatedAmounts(entries)).toEqual([
      { party: "Maple Court", count: 2, amountCents: 276_900 },
    ]);
  });

  test("the comparison keeps a category that only one period has", () => {
    const current = sumByCategory(buildDisbursements([{ category: "Medical" }]));

    expect(
      compareCategories(current, [{ type: "disbursement", category: "Taxes", amountCents: 900 }]),
    ).toEqual([
      { category: "Medical", previousCents: 0, currentCents: 4510 },
      { category: "Taxes", previousCents: 900, currentCents: 0 },
    ]);
  });
});

describe("CSV", () => {
  test("the rows add up to each schedule's total", () => {
    const property = fc.property(transactionsArbitrary, (transactions) => {
      const rows = exportRows(transactions);
      const sumColumn = (heading: string) =>
        rows.reduce((total, row) => total + BigInt(row[heading]?.replace(".", "") ?? ""), 0n);

      expect(rows).toHaveLength(transactions.length);
      expect([sumColumn("Received"), sumColumn("Paid")]).toEqual(
        TYPES.map((type) => sumExactly(transactions.filter((row) => row.type === type))),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("starts with a byte-order mark and lists Schedule A first", () => {
    const transactions = buildTransactions([
      { amountCents: 395_000, party: "Maple Court, Inc.", reference: "1101" },
      { type: "receipt", party: "示例", category: "Pension", description: "March" },
    ]);

    expect(formatSchedulesCsv(buildSchedules(transactions)).split("\r\n")).toEqual([
      "\ufeffSchedule,Number,Date,Check or reference number,Payer or payee,Purpose,Category,Received,Paid",
      "Schedule A: Receipts,A-1,2026-03-05,,示例,March,Pension,45.10,",
      'Schedule B: Disbursements,B-1,2026-03-05,1101,"Maple Court, Inc.",,Medical,,3950.00',
    ]);
  });

  test.each(["=SUM(A1)", "+1", "-1", "@home", "=1\n+1"])("%j stays text", (party) => {
    expect(exportRows(buildTransactions([{ party }]))[0]?.["Payer or payee"]).toBe(`'${party}`);
  });
});
