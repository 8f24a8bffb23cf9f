import { getPartyKey } from "@/features/transactions/lib/transaction-keys";
import type { Transaction, TransactionType } from "@/lib/db/schema";
import { groupBy } from "@/lib/group-by";
import { sumAmountCents } from "@/lib/money";

export const SCHEDULE_TITLES: Record<TransactionType, string> = {
  receipt: "Schedule A: Receipts",
  disbursement: "Schedule B: Disbursements",
};

export interface ScheduleEntry extends Transaction {
  /** "A-1" for the first receipt; "B-1", its voucher number, for the first disbursement. */
  number: string;
}

export type Schedules = Record<TransactionType, ScheduleEntry[]>;

export type CategoryAmount = Pick<Transaction, "type" | "category" | "amountCents">;

export interface Subtotal {
  name: string;
  amountCents: number;
  entries: ScheduleEntry[];
}

export interface RepeatedAmount {
  party: string;
  count: number;
  amountCents: number;
}

export interface CategoryChange {
  category: string;
  previousCents: number;
  currentCents: number;
}

/** `transactions` must be in schedule order. */
export function buildSchedules(transactions: Transaction[]): Schedules {
  const numberEntries = (type: TransactionType, letter: string) =>
    transactions
      .filter((transaction) => transaction.type === type)
      .map((transaction, index) => ({ ...transaction, number: `${letter}-${index + 1}` }));
  return {
    receipt: numberEntries("receipt", "A"),
    disbursement: numberEntries("disbursement", "B"),
  };
}

function toSubtotal(name: string, entries: ScheduleEntry[]): Subtotal {
  return { name, entries, amountCents: sumAmountCents(entries) };
}

function compareLargestFirst(first: Subtotal, second: Subtotal): number {
  return second.amountCents - first.amountCents;
}

/** Largest first. */
export function sumByCategory(entries: ScheduleEntry[]): Subtotal[] {
  return [...groupBy(entries, (entry) => entry.category)]
    .map(([category, group]) => toSubtotal(category, group))
    .sort(compareLargestFirst);
}

/** Largest first. A party with several spellings is named as in its first entry. */
export function sumByParty(entries: ScheduleEntry[]): Subtotal[] {
  return [...groupBy(entries, getPartyKey).values()]
    .map((group) => toSubtotal(group[0]?.party ?? "", group))
    .sort(compareLargestFirst);
}

/** The amounts that one party paid or was paid more than once, listed party by party. */
export function findRepeatedAmounts(entries: ScheduleEntry[]): RepeatedAmount[] {
  return sumByParty(entries).flatMap(({ name, entries: partyEntries }) =>
    [...groupBy(partyEntries, (entry) => entry.amountCents)]
      .filter(([, { length }]) => length > 1)
      .map(([amountCents, { length }]) => ({ party: name, count: length, amountCents })),
  );
}

/** Lists the categories of both periods; those that only the previous period has come last. */
export function compareCategories(
  current: Subtotal[],
  previous: CategoryAmount[],
): CategoryChange[] {
  const currentCents = new Map(current.map((row) => [row.name, row.amountCents]));
  const previousCents = new Map(previous.map((row) => [row.category, row.amountCents]));
  return [...new Set([...currentCents.keys(), ...previousCents.keys()])].map((category) => ({
    category,
    previousCents: previousCents.get(category) ?? 0,
    currentCents: currentCents.get(category) ?? 0,
  }));
}
