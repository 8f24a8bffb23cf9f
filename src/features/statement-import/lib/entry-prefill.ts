import { MAX_LINE_LENGTH } from "@/lib/field-schemas";
import { formatAmountInput } from "@/lib/money";

import type { BankRow } from "./bank-statement";
import { hasUndecodedText, parseCheckNumber } from "./bank-text";

/** The route parameters of a new transaction for `row`. */
export function getEntryPrefill({ date, amountCents, description, checkNumber }: BankRow) {
  const namesNoPayee = parseCheckNumber(description) !== null || /^che(ck|que)$/i.test(description);
  return {
    type: amountCents > 0 ? "receipt" : "disbursement",
    amount: formatAmountInput(Math.abs(amountCents)),
    date,
    party:
      namesNoPayee || hasUndecodedText(description) ? "" : description.slice(0, MAX_LINE_LENGTH),
    reference: checkNumber ?? "",
  };
}
