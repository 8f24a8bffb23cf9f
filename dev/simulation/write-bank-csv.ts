import Papa from "papaparse";

import { formatNumericDate } from "@/lib/dates";
import { formatAmountInput } from "@/lib/money";

import type { Payment } from "./generate-year";

/** Writes `postings` in the given order, in a common checking account layout. */
export function writeBankCsv(postings: Payment["posting"][]): Uint8Array {
  const text = Papa.unparse({
    fields: ["Posting Date", "Description", "Amount", "Check Number"],
    data: postings.map(({ date, description, amountCents, checkNumber }) => [
      formatNumericDate(date),
      description,
      formatAmountInput(amountCents),
      checkNumber,
    ]),
  });
  return new TextEncoder().encode(`${text}\r\n`);
}
