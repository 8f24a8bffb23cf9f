import { parseBankFile, readStatement } from "@/features/statement-import/lib/bank-file";
import type { BankRow } from "@/features/statement-import/lib/bank-statement";
import {
  type Comparison,
  compareStatement,
} from "@/features/statement-import/lib/matching/compare-statement";
import { getSignedCents } from "@/features/statement-import/lib/matching/match-items";
import { type DateRange, addCalendarDays, isDateInRange } from "@/lib/dates";
import type { Transaction } from "@/lib/db/schema";

import { createRandom } from "@dev/sample/random";

import { findHintRank } from "./find-hint-rank";
import { PERIOD, type Payment, generatePayments } from "./generate-year";
import { type Fault, type FaultKind, injectFault } from "./inject-fault";
import { writeBankCsv } from "./write-bank-csv";

interface Finding {
  text: string;
  /** For an entry without a bank row: its amount and category, which equal payments share. */
  seriesKey?: string;
}

export interface YearResult {
  kind: FaultKind;
  entryCount: number;
  suggestionCount: number;
  expectedFindings: Finding[];
  actualFindings: Finding[];
  /** One-based; null when the first three hints do not lead to the faulty entry. */
  hintRank: number | null;
  /** The findings are exactly the fault and the entries that had not cleared. */
  isExact: boolean;
  /** As `isExact`, but an uncleared entry may be mistaken for an equal one of its series. */
  isCorrect: boolean;
}

function describeRow({ date, amountCents, description }: Omit<BankRow, "memo" | "checkNumber">) {
  return `row ${date} ${amountCents} ${description.replace(/\s+/g, " ").trim()}`;
}

/** Either of two entries for the same payment is the one that was made twice. */
function describeEntry(entry: Transaction, { kind, faultyEntry, payment }: Fault): string {
  const isCopy = kind === "enteredTwice" && entry === faultyEntry;
  const { date, party } = isCopy ? payment.entry : entry;
  return `entry ${date} ${getSignedCents(entry)} ${party}`;
}

function toEntryFinding(entry: Transaction, fault: Fault): Finding {
  const seriesKey = `${entry.category} ${getSignedCents(entry)}`;
  return { text: describeEntry(entry, fault), seriesKey };
}

/** An entry within the file's dates whose payment posted outside them is really absent from it. */
function listUnclearedFindings(payments: Payment[], fault: Fault, fileRange: DateRange): Finding[] {
  return payments
    .filter(
      ({ entry }) => isDateInRange(entry.date, PERIOD) && isDateInRange(entry.date, fileRange),
    )
    .filter(({ posting }) => !isDateInRange(posting.date, fileRange))
    .map(({ entry }) => toEntryFinding(entry, fault));
}

function getFaultFinding(fault: Fault): Finding {
  const { kind, payment, faultyEntry } = fault;
  const parts = [
    faultyEntry && describeEntry(faultyEntry, fault),
    kind !== "enteredTwice" && kind !== "neverPaid" && describeRow(payment.posting),
  ];
  return { text: parts.filter(Boolean).join(" differs from ") };
}

function listActualFindings(comparison: Comparison, fault: Fault): Finding[] {
  return [
    ...comparison.unmatchedRows.map((row) => ({ text: describeRow(row) })),
    ...comparison.unmatchedEntries.map((entry) => toEntryFinding(entry, fault)),
    ...comparison.amountDifferences.map(({ entry, row }) => ({
      text: `${describeEntry(entry, fault)} differs from ${describeRow(row)}`,
    })),
  ];
}

function judgeFindings(actual: Finding[], faultFinding: Finding, uncleared: Finding[]) {
  const faultIndex = actual.findIndex(({ text }) => text === faultFinding.text);
  const others = actual.filter((_, index) => index !== faultIndex);
  const hasEqualValues = (field: keyof Finding) => {
    const joinValues = (findings: Finding[]) =>
      JSON.stringify(findings.map((finding) => finding[field]).sort());
    return faultIndex >= 0 && joinValues(others) === joinValues(uncleared);
  };
  return { isExact: hasEqualValues("text"), isCorrect: hasEqualValues("seriesKey") };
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
  return {
    kind: fault.kind,
    entryCount: entries.filter(({ date }) => isDateInRange(date, PERIOD)).length,
    suggestionCount: comparison.suggestions.length,
    expectedFindings: [faultFinding, ...uncleared],
    actualFindings,
    ...judgeFindings(actualFindings, faultFinding, uncleared),
    hintRank: findHintRank(payments, fault),
  };
}
