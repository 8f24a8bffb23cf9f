import { z } from "zod";

import { TRANSACTION_TYPES } from "@/lib/db/schema";

import type { TransactionFormValues } from "./transaction-schema";

const prefillSchema = z
  .object({
    type: z.enum(TRANSACTION_TYPES),
    amount: z.string(),
    party: z.string(),
    date: z.iso.date(),
    category: z.string(),
    description: z.string(),
    reference: z.string(),
  })
  .partial();

/** Reads the route parameters that pre-fill a new transaction. Invalid ones pre-fill nothing. */
export function parsePrefillParams(params: unknown): Partial<TransactionFormValues> {
  return prefillSchema.safeParse(params).data ?? {};
}
