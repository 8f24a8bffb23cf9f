import {
  getSettings,
  selectSettings,
} from "@/features/preferences/repositories/settings-repository";
import type { Session } from "@/lib/db/database";
import { type Settings, settings } from "@/lib/db/schema";
import { DatabaseVersionError } from "@/lib/errors";
import { hasChangedFields } from "@/lib/objects";
import type { PickedDocument } from "@/services/document-picker";
import { STAGING_DIRECTORY, commitRecordSet } from "@/services/record-set";
import type { Services } from "@/services/services";
import type { Store } from "@/services/store";

import { assertWithinLimits } from "../lib/archive-checks";
import { InvalidBackupError } from "../lib/backup-errors";
import { MANIFEST_PATH, type Manifest, getPhotoEntryPath } from "../lib/backup-format";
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

/** The archiver fails alike for a truncated zip and for a file of another type. */
function refineError(error: unknown, document: PickedDocument): unknown {
  const isUnlistable = error instanceof InvalidBackupError && error.reason === "truncated";
  return isUnlistable && !/\.zip$|^Wardbook-backup/i.test(document.name)
    ? new InvalidBackupError("notBackup", { cause: error })
    : error;
}

/** Extracts and validates `document`, then deletes it. The active record set is not touched. */
export async function stageRestore(
  services: Services,
  document: PickedDocument,
  onProgress: ProgressListener = () => undefined,
): Promise<StagedRestore> {
  const directory = `${STAGING_DIRECTORY}/${services.createId()}`;
  try {
    assertWithinLimits([document]);
    const paths = { archivePath: document.path, targetDirectory: directory };
    const manifest = await extractVerifiedArchive(services, paths, onProgress);
    await services.files.remove(`${directory}/${MANIFEST_PATH}`);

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
