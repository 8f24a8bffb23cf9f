import { createAnalyticsQueue } from "@/features/analytics/repositories/analytics-queue";
import { openDatabase } from "@/lib/db/database";
import { getActiveGeneration, getDatabasePath, getRecordSetDirectory } from "@/services/record-set";
import type { Services } from "@/services/services";
import type { Store } from "@/services/store";

export async function openStore(services: Services): Promise<Store> {
  const recordSetDirectory = getRecordSetDirectory(await getActiveGeneration(services.files));
  await services.files.createDirectory(recordSetDirectory);
  const connection = await services.sqlDriver.open(getDatabasePath(recordSetDirectory));
  const database = await openDatabase(connection);
  const analytics = createAnalyticsQueue(database, services);
  return { ...services, analytics, database, recordSetDirectory };
}
