import { eq, getTableColumns } from "drizzle-orm";

import {
  markAccountingChanged,
  markPeriodChanged,
  selectPeriod,
  selectWritablePeriod,
} from "@/features/periods/repositories/period-guards";
import {
  selectPeriodSummary,
  selectPreviousPeriodSummary,
} from "@/features/periods/repositories/period-summary-repository";
import { compareByDate } from "@/features/transactions/lib/transaction-keys";
import { selectPeriodTransactions } from "@/features/transactions/repositories/ledger-repository";
import type { Session } from "@/lib/db/database";
import {
  type Period,
  type Transaction,
  periods,
  statementAccounts,
  transactions,
  unclearedEntries,
} from "@/lib/db/schema";
import { RecordNotFoundError } from "@/lib/errors";
import { formatAmountInput } from "@/lib/money";
import { hasChangedFields } from "@/lib/objects";
import type { Store } from "@/services/store";

import { type StatementFormValues, createStatementSchema } from "../lib/statement-schema";

interface StatementAccount {
  name: string;
  balanceCents: number;
}

/** Both lists are empty when the statement balance is one typed figure. */
export interface StoredBreakdown {
  accounts: StatementAccount[];
  /** In schedule order. It can include transactions of earlier periods. */
  unclearedTransactions: Transaction[];
}

export async function selectStatementBreakdown(
  session: Session,
  periodId: string,
): Promise<StoredBreakdown> {
  const accounts = await session
    .select({ name: statementAccounts.name, balanceCents: statementAccounts.balanceCents })
    .from(statementAccounts)
    .where(eq(statementAccounts.periodId, periodId))
    .orderBy(statementAccounts.position);
  const unclearedTransactions = await session
    .select(getTableColumns(transactions))
    .from(unclearedEntries)
    .innerJoin(transactions, eq(transactions.id, unclearedEntries.transactionId))
    .where(eq(unclearedEntries.periodId, periodId))
    .orderBy(transactions.date, transactions.sequence);
  return { accounts, unclearedTransactions };
}

/** The account names and uncleared transactions that `period` takes over from the previous one. */
export async function selectCarriedOver(session: Session, period: Period) {
  const previousSummary = await selectPreviousPeriodSummary(session, period);
  const previous =
    previousSummary && (await selectStatementBreakdown(session, previousSummary.period.id));
  const current = await selectStatementBreakdown(session, period.id);
  // An entry that is ticked here stays available after the previous period unticks it.
  const earlierTransactions = [
    ...(previous?.unclearedTransactions ?? []),
    ...current.unclearedTransactions.filter(({ periodId }) => periodId !== period.id),
  ];
  const uniqueTransactions = new Map(earlierTransactions.map((entry) => [entry.id, entry]));
  return {
    previousEndingBalanceCents: previousSummary?.endingBalanceCents ?? null,
    previousAccountNames: previous?.accounts.map(({ name }) => name) ?? [],
    earlierTransactions: [...uniqueTransactions.values()].sort(compareByDate),
  };
}

export function toStatementFormValues(
  period: Period,
  breakdown: StoredBreakdown,
): StatementFormValues {
  const { statementBalanceCents, statementDate } = period;
  return {
    balance: statementBalanceCents === null ? "" : formatAmountInput(statementBalanceCents),
    date: statementDate ?? "",
    accounts: breakdown.accounts.map(({ name, balanceCents }) => ({
      name,
      balance: formatAmountInput(balanceCents),
    })),
    unclearedIds: breakdown.unclearedTransactions.map(({ id }) => id),
  };
}

async function selectStatement(session: Session, period: Period) {
  return toStatementFormValues(period, await selectStatementBreakdown(session, period.id));
}

export function getStatement(store: Store, periodId: string): Promise<StatementFormValues> {
  return store.database.read(async (session) =>
    selectStatement(session, await selectPeriod(session, periodId)),
  );
}

/** Returns false, without writing, when `accounts` equals the stored list. */
async function replaceAccounts(session: Session, periodId: string, accounts: StatementAccount[]) {
  const stored = await selectStatementBreakdown(session, periodId);
  if (JSON.stringify(stored.accounts) === JSON.stringify(accounts)) return false;

  await session.delete(statementAccounts).where(eq(statementAccounts.periodId, periodId));
  for (const [position, account] of accounts.entries()) {
    await session.insert(statementAccounts).values({ periodId, position, ...account });
  }
  return true;
}

/** Returns false, without writing, when `ids` equals the stored set. */
async function replaceUnclearedEntries(session: Session, period: Period, ids: Set<string>) {
  const { unclearedTransactions } = await selectStatementBreakdown(session, period.id);
  const isUnchanged =
    unclearedTransactions.length === ids.size &&
    unclearedTransactions.every(({ id }) => ids.has(id));
  if (isUnchanged) return false;

  const { earlierTransactions } = await selectCarriedOver(session, period);
  const periodTransactions = await selectPeriodTransactions(session, period.id);
  const allowedIds = new Set([...earlierTransactions, ...periodTransactions].map(({ id }) => id));

  await session.delete(unclearedEntries).where(eq(unclearedEntries.periodId, period.id));
  for (const transactionId of ids) {
    if (!allowedIds.has(transactionId))
      throw new RecordNotFoundError("transactions", transactionId);
    await session.insert(unclearedEntries).values({ periodId: period.id, transactionId });
  }
  return true;
}

/**
 * Fields that `changes` omits keep their stored values. A reconciled period returns to open only
 * when the resulting statement balance differs.
 */
export function saveStatement(
  store: Store,
  periodId: string,
  changes: Partial<StatementFormValues>,
): Promise<void> {
  return store.database.write(async (session) => {
    const period = await selectWritablePeriod(session, periodId);
    const stored = await selectStatement(session, period);
    // A stored date can precede a start date that was edited later; it must not block other fields.
    const { balance, date, accounts, unclearedIds } = createStatementSchema(period).parse({
      ...stored,
      date: "",
      ...changes,
    });
    const hasAccounts = accounts.length > 0;
    const fields = {
      statementBalanceCents: hasAccounts ? null : balance,
      statementDate: changes.date === undefined ? period.statementDate : date,
    };
    const previousSummary = await selectPeriodSummary(session, period);

    const hasNewAccounts = await replaceAccounts(
      session,
      periodId,
      accounts.map((account) => ({ name: account.name, balanceCents: account.balance })),
    );
    const hasNewUnclearedEntries = await replaceUnclearedEntries(
      session,
      period,
      new Set(hasAccounts ? unclearedIds : []),
    );
    if (!hasNewAccounts && !hasNewUnclearedEntries && !hasChangedFields(period, fields)) return;
    await session.update(periods).set(fields).where(eq(periods.id, periodId));

    const summary = await selectPeriodSummary(session, { ...period, ...fields });
    if (summary.statementBalanceCents === previousSummary.statementBalanceCents) {
      await markPeriodChanged(session, periodId);
    } else {
      await markAccountingChanged(session, periodId);
    }
  });
}
