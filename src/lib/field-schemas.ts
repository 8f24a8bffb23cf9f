import { z } from "zod";

import { type DateRange, formatDateRange, isDateInRange } from "./dates";
import { MAX_AMOUNT_CENTS, formatAmountInput, parseAmountCents } from "./money";

export const MAX_LINE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 20_000;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength.toLocaleString("en-US")} characters or fewer`);
}

export function createRequiredTextSchema(emptyMessage: string, maxLength = MAX_LINE_LENGTH) {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** Outputs null for empty text. */
export function createOptionalTextSchema(maxLength = MAX_LINE_LENGTH) {
  return createTextSchema(maxLength).transform((text) => text || null);
}

export function createDateSchema(emptyMessage = "Choose a date") {
  return z.iso.date({ error: emptyMessage, abort: true });
}

/** Outputs null for empty text. */
export const optionalDateSchema = z
  .string()
  .transform((text) => text || null)
  .pipe(createDateSchema().nullable());

export function createDateInPeriodSchema(period: DateRange) {
  return createDateSchema().refine((date) => isDateInRange(date, period), {
    error: () => `Choose a date in this period: ${formatDateRange(period)}`,
  });
}

/** Parses text into signed cents; zero and negative values are valid. */
export function createBalanceSchema(emptyMessage: string) {
  return z
    .string()
    .refine((text) => /[^\s-]/.test(text), emptyMessage)
    .transform(parseAmountCents)
    .pipe(
      z
        .number("Type an amount like 1,074.50, with up to two digits for cents")
        .refine(
          (cents) => Math.abs(cents) <= MAX_AMOUNT_CENTS,
          `The largest amount is ${formatAmountInput(MAX_AMOUNT_CENTS)}`,
        ),
    );
}

/** Parses text into positive cents. */
export const amountSchema = createBalanceSchema("Enter the amount").pipe(
  z.number().positive("The amount must be more than zero"),
);
