import { z } from "zod";

import { type DateRange, formatDate } from "@/lib/dates";
import {
  createBalanceSchema,
  createRequiredTextSchema,
  optionalDateSchema,
} from "@/lib/field-schemas";

export const MAX_ACCOUNT_COUNT = 20;

/** Outputs null for empty text and for a sign without digits. */
const statementBalanceSchema = z
  .string()
  .transform((text) => (/[^\s-]/.test(text) ? text : null))
  .pipe(createBalanceSchema("Enter the statement balance").nullable());

const accountListSchema = z
  .array(
    z.object({
      name: createRequiredTextSchema("Enter a name, such as Checking"),
      balance: createBalanceSchema("Enter the closing balance, or 0"),
    }),
  )
  .max(MAX_ACCOUNT_COUNT, `List ${MAX_ACCOUNT_COUNT} accounts or fewer`);

export function createStatementSchema({ startDate }: DateRange) {
  return z.object({
    /** Ignored when `accounts` is not empty. */
    balance: statementBalanceSchema,
    date: optionalDateSchema.refine((date) => date === null || date >= startDate, {
      error: () => `Choose ${formatDate(startDate)} or later`,
    }),
    accounts: accountListSchema,
    /** Ignored when `accounts` is empty. */
    unclearedIds: z.array(z.string()),
  });
}

export type StatementFormValues = z.input<ReturnType<typeof createStatementSchema>>;
export type TypedStatementValues = Pick<StatementFormValues, "balance" | "date">;
export type AccountListValues = Pick<StatementFormValues, "accounts">;
