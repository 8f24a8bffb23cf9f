import Papa from "papaparse";

import { formatAmountInput } from "@/lib/money";

import { SCHEDULE_TITLES, type Schedules } from "./schedules";

const HEADINGS = [
  "Schedule",
  "Number",
  "Date",
  "Check or reference number",
  "Payer or payee",
  "Purpose",
  "Category",
  "Received",
  "Paid",
];

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Has no total rows, so that summing a column in a spreadsheet gives the schedule's total. */
export function formatSchedulesCsv(schedules: Schedules): string {
  const rows = [...schedules.receipt, ...schedules.disbursement].map((entry) => {
    const amount = formatAmountInput(entry.amountCents).replaceAll(",", "");
    return [
      SCHEDULE_TITLES[entry.type],
      entry.number,
      entry.date,
      entry.reference,
      entry.party,
      entry.description,
      entry.category,
      entry.type === "receipt" ? amount : null,
      entry.type === "disbursement" ? amount : null,
    ];
  });
  // Without a byte-order mark, Excel does not read the file as UTF-8.
  return (
    Papa.BYTE_ORDER_MARK + Papa.unparse([HEADINGS, ...rows], { escapeFormulae: FORMULA_PATTERN })
  );
}
