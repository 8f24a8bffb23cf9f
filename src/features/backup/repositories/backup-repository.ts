import { updateSettings } from "@/features/preferences/repositories/settings-repository";
import { toCalendarDate } from "@/lib/dates";
import { CACHE_DIRECTORY } from "@/services/file-store";
import { getDatabasePath, getPhotosDirectory } from "@/services/record-set";
import { type Store, getTimestamp } from "@/services/store";

import { assertWithinLimits } from "../lib/archive-checks";
import {
  ARCHIVE_NAME_PREFIX,
  DATABASE_PATH,
  FORMAT_VERSION,
  MANIFEST_PATH,
  type Manifest,
  type ManifestFile,
  getPhotoEntryPath,
  sumByteCounts,
} from "../lib/backup-format";
import {
  type ProgressListener,
  assertFreeSpace,
  extractVerifiedArchive,
  removeTemporaryPath,
} from "./backup-archive";
import { deleteDeviceState, selectValidContents, writeDatabaseCopy } from "./backup-database";

export interface Backup {
  /** A file under CACHE_DIRECTORY, which exists until the next launch. */
  path: string;
  byteCount: number;
  createdAt: string;
  recordsRevision: number;
  missingPhotoCount: number;
}

/** Returns the size of each photo in `fileNames` whose file exists. */
async function listPhotoFiles({ files, recordSetDirectory }: Store, fileNames: string[]) {
  const storedNames = new Set(await files.list(getPhotosDirectory(recordSetDirectory)));
  const photoFiles: Omit<ManifestFile, "sha256">[] = [];
  for (const fileName of fileNames.filter((name) => storedNames.has(name))) {
    const path = getPhotoEntryPath(fileName);
    photoFiles.push({ path, byteCount: await files.getByteCount(`${recordSetDirectory}/${path}`) });
  }
  return photoFiles;
}

/** Writes the database snapshot, the photos that it references and the manifest to `directory`. */
async function writeContents(store: Store, directory: string, onProgress: ProgressListener) {
  const { files } = store;
  const createdAt = getTimestamp(store);
  const databasePath = getDatabasePath(directory);
  await files.createDirectory(directory);
  await store.database.writeSnapshot(databasePath);
  const { counts, photoFileNames, recordsRevision } = await writeDatabaseCopy(
    store,
    directory,
    async (session) => {
      await deleteDeviceState(session);
      return selectValidContents(session);
    },
  );

  const databaseFile = {
    path: DATABASE_PATH,
    byteCount: await files.getByteCount(databasePath),
    sha256: await files.computeSha256(databasePath),
  };
  const photoFiles = await listPhotoFiles(store, photoFileNames);
  assertWithinLimits([databaseFile, ...photoFiles]);
  // The copies and the archive exist at the same time.
  await assertFreeSpace(files, 2 * sumByteCounts([databaseFile, ...photoFiles]));

  const manifest: Manifest = {
    formatVersion: FORMAT_VERSION,
    appVersion: store.appVersion,
    createdAt,
    counts,
    files: [databaseFile],
  };
  for (const [index, photoFile] of photoFiles.entries()) {
    const sourcePath = `${store.recordSetDirectory}/${photoFile.path}`;
    await files.copy(sourcePath, `${directory}/${photoFile.path}`);
    // The checksum is of the original, so that verification also detects a damaged copy.
    manifest.files.push({ ...photoFile, sha256: await files.computeSha256(sourcePath) });
    onProgress((index + 1) / photoFiles.length);
  }
  const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest, null, 2));
  await files.writeBytes(`${directory}/${MANIFEST_PATH}`, manifestBytes);
  return { createdAt, recordsRevision, missingPhotoCount: counts.photos - photoFiles.length };
}

/** Creates the archive, then extracts and verifies it as a restore would. */
export async function createBackup(
  store: Store,
  onProgress: ProgressListener = () => undefined,
): Promise<Backup> {
  const { files } = store;
  const outputDirectory = `${CACHE_DIRECTORY}/backups/${store.createId()}`;
  const contentDirectory = `${outputDirectory}/content`;
  const path = `${outputDirectory}/${ARCHIVE_NAME_PREFIX}-${toCalendarDate(store.clock.now())}.zip`;

  try {
    const details = await writeContents(store, contentDirectory, (fraction) =>
      onProgress(fraction / 2),
    );
    await store.zipArchiver.create(contentDirectory, path);
    const byteCount = await files.getByteCount(path);
    assertWithinLimits([{ byteCount }]);
    await files.remove(contentDirectory);
    await extractVerifiedArchive(
      store,
      { archivePath: path, targetDirectory: contentDirectory },
      (fraction) => onProgress((1 + fraction) / 2),
    );
    await files.remove(contentDirectory);
    return { path, byteCount, ...details };
  } catch (error) {
    await removeTemporaryPath(files, outputDirectory);
    throw error;
  }
}

/** A backup that never reaches the share sheet protects nothing, so only this records it. */
export async function shareBackup(store: Store, backup: Backup): Promise<void> {
  await store.shareSheet.share(backup.path, "zip");
  await updateSettings(store, {
    lastBackupAt: backup.createdAt,
    lastBackupRevision: backup.recordsRevision,
  });
}
