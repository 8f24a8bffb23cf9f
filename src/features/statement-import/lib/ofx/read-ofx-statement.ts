import { parseBankAmountCents, parseDirection } from "../bank-amounts";
import { parseBankDate } from "../bank-dates";
import {
  type BankRow,
  type DatedBalance,
  type SkipReason,
  type SkippedRow,
  getDateRange,
  reverseSigns,
} from "../bank-statement";
import { findCheckNumber, isSummaryLabel } from "../bank-text";
import type { Answers, StatementReading } from "../statement-reading";
import type { OfxAccount, OfxFields, OfxStatement, OfxTransaction } from "./parse-ofx-accounts";

const SKIPPED_ROW_TAGS = ["DTPOSTED", "DTTRAN", "DTTRADE", "NAME", "MEMO", "TRNAMT"];

function readDate(fields: OfxFields, tagName: string) {
  return parseBankDate(fields.get(tagName) ?? "", "yearFirst");
}

/** OFX has no thousands separator, so "12.500" is 12.50. */
function readAmountCents(fields: OfxFields, tagName: string) {
  return parseBankAmountCents((fields.get(tagName) ?? "").replace(/([.,]\d\d)0$/, "$1"));
}

/** NAME has at most 32 characters, and MEMO often has the whole text. */
function readDescription(fields: OfxFields): string {
  const name = fields.get("NAME") ?? "";
  const memo = fields.get("MEMO") ?? "";
  return memo && (memo.startsWith(name) || !/[^\d\s]/.test(name)) ? memo : name;
}

function readTransaction(
  { tagName, fields }: OfxTransaction,
  isUnsigned: boolean,
): BankRow | SkipReason {
  if (tagName === "STMTTRNP" || fields.get("TRNTYPE") === "HOLD") return "notPosted";
  if (tagName === "INVTRAN") return "investment";
  if (fields.has("CURRENCY") && Number(fields.get("CURRATE") ?? 1) !== 1) return "foreignCurrency";
  const date = readDate(fields, "DTPOSTED");
  const cents = readAmountCents(fields, "TRNAMT");
  if (date === null) return "invalidDate";
  if (cents === null) return "invalidAmount";
  if (cents === 0) return "noAmount";

  const description = readDescription(fields);
  if (isSummaryLabel(description)) return "summary";

  const direction = isUnsigned ? parseDirection(fields.get("TRNTYPE") ?? "") : 1;
  if (direction === null) return "unknownDirection";
  return {
    date,
    amountCents: direction * cents,
    description,
    memo: fields.get("MEMO") ?? "",
    checkNumber: findCheckNumber(fields.get("CHECKNUM") ?? "", description),
  };
}

/** The standard requires signed amounts, but some banks give the direction only in TRNTYPE. */
function hasUnsignedDebits(transactions: OfxTransaction[]): boolean {
  return (
    transactions.every(({ fields }) => (readAmountCents(fields, "TRNAMT") ?? 0) >= 0) &&
    transactions.some(({ fields }) => /^(debit|check)$/i.test(fields.get("TRNTYPE") ?? ""))
  );
}

/** Some card issuers write purchases as positive amounts and payments as negative ones. */
function hasReversedSigns(transactions: OfxTransaction[]): boolean {
  const agreements = transactions.map(
    ({ fields }) =>
      (parseDirection(fields.get("TRNTYPE") ?? "") ?? 0) * (readAmountCents(fields, "TRNAMT") ?? 0),
  );
  const hasPositiveAmount = transactions.some(
    ({ fields }) => (readAmountCents(fields, "TRNAMT") ?? 0) > 0,
  );
  return (
    hasPositiveAmount &&
    agreements.some((value) => value < 0) &&
    !agreements.some((value) => value > 0)
  );
}

function readLedgerBalance({ ledgerBalance }: OfxStatement): DatedBalance[] {
  const date = readDate(ledgerBalance, "DTASOF");
  const balanceCents = readAmountCents(ledgerBalance, "BALAMT");
  return date === null || balanceCents === null ? [] : [{ date, balanceCents }];
}

export function readOfxStatement(accounts: OfxAccount[], answers: Answers): StatementReading {
  const firstActiveIndex = accounts.findIndex((account) =>
    account.statements.some(({ transactions }) => transactions.length > 0),
  );
  const accountIndex = answers.accountIndex ?? Math.max(0, firstActiveIndex);
  const statements = accounts[accountIndex]?.statements ?? [];
  const transactions = statements.flatMap((statement) => statement.transactions);
  const isUnsigned = hasUnsignedDebits(transactions);
  const isReversalProposed = !isUnsigned && hasReversedSigns(transactions);
  const isSignReversed = answers.isSignReversed ?? isReversalProposed;

  const rows: BankRow[] = [];
  const skippedRows: SkippedRow[] = [];
  transactions.forEach((transaction, index) => {
    const result = readTransaction(transaction, isUnsigned);
    if (typeof result !== "string") return void rows.push(result);
    const values = SKIPPED_ROW_TAGS.map((tagName) => transaction.fields.get(tagName));
    const text = values.filter(Boolean).join(" ");
    skippedRows.push({ location: `Transaction ${index + 1}`, text, reason: result });
  });

  const statedDates = statements
    .flatMap(({ fields }) => [readDate(fields, "DTSTART"), readDate(fields, "DTEND")])
    .filter((date) => date !== null);
  return {
    statement: {
      rows: isSignReversed ? reverseSigns(rows) : rows,
      skippedRows,
      dateRange: getDateRange([...statedDates, ...rows.map(({ date }) => date)]),
      balances: statements.flatMap(readLedgerBalance),
      hasRunningBalances: false,
    },
    accountNames: accounts.map(({ name }) => name),
    accountIndex,
    isSignReversed,
    layout: null,
    isAmbiguous: {
      accountIndex: accounts.length > 1,
      columns: false,
      dateOrder: false,
      isFirstRowBalance: false,
      areCreditsReversals: false,
      isSignReversed: (isUnsigned || isReversalProposed) && rows.length > 0,
    },
  };
}
