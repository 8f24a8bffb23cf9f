import Papa from "papaparse";

import { selectPeriodTransactions } from "@/features/transactions/repositories/ledger-repository";
import type { Period } from "@/lib/db/schema";
import { formatAmountInput } from "@/lib/money";
import { CACHE_DIRECTORY } from "@/services/file-store";
import type { Store } from "@/services/store";

import { formatFileStem } from "./format-period";
import { SCHEDULE_TITLES, type Schedules, buildSchedules } from "./schedules";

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

export async function shareSchedulesCsv(store: Store, period: Period): Promise<void> {
  const transactions = await store.database.read((session) =>
    selectPeriodTransactions(session, period.id),
  );
  const path = `${CACHE_DIRECTORY}/${formatFileStem("schedules", period)}.csv`;
  const csv = formatSchedulesCsv(buildSchedules(transactions));
  await store.files.writeBytes(path, new TextEncoder().encode(csv));
  await store.shareSheet.share(path, "csv");
}
