import { selectPeriodTransactions } from "@/features/transactions/repositories/ledger-repository";
import type { Period } from "@/lib/db/schema";
import { CACHE_DIRECTORY } from "@/services/file-store";
import type { Store } from "@/services/store";

import { formatFileStem } from "../lib/format-period";
import { buildSchedules } from "../lib/schedules";
import { formatSchedulesCsv } from "../lib/schedules-csv";

export async function shareSchedulesCsv(store: Store, period: Period): Promise<void> {
  const transactions = await store.database.read((session) =>
    selectPeriodTransactions(session, period.id),
  );
  const path = `${CACHE_DIRECTORY}/${formatFileStem("schedules", period)}.csv`;
  const csv = formatSchedulesCsv(buildSchedules(transactions));
  await store.files.writeBytes(path, new TextEncoder().encode(csv));
  await store.shareSheet.share(path, "csv");
}
