import { and, between, eq } from "drizzle-orm";

import { selectPeriod, selectWritablePeriod } from "@/features/periods/repositories/period-guards";
import {
  getStatement,
  saveStatement,
} from "@/features/reconciliation/repositories/statement-repository";
import {
  getTransaction,
  saveTransaction,
} from "@/features/transactions/repositories/transaction-repository";
import { addCalendarDays } from "@/lib/dates";
import { type Period, comparisonDismissals, transactions } from "@/lib/db/schema";
import { RecordNotFoundError } from "@/lib/errors";
import { formatAmountInput } from "@/lib/money";
import { toComparisonKey } from "@/lib/text";
import type { Store } from "@/services/store";

import { MAX_NUMBERED_CHECK_DELAY_DAYS } from "../lib/matching/candidate-rows";

/** Includes the entries of neighboring periods, whose bank rows can fall in this period. */
export function getComparisonRecords(store: Store, periodId: string) {
  return store.database.read(async (session) => {
    const { startDate, endDate } = await selectPeriod(session, periodId);
    const entries = await session
      .select()
      .from(transactions)
      .where(
        between(
          transactions.date,
          addCalendarDays(startDate, -MAX_NUMBERED_CHECK_DELAY_DAYS),
          addCalendarDays(endDate, MAX_NUMBERED_CHECK_DELAY_DAYS),
        ),
      )
      .orderBy(transactions.date, transactions.sequence);
    const dismissals = await session
      .select({ key: comparisonDismissals.key })
      .from(comparisonDismissals)
      .where(eq(comparisonDismissals.periodId, periodId));
    return { entries, dismissalKeys: dismissals.map(({ key }) => key) };
  });
}

interface DismissalChange {
  periodId: string;
  keys: string[];
  isStored: boolean;
}

/** Stores or deletes keys from comparison-keys.ts. It changes no record and no period status. */
export function setDismissals(store: Store, { periodId, keys, isStored }: DismissalChange) {
  return store.database.write(async (session) => {
    await selectWritablePeriod(session, periodId);
    for (const key of keys) {
      if (isStored) {
        await session.insert(comparisonDismissals).values({ periodId, key }).onConflictDoNothing();
      } else {
        await session
          .delete(comparisonDismissals)
          .where(
            and(eq(comparisonDismissals.periodId, periodId), eq(comparisonDismissals.key, key)),
          );
      }
    }
  });
}

export async function correctEntryAmount(
  store: Store,
  { id, amountCents }: { id: string; amountCents: number },
): Promise<void> {
  const record = await getTransaction(store, id);
  if (!record) throw new RecordNotFoundError("transactions", id);
  const values = { ...record.values, amount: formatAmountInput(amountCents) };
  await saveTransaction(store, { ...record, id, values });
}

export interface FileBalance {
  period: Period;
  balanceCents: number;
  /** A listed account, an account to add, or null for the single typed figure. */
  account: { index: number } | { name: string } | null;
}

/** Stores the bank's balance on the period's last day. Other accounts keep their balances. */
export async function applyFileBalance(
  store: Store,
  { period, balanceCents, account }: FileBalance,
): Promise<void> {
  const balance = formatAmountInput(balanceCents);
  const stored = await getStatement(store, period.id);
  const date = stored.date >= period.endDate ? stored.date : period.endDate;
  if (account === null) {
    if (stored.accounts.length > 0) {
      throw new Error(`account is null, but period ${period.id} lists accounts.`);
    }
    return saveStatement(store, period.id, { balance, date });
  }

  const isTarget = ({ name }: { name: string }, index: number) =>
    "index" in account
      ? index === account.index
      : toComparisonKey(name) === toComparisonKey(account.name);
  const accounts = stored.accounts.map((listed, index) =>
    isTarget(listed, index) ? { ...listed, balance } : listed,
  );
  if ("name" in account && !accounts.some(isTarget)) accounts.push({ name: account.name, balance });
  return saveStatement(store, period.id, { accounts, date });
}
