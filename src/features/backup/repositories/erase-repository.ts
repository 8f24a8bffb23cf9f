import { commitEmptyRecordSet, removeSupersededRecordSets } from "@/services/record-set";
import type { Store } from "@/services/store";

/** The whole cache, including the directories that the pickers and the printer write to. */
const CACHE_ROOT_DIRECTORY = "cache";

/** Rejects only while the records are unchanged. After success the caller must reopen the store. */
export async function eraseAllData({ database, files, reminders }: Store): Promise<void> {
  // Notifications and caches can be rebuilt, so removing them before the commit loses nothing.
  await reminders.cancelAll();
  const cacheNames = await files.list(CACHE_ROOT_DIRECTORY);
  // The system keeps entries of its own in the cache, which the app is not permitted to delete.
  await Promise.allSettled(
    cacheNames.map((name) => files.remove(`${CACHE_ROOT_DIRECTORY}/${name}`)),
  );

  await commitEmptyRecordSet(files);

  // On a full disk, the new database needs this space. Start-up repeats a deletion that fails.
  await database
    .close()
    .then(() => removeSupersededRecordSets(files))
    .catch(() => undefined);
}
