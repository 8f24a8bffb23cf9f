import { z } from "zod";

import { type PhotoValue, photoListSchema } from "@/features/photos/lib/photo-schema";
import type { DateRange } from "@/lib/dates";
import { TRANSACTION_TYPES, type Transaction } from "@/lib/db/schema";
import {
  amountSchema,
  createDateInPeriodSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from "@/lib/field-schemas";
import { formatAmountInput } from "@/lib/money";

export function createTransactionSchema(period: DateRange) {
  return (
    z
      .object({
        type: z.enum(TRANSACTION_TYPES),
        amount: amountSchema,
        party: createRequiredTextSchema("Enter the name of the person or business"),
        date: createDateInPeriodSchema(period),
        category: createRequiredTextSchema("Choose a category"),
        photos: photoListSchema,
        description: createOptionalTextSchema(),
        reference: createOptionalTextSchema(),
      })
      // `when` reports a missing voucher together with the errors of the other fields.
      .refine(({ type, photos }) => type === "receipt" || photos.length > 0, {
        path: ["photos"],
        error: "Voucher photo required",
        when: () => true,
      })
      .refine(({ type, photos }) => type === "disbursement" || photos.length === 0, {
        path: ["photos"],
        error: "A receipt has no voucher",
      })
  );
}

export type TransactionFormValues = z.input<ReturnType<typeof createTransactionSchema>>;

export function toTransactionFormValues(
  transaction: Transaction,
  photos: PhotoValue[],
): TransactionFormValues {
  return {
    type: transaction.type,
    amount: formatAmountInput(transaction.amountCents),
    party: transaction.party,
    date: transaction.date,
    category: transaction.category,
    photos,
    description: transaction.description ?? "",
    reference: transaction.reference ?? "",
  };
}
