import { sql } from "drizzle-orm";

import { selectSettings } from "@/features/preferences/repositories/settings-repository";
import { selectWard } from "@/features/ward/repositories/ward-repository";
import type { DateRange } from "@/lib/dates";
import { type Session, openDatabase } from "@/lib/db/database";
import {
  analyticsEvents,
  conditionEntries,
  decisions,
  drafts,
  periods,
  photos,
  reports,
  transactions,
  visits,
} from "@/lib/db/schema";
import { getDatabasePath } from "@/services/record-set";
import type { Services } from "@/services/services";

import { InvalidBackupError } from "../lib/backup-errors";
import { PHOTO_FILE_NAME_PATTERN, type RowCounts } from "../lib/backup-format";

export interface DatabaseContents {
  wardName: string;
  periodRanges: DateRange[];
  counts: RowCounts;
  photoFileNames: string[];
  recordsRevision: number;
}

/** Opens and migrates the database copy in `directory`, and runs `task` in one transaction. */
export async function writeDatabaseCopy<Result>(
  { sqlDriver }: Services,
  directory: string,
  task: (session: Session) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(await sqlDriver.open(getDatabasePath(directory)));
  try {
    return await database.write(task);
  } finally {
    await database.close();
  }
}

export async function isDatabaseIntact(session: Session): Promise<boolean> {
  const [integrityRow] = await session.values<[string]>(sql`PRAGMA integrity_check(1)`);
  const foreignKeyViolations = await session.values(sql`PRAGMA foreign_key_check`);
  return integrityRow?.[0] === "ok" && foreignKeyViolations.length === 0;
}

/** Removes the state that refers to one phone's files, notifications and analytics queue. */
export async function deleteDeviceState(session: Session): Promise<void> {
  await session.delete(reports);
  await session.delete(drafts);
  await session.delete(analyticsEvents);
  await session.update(periods).set({ reminderNotificationId: null });
}

/** Rejects with InvalidBackupError unless the database is consistent and has a ward. */
export async function selectValidContents(session: Session): Promise<DatabaseContents> {
  const ward = await selectWard(session);
  if (!ward || !(await isDatabaseIntact(session))) throw new InvalidBackupError("invalidDatabase");

  const photoRows = await session.select({ fileName: photos.fileName }).from(photos);
  const photoFileNames = photoRows.map(({ fileName }) => fileName);
  // Deleting a record deletes the file that its photo row names.
  if (!photoFileNames.every((fileName) => PHOTO_FILE_NAME_PATTERN.test(fileName))) {
    throw new InvalidBackupError("unsafePath");
  }

  const periodRanges = await session
    .select({ startDate: periods.startDate, endDate: periods.endDate })
    .from(periods)
    .orderBy(periods.startDate);
  return {
    wardName: ward.name,
    periodRanges,
    counts: {
      periods: periodRanges.length,
      transactions: await session.$count(transactions),
      visits: await session.$count(visits),
      decisions: await session.$count(decisions),
      conditionEntries: await session.$count(conditionEntries),
      photos: photoFileNames.length,
    },
    photoFileNames,
    recordsRevision: (await selectSettings(session)).recordsRevision,
  };
}
