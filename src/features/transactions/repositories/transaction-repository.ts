import { and, eq, ne } from "drizzle-orm";

import {
  markAccountingChanged,
  markPeriodChanged,
  selectWritablePeriod,
} from "@/features/periods/repositories/period-guards";
import { type PhotoValue, hasSamePhotos } from "@/features/photos/lib/photo-schema";
import { deleteUnreferencedPhotos } from "@/features/photos/repositories/photo-files";
import { replacePhotos, selectPhotos } from "@/features/photos/repositories/photo-rows";
import type { RecordInput, StoredRecord } from "@/features/records/lib/record-types";
import type { Session } from "@/lib/db/database";
import { type Transaction, periods, transactions, unclearedEntries } from "@/lib/db/schema";
import { UnclearedInClosedPeriodError } from "@/lib/errors";
import { hasChangedFields } from "@/lib/objects";
import { type Store, getTimestamp } from "@/services/store";

import {
  type TransactionFormValues,
  createTransactionSchema,
  toTransactionFormValues,
} from "../lib/transaction-schema";
import { resolveCategory } from "./category-repository";

export function selectTransaction(session: Session, id: string): Promise<Transaction | undefined> {
  return session.select().from(transactions).where(eq(transactions.id, id)).get();
}

/** The later periods that list `transaction` as uncleared, and so print it in their worksheet. */
function selectListingPeriods(session: Session, transaction: Transaction) {
  return session
    .select({ id: periods.id, status: periods.status })
    .from(unclearedEntries)
    .innerJoin(periods, eq(periods.id, unclearedEntries.periodId))
    .where(
      and(eq(unclearedEntries.transactionId, transaction.id), ne(periods.id, transaction.periodId)),
    );
}

/** For a change of amount or type, which also changes those periods' statement balances. */
async function markLaterStatementsChanged(session: Session, transaction: Transaction) {
  for (const period of await selectListingPeriods(session, transaction)) {
    if (period.status === "closed") throw new UnclearedInClosedPeriodError(transaction.id);
    await markAccountingChanged(session, period.id);
  }
}

/** Inserts or updates the transaction `id`, and returns the photos that it had before. */
export async function upsertTransaction(
  store: Store,
  session: Session,
  { id, periodId, values }: RecordInput<TransactionFormValues>,
): Promise<PhotoValue[]> {
  const existing = await selectTransaction(session, id);
  const period = await selectWritablePeriod(session, existing?.periodId ?? periodId);
  const { amount, photos, ...parsed } = createTransactionSchema(period).parse(values);
  const category = await resolveCategory(session, parsed.type, parsed.category);
  const fields = { ...parsed, category, amountCents: amount };
  const updatedAt = getTimestamp(store);

  if (existing) {
    const hasChanges =
      hasChangedFields(existing, fields) || !hasSamePhotos(await selectPhotos(session, id), photos);
    if (!hasChanges) return [];
    if (hasChangedFields(existing, { type: fields.type, amountCents: amount })) {
      await markLaterStatementsChanged(session, existing);
    } else {
      for (const laterPeriod of await selectListingPeriods(session, existing)) {
        await markPeriodChanged(session, laterPeriod.id);
      }
    }
    await session
      .update(transactions)
      .set({ ...fields, updatedAt })
      .where(eq(transactions.id, id));
  } else {
    await session.insert(transactions).values({ id, periodId, ...fields, updatedAt });
  }
  await markAccountingChanged(session, period.id);
  return replacePhotos(session, { ownerType: "voucher", ownerId: id }, photos);
}

export function getTransaction(
  store: Store,
  id: string,
): Promise<StoredRecord<TransactionFormValues> | null> {
  return store.database.read(async (session) => {
    const transaction = await selectTransaction(session, id);
    if (!transaction) return null;
    const values = toTransactionFormValues(transaction, await selectPhotos(session, id));
    return { periodId: transaction.periodId, values };
  });
}

export async function saveTransaction(
  store: Store,
  input: RecordInput<TransactionFormValues>,
): Promise<void> {
  const previousPhotos = await store.database.write((session) =>
    upsertTransaction(store, session, input),
  );
  await deleteUnreferencedPhotos(store, previousPhotos);
}

export async function deleteTransaction(store: Store, id: string): Promise<void> {
  const previousPhotos = await store.database.write(async (session) => {
    const transaction = await selectTransaction(session, id);
    if (!transaction) return [];
    await selectWritablePeriod(session, transaction.periodId);
    await markLaterStatementsChanged(session, transaction);
    await session.delete(transactions).where(eq(transactions.id, id));
    await markAccountingChanged(session, transaction.periodId);
    return replacePhotos(session, { ownerType: "voucher", ownerId: id }, []);
  });
  await deleteUnreferencedPhotos(store, previousPhotos);
}
