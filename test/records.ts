import type { PeriodFormValues } from "@/features/periods/lib/period-schema";
import { createPeriod } from "@/features/periods/repositories/period-repository";
import type { PhotoValue } from "@/features/photos/lib/photo-schema";
import { importPhoto } from "@/features/photos/repositories/photo-files";
import { acceptDisclaimer } from "@/features/preferences/repositories/settings-repository";
import type { RecordDefinition, RecordInput } from "@/features/records/lib/record-types";
import { openStore } from "@/features/startup/lib/open-store";
import type { TransactionFormValues } from "@/features/transactions/lib/transaction-schema";
import { saveTransaction } from "@/features/transactions/repositories/transaction-repository";
import { saveWard } from "@/features/ward/repositories/ward-repository";
import { toLocalDate } from "@/lib/dates";
import type { Store } from "@/services/store";

import { type NodeServices, createNodeServices } from "./services/node-services";

export interface TestContext {
  services: NodeServices;
  store: Store;
  periodId: string;
}

/** Services of a fresh install, with the clock stopped at noon on 2026-06-15. */
export function createTestServices(): NodeServices {
  const services = createNodeServices();
  services.clock.setNow(toLocalDate("2026-06-15"));
  return services;
}

/** A store with a ward and an open period for 2026 that begins with 1,000.00. */
export async function createTestContext(
  period: Partial<PeriodFormValues> = {},
): Promise<TestContext> {
  const services = createTestServices();
  const store = await openStore(services);
  await acceptDisclaimer(store);
  await saveWard(store, {
    name: "Sample Ward",
    dateOfBirth: "",
    caseNumber: "26-GC-00000",
    courtName: "Sample County Probate Court",
    guardianName: "Sample Guardian",
    guardianRole: "both",
  });
  const periodId = await createPeriod(store, {
    startDate: "2026-01-01",
    endDate: "2026-12-31",
    dueDate: "2027-03-01",
    beginningBalance: "1,000.00",
    ...period,
  });
  return { services, store, periodId };
}

export async function createPhoto(store: Store): Promise<PhotoValue> {
  const result = await store.photoPicker.takePhoto();
  const uri = result.status === "completed" ? result.uris[0] : undefined;
  if (!uri) throw new Error("photoPicker.takePhoto returned no URI.");
  return importPhoto(store, uri);
}

export type PeriodContext = Pick<TestContext, "store" | "periodId">;

/** Saves a new record and returns the input of `saveRecord`. */
export async function addRecord<Values>(
  { store, periodId }: PeriodContext,
  saveRecord: RecordDefinition<Values>["saveRecord"],
  values: Values,
): Promise<RecordInput<Values>> {
  const input = { id: store.createId(), periodId, values };
  await saveRecord(store, input);
  return input;
}

/** Saves a receipt, by default of 250.00, and returns the input of saveTransaction. */
export function addReceipt(context: PeriodContext, values: Partial<TransactionFormValues> = {}) {
  return addRecord<TransactionFormValues>(context, saveTransaction, {
    type: "receipt",
    amount: "250.00",
    party: "Pension fund",
    date: "2026-03-01",
    category: "Pension",
    photos: [],
    description: "",
    reference: "",
    ...values,
  });
}

/** Saves a disbursement, by default of 175.50, and returns the input of saveTransaction. */
export async function addDisbursement(
  context: PeriodContext,
  values: Partial<TransactionFormValues> = {},
) {
  return addRecord<TransactionFormValues>(context, saveTransaction, {
    type: "disbursement",
    amount: "175.50",
    party: "Corner Pharmacy",
    date: "2026-03-05",
    category: "Medical",
    photos: values.photos ?? [await createPhoto(context.store)],
    description: "Prescriptions",
    reference: "",
    ...values,
  });
}
