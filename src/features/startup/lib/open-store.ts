import { createAnalyticsQueue } from "@/features/analytics/repositories/analytics-queue";
import { selectWard } from "@/features/ward/repositories/ward-repository";
import { openDatabase } from "@/lib/db/database";
import type { FileStore } from "@/services/file-store";
import {
  getActiveGeneration,
  getDatabasePath,
  getPhotosDirectory,
  getRecordSetDirectory,
} from "@/services/record-set";
import type { Services } from "@/services/services";
import type { Store } from "@/services/store";

import { DatabaseMissingError } from "./startup-errors";

/** An empty database references no photo, so using it would get every stored photo deleted. */
async function assertNoPhotos(files: FileStore, recordSetDirectory: string): Promise<void> {
  const fileNames = await files.list(getPhotosDirectory(recordSetDirectory));
  if (fileNames.length > 0) throw new DatabaseMissingError(recordSetDirectory);
}

/** Opens the active record set, creating it on a fresh install. It deletes nothing. */
export async function openStore(services: Services): Promise<Store> {
  const { files } = services;
  const recordSetDirectory = getRecordSetDirectory(await getActiveGeneration(files));
  const databasePath = getDatabasePath(recordSetDirectory);
  if (!(await files.exists(databasePath)) || (await files.getByteCount(databasePath)) === 0) {
    await assertNoPhotos(files, recordSetDirectory);
    await files.createDirectory(recordSetDirectory);
  }

  const database = await openDatabase(await services.sqlDriver.open(databasePath));
  try {
    // No photo can be added before the ward, so such a database has been recreated.
    if (!(await database.read(selectWard))) await assertNoPhotos(files, recordSetDirectory);
  } catch (error) {
    await database.close();
    throw error;
  }
  const analytics = createAnalyticsQueue(database, services);
  return { ...services, analytics, database, recordSetDirectory };
}
