import type { PeriodSummary } from "@/features/periods/repositories/period-summary-repository";
import { findProbableDuplicates } from "@/features/transactions/lib/find-duplicates";
import { findMissingMonths } from "@/features/transactions/lib/find-missing-months";
import {
  type CalendarDate,
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  formatMonth,
  formatShortDate,
  listMonths,
  toCalendarMonth,
} from "@/lib/dates";
import type { Transaction } from "@/lib/db/schema";
import { type Currency, formatAmount, formatAmountInput } from "@/lib/money";
import { formatCount } from "@/lib/text";

import { isReconciled } from "./worksheet";

export interface FilingSource {
  summary: PeriodSummary;
  previousSummary: PeriodSummary | null;
  currency: Currency;
  today: CalendarDate;
  /** In schedule order. */
  transactions: Transaction[];
  visitDates: CalendarDate[];
}

export interface FilingItem {
  label: string;
  /** The screen that fixes the item. */
  route: { pathname: string; params?: Record<string, string> };
}

export interface FilingCheck {
  kind: "unreconciled" | "balance" | "purpose" | "duplicate" | "receipt" | "visit";
  title: string;
  /** A check without items has passed. */
  items: FilingItem[];
}

/** A month with fewer days than this inside the period is not expected to have a visit. */
const MIN_MONTH_DAY_COUNT = 15;

function toTransactionItem(entry: Transaction, currency: Currency): FilingItem {
  return {
    label: `${entry.party}, ${formatShortDate(entry.date)}: ${formatAmount(entry.amountCents, currency)}`,
    route: { pathname: "/edit/transaction", params: { id: entry.id } },
  };
}

function describeUnreconciled({ summary: { differenceCents }, currency }: FilingSource): string {
  if (differenceCents === null) return "No statement balance has been entered.";
  if (differenceCents === 0) return "It balances, but is not marked reconciled yet.";
  return `The difference is ${formatAmount(differenceCents, currency)}.`;
}

function checkReconciliation(source: FilingSource): FilingCheck {
  const item = { label: describeUnreconciled(source), route: { pathname: "/reconcile" } };
  const items = isReconciled(source.summary) ? [] : [item];
  return { kind: "unreconciled", title: "The period is not reconciled", items };
}

function checkBeginningBalance({ summary, previousSummary, currency }: FilingSource): FilingCheck {
  const { beginningBalanceCents, period } = summary;
  const previousCents = previousSummary?.endingBalanceCents ?? beginningBalanceCents;
  const item = {
    label:
      `This period begins with ${formatAmount(beginningBalanceCents, currency)}. ` +
      `The previous one ended with ${formatAmount(previousCents, currency)}.`,
    route: { pathname: "/edit/period", params: { id: period.id } },
  };
  const items = previousCents === beginningBalanceCents ? [] : [item];
  return { kind: "balance", title: "The beginning balance differs", items };
}

function checkPurposes({ transactions, currency }: FilingSource): FilingCheck {
  const items = transactions
    .filter(({ type, description }) => type === "disbursement" && description === null)
    .map((entry) => toTransactionItem(entry, currency));
  const title = `${formatCount(items.length, "payment")} without “What it was for”`;
  return { kind: "purpose", title, items };
}

function checkDuplicates({ transactions, currency }: FilingSource): FilingCheck {
  const items = findProbableDuplicates(transactions).map(({ original, duplicate }) => {
    const { label, route } = toTransactionItem(duplicate, currency);
    return { label: `${label}, also entered for ${formatShortDate(original.date)}`, route };
  });
  return { kind: "duplicate", title: formatCount(items.length, "possible duplicate"), items };
}

function checkMonthlyReceipts({ transactions, summary: { period }, today }: FilingSource) {
  const receipts = transactions.filter(({ type }) => type === "receipt");
  const range = { ...period, endDate: today < period.endDate ? today : period.endDate };
  const items = findMissingMonths(receipts, range).map(({ month, expectedDate, example }) => ({
    label: `${example.party}: nothing for ${formatMonth(month)}`,
    route: {
      pathname: "/edit/transaction",
      params: {
        type: example.type,
        party: example.party,
        category: example.category,
        amount: formatAmountInput(example.amountCents),
        date: expectedDate,
      },
    },
  }));
  const title = `${formatCount(items.length, "monthly receipt")} not entered`;
  return { kind: "receipt", title, items } satisfies FilingCheck;
}

function checkVisits({ visitDates, summary: { period }, today }: FilingSource): FilingCheck {
  const visitedMonths = new Set(visitDates.map(toCalendarMonth));
  const items = listMonths(period)
    .filter((month) => {
      const monthStart = `${month}-01`;
      const monthEnd = addCalendarDays(addCalendarMonths(monthStart, 1), -1);
      const firstDate = monthStart > period.startDate ? monthStart : period.startDate;
      const lastDate = monthEnd < period.endDate ? monthEnd : period.endDate;
      const dayCount = countDaysBetween(firstDate, lastDate) + 1;
      return !visitedMonths.has(month) && lastDate < today && dayCount >= MIN_MONTH_DAY_COUNT;
    })
    .map((month) => ({
      label: formatMonth(month),
      route: { pathname: "/edit/visit", params: { month } },
    }));
  return { kind: "visit", title: `${formatCount(items.length, "month")} with no visit`, items };
}

/** The checks of "Before you file" that have at least one item. */
export function listFailedChecks(source: FilingSource): FilingCheck[] {
  return [
    checkReconciliation(source),
    checkBeginningBalance(source),
    checkPurposes(source),
    checkDuplicates(source),
    checkMonthlyReceipts(source),
    checkVisits(source),
  ].filter(({ items }) => items.length > 0);
}
