import { STAGING_DIRECTORY, commitRecordSet } from "@/services/record-set";
import type { Services } from "@/services/services";

/** Activates an empty record set and preserves the unreadable one with its photos. */
export async function setAsideRecords({ createId, files, reminders }: Services): Promise<void> {
  const stagedDirectory = `${STAGING_DIRECTORY}/${createId()}`;
  await files.createDirectory(stagedDirectory);
  await reminders.cancelAll();
  await commitRecordSet(files, stagedDirectory, { isActiveSetReadable: false });
}
