import { formatDate } from "@/lib/dates";
import { joinDetails } from "@/lib/text";

import type { BankRow } from "./bank-statement";
import { maskAccountNumber } from "./bank-text";
import type { Columns } from "./csv/detect-columns";
import type { Answers, CsvLayout, Question, StatementReading } from "./statement-reading";

/** One thing about how the file is read, in the guardian's words, with the possible answers. */
export interface MappingSetting {
  question: Question;
  title: string;
  prompt: string;
  options: { label: string; isSelected: boolean; answers: Answers }[];
}

type AmountFormatter = (cents: number) => string;

const DATE_ORDER_LABELS = {
  monthFirst: "Month first",
  dayFirst: "Day first",
  yearFirst: "Year first",
};

const COLUMN_TITLES: Record<keyof Columns, string> = {
  date: "Date",
  description: "Description",
  amount: "Amount",
  debit: "Money paid out",
  credit: "Money received",
  direction: "Debit-or-credit",
  checkNumber: "Check number",
  balance: "Running balance",
};

/** One column of amounts excludes a pair of them. */
const EXCLUDED_COLUMNS: Partial<Record<keyof Columns, Partial<Columns>>> = {
  amount: { debit: null, credit: null },
  debit: { amount: null, direction: null },
  credit: { amount: null, direction: null },
};

const MAX_ACCOUNT_OPTION_COUNT = 100;

function getAccountSetting({ accountNames, accountIndex }: StatementReading): MappingSetting[] {
  if (accountNames.length < 2) return [];
  const options = accountNames.slice(0, MAX_ACCOUNT_OPTION_COUNT).map((name, index) => ({
    label: maskAccountNumber(name),
    isSelected: index === accountIndex,
    answers: { accountIndex: index },
  }));
  const prompt = "This file has several accounts. Which one do you want to compare?";
  return [{ question: "accountIndex", title: "Account", prompt, options }];
}

function getDateOrderSetting({ layout }: StatementReading): MappingSetting[] {
  if (!layout?.dateExample) return [];
  const { text, readings } = layout.dateExample;
  const options = readings.map(({ order, date }) => ({
    label: `${DATE_ORDER_LABELS[order]}: ${formatDate(date)}`,
    isSelected: order === layout.dateOrder,
    answers: { dateOrder: order },
  }));
  return [
    { question: "dateOrder", title: "Date order", prompt: `Which date is ${text}?`, options },
  ];
}

function formatExample(row: BankRow, formatCents: AmountFormatter): string {
  return `“${joinDetails([row.description.slice(0, 40), formatCents(Math.abs(row.amountCents))])}”`;
}

/** The option that contradicts the sign of `row` inverts `currentValue`. */
function listDirectionOptions(
  row: BankRow,
  question: "isSignReversed" | "areCreditsReversals",
  currentValue: boolean,
): MappingSetting["options"] {
  return [-1, 1].map((direction) => {
    const isSelected = direction === Math.sign(row.amountCents);
    return {
      label: direction < 0 ? "Money paid out" : "Money received",
      isSelected,
      answers: { [question]: isSelected ? currentValue : !currentValue },
    };
  });
}

function getOpeningRowSetting(
  { layout }: StatementReading,
  formatCents: AmountFormatter,
): MappingSetting[] {
  if (!layout?.possibleOpeningRow) return [];
  const options = [true, false].map((isFirstRowBalance) => ({
    label: isFirstRowBalance ? "The opening balance" : "A transaction",
    isSelected: isFirstRowBalance === layout.isFirstRowBalance,
    answers: { isFirstRowBalance },
  }));
  const prompt = `Is ${formatExample(layout.possibleOpeningRow, formatCents)} the balance that the account already had, or a transaction?`;
  return [{ question: "isFirstRowBalance", title: "Oldest line", prompt, options }];
}

function getNegativeCreditSetting(
  { layout }: StatementReading,
  formatCents: AmountFormatter,
): MappingSetting[] {
  if (!layout?.negativeCreditRow) return [];
  const row = layout.negativeCreditRow;
  const options = listDirectionOptions(row, "areCreditsReversals", layout.areCreditsReversals);
  const prompt = `Was ${formatExample(row, formatCents)} paid out or received? The file lists it as a deposit, but with a minus sign.`;
  return [{ question: "areCreditsReversals", title: "Deposits with a minus", prompt, options }];
}

function getSignSetting(
  { statement, isSignReversed }: StatementReading,
  formatCents: AmountFormatter,
): MappingSetting[] {
  const [row] = statement.rows;
  if (!row) return [];
  const options = listDirectionOptions(row, "isSignReversed", isSignReversed);
  const prompt = `Was ${formatExample(row, formatCents)} paid out or received? The other rows follow from your answer.`;
  return [{ question: "isSignReversed", title: "First transaction", prompt, options }];
}

/** Every setting but the columns, where the file leaves a choice. */
export function listMappingSettings(
  reading: StatementReading,
  formatCents: AmountFormatter,
): MappingSetting[] {
  return [
    ...getAccountSetting(reading),
    ...getDateOrderSetting(reading),
    ...getOpeningRowSetting(reading, formatCents),
    ...getNegativeCreditSetting(reading, formatCents),
    ...getSignSetting(reading, formatCents),
  ];
}

export function listColumnSettings({
  columns,
  columnNames,
  sampleRows,
}: CsvLayout): MappingSetting[] {
  const columnLabels = columnNames.map((name, index) => {
    const example = sampleRows.find((cells) => cells[index])?.[index]?.slice(0, 30);
    return joinDetails([name.slice(0, 40) || `Column ${index + 1}`, example]);
  });

  return (Object.keys(COLUMN_TITLES) as (keyof Columns)[]).map((field) => {
    const options = columnLabels.map((label, index) => ({
      label,
      isSelected: columns[field] === index,
      answers: { columns: { ...EXCLUDED_COLUMNS[field], [field]: index } },
    }));
    const noColumnOption = {
      label: "None",
      isSelected: columns[field] === null,
      answers: { columns: { [field]: null } },
    };
    return {
      question: "columns",
      title: `${COLUMN_TITLES[field]} column`,
      prompt: "Which column of the file holds this?",
      options: field === "date" ? options : [...options, noColumnOption],
    };
  });
}

const CLEARED_AMOUNT_ANSWERS: Answers = {
  isFirstRowBalance: undefined,
  areCreditsReversals: undefined,
  isSignReversed: undefined,
};

/** An answer about the amounts or the date order does not carry over to other columns or accounts. */
export function mergeAnswers(current: Answers, change: Answers): Answers {
  const merged = { ...current, ...change };
  const { columns, accountIndex } = change;
  if (accountIndex !== undefined) Object.assign(merged, CLEARED_AMOUNT_ANSWERS);
  if (!columns) return merged;
  merged.columns = { ...current.columns, ...columns };
  if ("date" in columns) merged.dateOrder = undefined;
  if (["amount", "debit", "credit", "direction"].some((field) => field in columns)) {
    Object.assign(merged, CLEARED_AMOUNT_ANSWERS);
  }
  return merged;
}
