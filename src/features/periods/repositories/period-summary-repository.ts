import { and, count, desc, eq, gt, lt, sql, sum } from "drizzle-orm";

import { selectSettings } from "@/features/preferences/repositories/settings-repository";
import type { Session } from "@/lib/db/database";
import {
  type Period,
  type TransactionType,
  periods,
  statementAccounts,
  transactions,
  unclearedEntries,
} from "@/lib/db/schema";
import type { Store } from "@/services/store";

import {
  type Balances,
  type Reconciliation,
  computeReconciliation,
  computeStatementBalanceCents,
} from "../lib/reconciliation";
import { selectPeriod } from "./period-guards";

/** Read `statementBalanceCents` here, not from `period`: it includes the worked-out figure. */
export interface PeriodSummary extends Balances, Reconciliation {
  period: Period;
  receiptCount: number;
  disbursementCount: number;
}

async function selectTotal(session: Session, periodId: string, type: TransactionType) {
  const total = await session
    .select({ count: count(), cents: sql<number | null>`sum(${transactions.amountCents})` })
    .from(transactions)
    .where(and(eq(transactions.periodId, periodId), eq(transactions.type, type)))
    .get();
  return { count: total?.count ?? 0, cents: total?.cents ?? 0 };
}

async function selectStatementBalanceCents(session: Session, period: Period) {
  const accountTotal = await session
    .select({ cents: sum(statementAccounts.balanceCents) })
    .from(statementAccounts)
    .where(eq(statementAccounts.periodId, period.id))
    .get();
  if (accountTotal?.cents == null) return period.statementBalanceCents;

  const entries = await session
    .select({ type: transactions.type, amountCents: transactions.amountCents })
    .from(unclearedEntries)
    .innerJoin(transactions, eq(transactions.id, unclearedEntries.transactionId))
    .where(eq(unclearedEntries.periodId, period.id));
  return computeStatementBalanceCents(Number(accountTotal.cents), entries);
}

export async function selectPeriodSummary(
  session: Session,
  period: Period,
): Promise<PeriodSummary> {
  const receipts = await selectTotal(session, period.id, "receipt");
  const disbursements = await selectTotal(session, period.id, "disbursement");
  const balances: Balances = {
    beginningBalanceCents: period.beginningBalanceCents,
    receiptCents: receipts.cents,
    disbursementCents: disbursements.cents,
    statementBalanceCents: await selectStatementBalanceCents(session, period),
  };
  return {
    period,
    receiptCount: receipts.count,
    disbursementCount: disbursements.count,
    ...balances,
    ...computeReconciliation(balances),
  };
}

/** The summary of the latest period that starts before `period`, or null for the first period. */
export async function selectPreviousPeriodSummary(
  session: Session,
  period: Period,
): Promise<PeriodSummary | null> {
  const previousPeriod = await session
    .select()
    .from(periods)
    .where(lt(periods.startDate, period.startDate))
    .orderBy(desc(periods.startDate))
    .get();
  return previousPeriod ? selectPeriodSummary(session, previousPeriod) : null;
}

export function getPeriodSummary(store: Store, periodId: string): Promise<PeriodSummary> {
  return store.database.read(async (session) =>
    selectPeriodSummary(session, await selectPeriod(session, periodId)),
  );
}

/** The earliest period that starts after `period`, or null for the latest period. */
export async function selectNextPeriod(session: Session, period: Period): Promise<Period | null> {
  const nextPeriod = await session
    .select()
    .from(periods)
    .where(gt(periods.startDate, period.startDate))
    .orderBy(periods.startDate)
    .get();
  return nextPeriod ?? null;
}

export function getNextPeriod(store: Store, period: Period): Promise<Period | null> {
  return store.database.read((session) => selectNextPeriod(session, period));
}

/** Falls back to the latest period when none is selected. Null when no period exists. */
export function getSelectedPeriodSummary(store: Store): Promise<PeriodSummary | null> {
  return store.database.read(async (session) => {
    const { selectedPeriodId } = await selectSettings(session);
    const period = selectedPeriodId
      ? await selectPeriod(session, selectedPeriodId)
      : await session.select().from(periods).orderBy(desc(periods.startDate)).get();
    return period ? selectPeriodSummary(session, period) : null;
  });
}
