import {
  getSettings,
  selectSettings,
} from "@/features/preferences/repositories/settings-repository";
import type { Session } from "@/lib/db/database";
import { type Settings, settings } from "@/lib/db/schema";
import { DatabaseVersionError } from "@/lib/errors";
import { hasChangedFields } from "@/lib/objects";
import type { PickedDocument } from "@/services/document-picker";
import type { FileStore } from "@/services/file-store";
import {
  STAGING_DIRECTORY,
  commitRecordSet,
  getDatabasePath,
  getPhotosDirectory,
} from "@/services/record-set";
import type { Services } from "@/services/services";
import type { Store } from "@/services/store";

import { assertWithinLimits, classifyUnlistableFile } from "../lib/archive-checks";
import { InvalidBackupError } from "../lib/backup-errors";
import { type Manifest, getPhotoEntryPath } from "../lib/backup-format";
import {
  type ProgressListener,
  extractVerifiedArchive,
  rejectBackup,
  removeTemporaryPath,
} from "./backup-archive";
import {
  type DatabaseContents,
  deleteDeviceState,
  selectValidContents,
  writeDatabaseCopy,
} from "./backup-database";

/** A validated record set that is not yet active. */
export interface StagedRestore extends Pick<
  DatabaseContents,
  "wardName" | "periodRanges" | "counts"
> {
  directory: string;
  createdAt: string;
  missingPhotoCount: number;
}

async function prepareDatabase(session: Session, manifest: Manifest): Promise<DatabaseContents> {
  await deleteDeviceState(session);
  const contents = await selectValidContents(session);
  if (hasChangedFields(manifest.counts, contents.counts)) {
    throw new InvalidBackupError("alteredFile");
  }
  await session
    .update(settings)
    .set({ lastBackupAt: manifest.createdAt, lastBackupRevision: contents.recordsRevision });
  return contents;
}

function refineError(error: unknown, document: PickedDocument): unknown {
  return error instanceof InvalidBackupError && error.reason === "truncated"
    ? new InvalidBackupError(classifyUnlistableFile(document.name), { cause: error })
    : error;
}

/** Takes only the database and the photos: SQLite would apply an extra "wardbook.db-journal". */
async function moveRecords(files: FileStore, sourceDirectory: string, targetDirectory: string) {
  await files.move(getDatabasePath(sourceDirectory), getDatabasePath(targetDirectory));
  // A backup without photos has no such directory.
  if (await files.exists(getPhotosDirectory(sourceDirectory))) {
    await files.move(getPhotosDirectory(sourceDirectory), getPhotosDirectory(targetDirectory));
  }
}

/** Extracts and validates `document`, then deletes it. The active record set is not touched. */
export async function stageRestore(
  services: Services,
  document: PickedDocument,
  onProgress: ProgressListener = () => undefined,
): Promise<StagedRestore> {
  const directory = `${STAGING_DIRECTORY}/${services.createId()}`;
  const extractionDirectory = `${directory}-extracted`;
  try {
    assertWithinLimits([document]);
    const paths = { archivePath: document.path, targetDirectory: extractionDirectory };
    const { manifest, contentDirectory } = await extractVerifiedArchive(
      services,
      paths,
      onProgress,
    );
    await moveRecords(services.files, contentDirectory, directory);

    const { wardName, periodRanges, counts, photoFileNames } = await writeDatabaseCopy(
      services,
      directory,
      (session) => prepareDatabase(session, manifest),
    ).catch((error) =>
      rejectBackup(
        error instanceof DatabaseVersionError ? "newerFormat" : "invalidDatabase",
        error,
      ),
    );
    const archivedPaths = new Set(manifest.files.map(({ path }) => path));
    const missingPhotoCount = photoFileNames.filter(
      (fileName) => !archivedPaths.has(getPhotoEntryPath(fileName)),
    ).length;
    const { createdAt } = manifest;
    return { directory, createdAt, wardName, periodRanges, counts, missingPhotoCount };
  } catch (error) {
    await removeTemporaryPath(services.files, directory);
    throw refineError(error, document);
  } finally {
    await removeTemporaryPath(services.files, extractionDirectory);
    await removeTemporaryPath(services.files, document.path);
  }
}

export function discardRestore({ files }: Services, staged: StagedRestore): Promise<void> {
  return removeTemporaryPath(files, staged.directory);
}

/** The more private value of each setting wins. Unreadable settings count as analytics off. */
async function mergePrivacySettings(session: Session, current: Settings | null): Promise<void> {
  const restored = await selectSettings(session);
  await session.update(settings).set({
    appLockEnabled: restored.appLockEnabled || (current?.appLockEnabled ?? false),
    analyticsEnabled: restored.analyticsEnabled && (current?.analyticsEnabled ?? false),
  });
}

/**
 * Activates `staged`, or discards it on failure. After success the caller must reopen the store.
 * `currentStore` is null when the active database cannot be opened, which preserves its record set.
 */
export async function commitRestore(
  services: Services,
  staged: StagedRestore,
  currentStore: Store | null,
): Promise<void> {
  try {
    const currentSettings = currentStore && (await getSettings(currentStore));
    await writeDatabaseCopy(services, staged.directory, (session) =>
      mergePrivacySettings(session, currentSettings),
    );
    // Before the commit, so that no interruption leaves a notification for replaced records.
    await services.reminders.cancelAll();
    await commitRecordSet(services.files, staged.directory, {
      isActiveSetReadable: currentStore !== null,
    });
  } catch (error) {
    await discardRestore(services, staged);
    throw error;
  }
}
