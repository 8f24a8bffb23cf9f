import { readFileSync, statSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

import type { DateOrder } from "@/features/statement-import/lib/bank-dates";
import {
  assertFileSize,
  parseBankFile,
  readStatement,
} from "@/features/statement-import/lib/bank-file";
import { BankFileError, getRefusalMessage } from "@/features/statement-import/lib/bank-file-error";
import {
  SKIP_REASON_LABELS,
  isUnreadable,
  sumBankRows,
} from "@/features/statement-import/lib/bank-statement";
import type { Columns } from "@/features/statement-import/lib/csv/detect-columns";
import {
  type Answers,
  type Question,
  type StatementReading,
  listOpenQuestions,
} from "@/features/statement-import/lib/statement-reading";

const USAGE = `Usage: npm run --silent statement:inspect -- FILE [options]
  --account N                 one-based index of the account
  --date-order mdy|dmy|ymd
  --sign normal|reversed      reversed exchanges receipts and disbursements
  --first-row balance|transaction       for an oldest row that equals its running balance
  --negative-credits receipts|reversals for a credit column with only negative amounts
  --date-column N             one-based; 0 means none. Likewise --description-column,
                              --check-column, --amount-column, --debit-column,
                              --credit-column, --type-column and --balance-column`;

const DATE_ORDER_FLAGS: Record<string, DateOrder> = {
  mdy: "monthFirst",
  dmy: "dayFirst",
  ymd: "yearFirst",
};
const SIGN_FLAGS: Record<string, boolean> = { normal: false, reversed: true };
const FIRST_ROW_FLAGS: Record<string, boolean> = { balance: true, transaction: false };
const NEGATIVE_CREDIT_FLAGS: Record<string, boolean> = { receipts: false, reversals: true };
const COLUMN_FLAGS: Record<string, keyof Columns> = {
  "date-column": "date",
  "description-column": "description",
  "check-column": "checkNumber",
  "amount-column": "amount",
  "debit-column": "debit",
  "credit-column": "credit",
  "type-column": "direction",
  "balance-column": "balance",
};

type Flags = Record<string, string | undefined>;

function parseChoice<Value>(flags: Flags, name: string, choices: Record<string, Value>) {
  const text = flags[name];
  if (text === undefined) return undefined;
  if (Object.hasOwn(choices, text)) return choices[text];
  throw new Error(`--${name} must be one of ${Object.keys(choices).join(", ")}, not "${text}".`);
}

/** Converts a one-based flag to a zero-based index. */
function parseIndex(flags: Flags, name: string, minimum: number, maximum: number) {
  const text = flags[name];
  if (text === undefined) return undefined;
  const value = Number(text);
  if (/^\d+$/.test(text) && value >= minimum && value <= maximum) return value - 1;
  throw new Error(`--${name} must be an integer from ${minimum} to ${maximum}, not "${text}".`);
}

function parseAnswers(flags: Flags, { accountNames, layout }: StatementReading): Answers {
  const columns: Partial<Columns> = {};
  for (const [name, field] of Object.entries(COLUMN_FLAGS)) {
    const index = parseIndex(flags, name, 0, layout?.columnNames.length ?? 0);
    if (index !== undefined) columns[field] = index < 0 ? null : index;
  }
  if (columns.debit != null || columns.credit != null) columns.amount ??= null;
  return {
    accountIndex: parseIndex(flags, "account", 1, Math.max(1, accountNames.length)),
    columns: Object.keys(columns).length > 0 ? columns : undefined,
    dateOrder: parseChoice(flags, "date-order", DATE_ORDER_FLAGS),
    isFirstRowBalance: parseChoice(flags, "first-row", FIRST_ROW_FLAGS),
    areCreditsReversals: parseChoice(flags, "negative-credits", NEGATIVE_CREDIT_FLAGS),
    isSignReversed: parseChoice(flags, "sign", SIGN_FLAGS),
  };
}

function describeQuestion(question: Question, reading: StatementReading): string {
  const accounts = reading.accountNames.map((name, index) => `${index + 1} (${name})`).join(", ");
  const { dateExample, dateOrder, areCreditsReversals } = reading.layout ?? {};
  return {
    accountIndex: `The file has accounts ${accounts}. Using ${reading.accountIndex + 1}; set --account.`,
    columns:
      "The amount column is ambiguous. Set --amount-column, or --debit-column and --credit-column.",
    dateOrder: `The date order of "${dateExample?.text}" is ambiguous. Using ${dateOrder}; set --date-order.`,
    isFirstRowBalance:
      "The oldest row can be an opening balance. Using transaction; set --first-row.",
    areCreditsReversals: `All credits are negative. Using ${areCreditsReversals ? "reversals" : "receipts"}; set --negative-credits.`,
    isSignReversed: `The sign is ambiguous. Using ${reading.isSignReversed ? "reversed" : "normal"}; set --sign.`,
  }[question];
}

function inspectStatement(): void {
  const flagNames = [
    "account",
    "date-order",
    "sign",
    "first-row",
    "negative-credits",
    ...Object.keys(COLUMN_FLAGS),
  ];
  const { values: flags, positionals } = parseArgs({
    options: Object.fromEntries(flagNames.map((name) => [name, { type: "string" } as const])),
    allowPositionals: true,
  });
  const [fileName] = positionals;
  if (fileName === undefined || positionals.length > 1) throw new Error(USAGE);
  // npm runs scripts in the package root, and passes the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? "", fileName);

  assertFileSize(statSync(path).size);
  const file = parseBankFile(readFileSync(path));
  const answers = parseAnswers(flags, readStatement(file));
  const reading = readStatement(file, answers);
  const { rows, skippedRows } = reading.statement;

  for (const question of listOpenQuestions(reading, answers)) {
    console.error(`Question: ${describeQuestion(question, reading)}`);
  }
  for (const { location, reason, text } of skippedRows) {
    console.error(`${location} skipped. ${SKIP_REASON_LABELS[reason]}: ${text}`);
  }
  if (reading.layout?.hasBalanceMismatch) {
    console.error("Warning: the amounts do not explain the running balance.");
  }
  if (rows.length === 0 && skippedRows.some(isUnreadable)) {
    throw new Error("No row is readable with this mapping.");
  }
  const output = {
    rowCount: rows.length,
    ...sumBankRows(rows),
    rows: rows.map(({ date, amountCents, description }) => ({ date, amountCents, description })),
  };
  console.log(JSON.stringify(output, null, 2));
}

try {
  inspectStatement();
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(error instanceof BankFileError ? getRefusalMessage(error) : error.message);
  process.exitCode = 1;
}
