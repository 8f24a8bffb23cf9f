import { selectPeriod } from "@/features/periods/repositories/period-guards";
import { toCalendarDate } from "@/lib/dates";
import type { Session } from "@/lib/db/database";
import type { Transaction } from "@/lib/db/schema";
import { RecordNotFoundError } from "@/lib/errors";
import type { Store } from "@/services/store";

import { type MonthlyRepeat, planMonthlyRepeats } from "../lib/repeats";
import { toTransactionFormValues } from "../lib/transaction-schema";
import { selectPeriodTransactions } from "./ledger-repository";
import { selectTransaction, upsertTransaction } from "./transaction-repository";

interface RepeatPlan {
  receipt: Transaction;
  repeats: MonthlyRepeat[];
}

async function selectRepeatPlan(
  store: Store,
  session: Session,
  receiptId: string,
): Promise<RepeatPlan> {
  const receipt = await selectTransaction(session, receiptId);
  if (!receipt) throw new RecordNotFoundError("transactions", receiptId);
  const { endDate } = await selectPeriod(session, receipt.periodId);
  const today = toCalendarDate(store.clock.now());
  const entries = await selectPeriodTransactions(session, receipt.periodId);
  return {
    receipt,
    repeats: planMonthlyRepeats(receipt, entries, today < endDate ? today : endDate),
  };
}

export function getRepeatPlan(store: Store, receiptId: string): Promise<RepeatPlan> {
  return store.database.read((session) => selectRepeatPlan(store, session, receiptId));
}

/** Adds the planned months that are not yet entered, all or none, and returns their count. */
export function addMonthlyRepeats(store: Store, receiptId: string): Promise<number> {
  return store.database.write(async (session) => {
    const { receipt, repeats } = await selectRepeatPlan(store, session, receiptId);
    const newRepeats = repeats.filter((repeat) => !repeat.isAlreadyEntered);
    for (const { date } of newRepeats) {
      const values = { ...toTransactionFormValues(receipt, []), date, reference: "" };
      await upsertTransaction(store, session, {
        id: store.createId(),
        periodId: receipt.periodId,
        values,
      });
    }
    return newRepeats.length;
  });
}
