import { ZodError, z } from "zod";

import { createPeriod } from "@/features/periods/repositories/period-repository";
import {
  closePeriod,
  markPeriodReconciled,
} from "@/features/periods/repositories/period-status-repository";
import type { PhotoValue } from "@/features/photos/lib/photo-schema";
import { getPhotoPath } from "@/features/photos/repositories/photo-files";
import { acceptDisclaimer } from "@/features/preferences/repositories/settings-repository";
import { saveStatement } from "@/features/reconciliation/repositories/statement-repository";
import { saveTransaction } from "@/features/transactions/repositories/transaction-repository";
import { saveWard } from "@/features/ward/repositories/ward-repository";
import { GUARDIAN_ROLES, TRANSACTION_TYPES } from "@/lib/db/schema";
import { formatAmountInput } from "@/lib/money";
import type { Store } from "@/services/store";

import { createPhoto } from "@test/records";

const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? "");

/** Checks only the types. The repositories apply the app's own rules. */
const ledgerSchema = z.object({
  ward: z.object({
    name: z.string(),
    dateOfBirth: optionalTextSchema,
    caseNumber: optionalTextSchema,
    courtName: optionalTextSchema,
    guardianName: z.string(),
    guardianRole: z.enum(GUARDIAN_ROLES),
  }),
  period: z.object({
    startDate: z.string(),
    endDate: z.string(),
    dueDate: z.string(),
    beginningBalanceCents: z.int(),
    statementBalanceCents: z.int().nullish(),
    statementDate: optionalTextSchema,
    status: z.enum(["open", "reconciled", "closed"]).default("open"),
  }),
  transactions: z.array(
    z.object({
      type: z.enum(TRANSACTION_TYPES),
      date: z.string(),
      amountCents: z.int(),
      party: z.string(),
      category: z.string(),
      description: optionalTextSchema,
      reference: optionalTextSchema,
    }),
  ),
});

export function describeError(error: unknown): string {
  if (error instanceof ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

/** Runs `task`, and names `location` in the message of its error. */
async function runStep<Result>(location: string, task: () => Result): Promise<Awaited<Result>> {
  try {
    return await task();
  } catch (cause) {
    throw new Error(`Invalid ${location}:\n${describeError(cause)}`, { cause });
  }
}

/** Encoding a JPEG for each voucher would take minutes in a ledger with thousands of rows. */
async function copyPhoto(store: Store, source: PhotoValue): Promise<PhotoValue> {
  const id = store.createId();
  const fileName = `${id}.jpg`;
  await store.files.copy(getPhotoPath(store, source.fileName), getPhotoPath(store, fileName));
  return { ...source, id, fileName };
}

/** Saves a ledger in an empty store and returns the period's id. Vouchers are generated images. */
export async function loadLedger(store: Store, json: string): Promise<string> {
  const { ward, period, transactions } = await runStep("ledger", () =>
    ledgerSchema.parse(JSON.parse(json)),
  );
  await acceptDisclaimer(store);
  await runStep("ward", () => saveWard(store, ward));
  const beginningBalance = formatAmountInput(period.beginningBalanceCents);
  const periodId = await runStep("period", () =>
    createPeriod(store, { ...period, beginningBalance }),
  );

  const voucher = await createPhoto(store);
  for (const [index, { amountCents, ...fields }] of transactions.entries()) {
    const photos = fields.type === "disbursement" ? [await copyPhoto(store, voucher)] : [];
    const values = { ...fields, amount: formatAmountInput(amountCents), photos };
    await runStep(`transactions[${index}]`, () =>
      saveTransaction(store, { id: store.createId(), periodId, values }),
    );
  }

  const { statementBalanceCents, statementDate, status } = period;
  const balance = statementBalanceCents == null ? "" : formatAmountInput(statementBalanceCents);
  await runStep("period statement", () =>
    saveStatement(store, periodId, { balance, date: statementDate }),
  );
  if (status === "reconciled") {
    await runStep('period.status "reconciled"', () => markPeriodReconciled(store, periodId));
  }
  if (status === "closed") await closePeriod(store, periodId);
  return periodId;
}
