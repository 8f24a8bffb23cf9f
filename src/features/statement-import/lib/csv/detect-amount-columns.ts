import { countWhere, findMaxBy } from "../collections";
import type { ColumnProfile } from "./column-profiles";
import { measureBalanceAgreement } from "./running-balance";

export interface AmountColumns {
  amount?: ColumnProfile;
  debit?: ColumnProfile;
  credit?: ColumnProfile;
  balance?: ColumnProfile;
  /** True when another column could equally hold the amounts. */
  isAmbiguous: boolean;
}

const MAX_CANDIDATE_COUNT = 8;

function countNonZero({ amounts }: ColumnProfile): number {
  return countWhere(amounts, Boolean);
}

function hasNegativeAmount({ amounts }: ColumnProfile): boolean {
  return amounts.some((cents) => cents !== null && cents < 0);
}

function listOrderedPairs(columns: ColumnProfile[]) {
  return columns.flatMap((first) =>
    columns.filter((second) => second !== first).map((second) => ({ first, second })),
  );
}

function detectNamedColumns(numericColumns: ColumnProfile[]): AmountColumns | null {
  const findBest = (role: string) =>
    findMaxBy(
      numericColumns.filter((column) => column.role === role),
      countNonZero,
    );
  const [amount, debit, credit, balance] = ["amount", "debit", "credit", "balance"].map(findBest);

  if (amount && countNonZero(amount) > 0) {
    const hasSplitAmounts = debit && credit && countNonZero(debit) + countNonZero(credit) > 0;
    if (hasSplitAmounts && !hasNegativeAmount(amount)) {
      return { debit, credit, balance, isAmbiguous: false };
    }
    const isAmbiguous = numericColumns.some(
      (column) =>
        column.role === "amount" &&
        countNonZero(column) > 0 &&
        column.amounts.join() !== amount.amounts.join(),
    );
    return { amount, balance, isAmbiguous };
  }
  if (debit && credit) return { debit, credit, balance, isAmbiguous: false };
  if (amount?.contentType === "text") return { amount, balance, isAmbiguous: true };
  const namedColumn = debit ?? credit;
  if (!namedColumn) return null;

  const otherColumn = numericColumns.find(
    (column) =>
      column.contentType === "money" &&
      column !== balance &&
      findSplitColumns([namedColumn, column]),
  );
  return { debit: debit ?? otherColumn, credit: credit ?? otherColumn, balance, isAmbiguous: true };
}

/** Counts the rows that have an amount in `column` and none in `otherColumn`. */
function countExclusiveRows(column: ColumnProfile, otherColumn: ColumnProfile): number {
  return column.amounts.filter((cents, index) => cents && !otherColumn.amounts[index]).length;
}

/** Finds two columns of which nearly every row fills exactly one. */
function findSplitColumns(candidates: ColumnProfile[]) {
  return listOrderedPairs(candidates).find(({ first, second }) => {
    const firstOnlyCount = countExclusiveRows(first, second);
    const secondOnlyCount = countExclusiveRows(second, first);
    return (
      firstOnlyCount > 0 &&
      secondOnlyCount > 0 &&
      firstOnlyCount + secondOnlyCount >= 0.8 * first.amounts.length
    );
  });
}

/** Scores `balance` as the running balance of `amount`, in either row order and with either sign. */
function scoreRunningBalance(amount: ColumnProfile, balance: ColumnProfile): number {
  const steps = amount.amounts.map((cents, index) => ({
    amountCents: cents ?? 0,
    balanceCents: balance.amounts[index] ?? null,
  }));
  return Math.max(
    ...[steps, [...steps].reverse()].flatMap((orderedSteps) => [
      measureBalanceAgreement(orderedSteps, 1) ?? 0,
      measureBalanceAgreement(orderedSteps, -1) ?? 0,
    ]),
  );
}

function detectUnnamedColumns(numericColumns: ColumnProfile[]): AmountColumns {
  const namedBalance = numericColumns.find(({ role }) => role === "balance");
  const unnamedColumns = numericColumns
    .filter((column) => (column.role ?? "other") === "other" && countNonZero(column) > 0)
    .slice(0, MAX_CANDIDATE_COUNT);
  const moneyColumns = unnamedColumns.filter(({ contentType }) => contentType === "money");
  const candidates = moneyColumns.length > 0 ? moneyColumns : unnamedColumns;

  // A spreadsheet saves a column of whole amounts as integers, like a column of check numbers.
  const moneySplit = findSplitColumns(candidates);
  const split = moneySplit ?? findSplitColumns(unnamedColumns);
  if (split) {
    const { first, second } = split;
    const isSecondDebit = hasNegativeAmount(second) && !hasNegativeAmount(first);
    const others = candidates.filter((column) => column !== first && column !== second);
    return {
      debit: isSecondDebit ? second : first,
      credit: isSecondDebit ? first : second,
      balance: namedBalance ?? others.at(-1),
      isAmbiguous: others.length > 1 || !moneySplit,
    };
  }

  const scoredPairs = listOrderedPairs(unnamedColumns).map((pair) => ({
    ...pair,
    score: scoreRunningBalance(pair.first, pair.second),
  }));
  const best = findMaxBy(scoredPairs, ({ score }) => score);
  if (best && best.score > 0.5) {
    // Two rows have one change of balance, which can agree by coincidence.
    return { amount: best.first, balance: best.second, isAmbiguous: best.first.values.length < 3 };
  }
  return {
    amount: findMaxBy(candidates, countNonZero),
    balance: namedBalance,
    isAmbiguous: candidates.length !== 1,
  };
}

export function detectAmountColumns(profiles: ColumnProfile[]): AmountColumns {
  const numericColumns = profiles.filter(
    ({ contentType, role }) =>
      contentType !== "date" &&
      (contentType !== "text" || role === "amount" || role === "debit" || role === "credit"),
  );
  return detectNamedColumns(numericColumns) ?? detectUnnamedColumns(numericColumns);
}
