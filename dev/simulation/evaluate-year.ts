import { parseBankFile, readStatement } from "@/features/statement-import/lib/bank-file";
import type { BankRow } from "@/features/statement-import/lib/bank-statement";
import {
  type Comparison,
  compareStatement,
} from "@/features/statement-import/lib/matching/compare-statement";
import { type DateRange, addCalendarDays, isDateInRange } from "@/lib/dates";
import type { Transaction } from "@/lib/db/schema";
import { getSignedCents } from "@/lib/money";

import { createRandom } from "@dev/sample/random";

import { findHintRank } from "./find-hint-rank";
import { PERIOD, type Payment, generatePayments } from "./generate-year";
import { type Fault, type FaultKind, injectFault } from "./inject-fault";
import { writeBankCsv } from "./write-bank-csv";

export interface YearResult {
  kind: FaultKind;
  entryCount: number;
  suggestionCount: number;
  expectedFindings: string[];
  actualFindings: string[];
  /** One-based; null when the first three hints do not lead to the faulty entry. */
  hintRank: number | null;
  isFaultFound: boolean;
  /** The findings are exactly the fault and the entries that had not cleared. */
  isExact: boolean;
}

/** Rows that differ only in the bank's serial number are the same to the guardian. */
function describeRow({ date, amountCents, description, checkNumber }: Omit<BankRow, "memo">) {
  const payeeText = description
    .replace(/[\d/\s]+/g, " ")
    .trim()
    .split(" ")
    .slice(0, 4)
    // The serial number's length decides where the bank cuts the last word.
    .map((word) => word.slice(0, 4))
    .join(" ");
  return `row ${date} ${amountCents} ${checkNumber || payeeText}`;
}

/** Either of two entries for the same payment is the one that was made twice. */
function describeEntry(entry: Transaction, { kind, faultyEntry, payment }: Fault): string {
  const isCopy = kind === "enteredTwice" && entry === faultyEntry;
  const { date, party } = isCopy ? payment.entry : entry;
  return `entry ${date} ${getSignedCents(entry)} ${party}`;
}

/** An entry within the file's dates whose payment posted outside them is really absent from it. */
function listUnclearedFindings(payments: Payment[], fault: Fault, fileRange: DateRange): string[] {
  return payments
    .filter(
      ({ entry }) => isDateInRange(entry.date, PERIOD) && isDateInRange(entry.date, fileRange),
    )
    .filter(({ posting }) => !isDateInRange(posting.date, fileRange))
    .map(({ entry }) => describeEntry(entry, fault));
}

function getFaultFinding(fault: Fault): string {
  const { kind, payment, faultyEntry } = fault;
  const parts = [
    faultyEntry && describeEntry(faultyEntry, fault),
    kind !== "enteredTwice" && kind !== "neverPaid" && describeRow(payment.posting),
  ];
  return parts.filter(Boolean).join(" differs from ");
}

function listActualFindings(comparison: Comparison, fault: Fault): string[] {
  return [
    ...comparison.unmatchedRows.map(describeRow),
    ...comparison.unmatchedEntries.map((entry) => describeEntry(entry, fault)),
    ...comparison.amountDifferences.map(
      ({ entry, row }) => `${describeEntry(entry, fault)} differs from ${describeRow(row)}`,
    ),
  ].sort();
}

export function evaluateYear(seed: number): YearResult {
  const random = createRandom(seed);
  const payments = generatePayments(random);
  const fault = injectFault(random, payments);

  // The file starts with the period, and is downloaded up to two months after its end.
  const downloadDate = addCalendarDays(PERIOD.endDate, random.pickInteger(0, 58));
  const postings = payments
    .map(({ posting }) => posting)
    .filter(({ date }) => isDateInRange(date, { ...PERIOD, endDate: downloadDate }))
    .map((posting) => ({ posting, sortKey: `${posting.date} ${random.pickInteger(100, 999)}` }))
    .sort((first, second) => (first.sortKey < second.sortKey ? 1 : -1))
    .map(({ posting }) => posting);
  const { statement } = readStatement(parseBankFile(writeBankCsv(postings)));
  const { entries } = fault;
  const comparison = compareStatement({ statement, entries, period: PERIOD });

  const actualFindings = listActualFindings(comparison, fault);
  const faultFinding = getFaultFinding(fault);
  const uncleared = listUnclearedFindings(payments, fault, statement.dateRange ?? PERIOD);
  const expectedFindings = [faultFinding, ...uncleared].sort();
  return {
    kind: fault.kind,
    entryCount: entries.filter(({ date }) => isDateInRange(date, PERIOD)).length,
    suggestionCount: comparison.suggestions.length,
    expectedFindings,
    actualFindings,
    isFaultFound: actualFindings.includes(faultFinding),
    isExact: actualFindings.join("\n") === expectedFindings.join("\n"),
    hintRank: findHintRank(payments, fault),
  };
}
