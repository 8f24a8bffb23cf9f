import { isStorageFullError } from "@/lib/errors";
import type { FileStore } from "@/services/file-store";
import type { Services } from "@/services/services";

import {
  assertExtractable,
  assertManifestFilesExist,
  findEntryPrefix,
  parseManifest,
} from "../lib/archive-checks";
import {
  InsufficientSpaceError,
  InvalidBackupError,
  type InvalidBackupReason,
} from "../lib/backup-errors";
import { MANIFEST_PATH, type Manifest, sumByteCounts } from "../lib/backup-format";

/** For SQLite's journal and the file system's own overhead. */
const RESERVED_BYTE_COUNT = 50_000_000;

/** `fraction` rises from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export async function assertFreeSpace(files: FileStore, byteCount: number): Promise<void> {
  const requiredByteCount = byteCount + RESERVED_BYTE_COUNT;
  const freeByteCount = await files.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new InsufficientSpaceError(requiredByteCount, freeByteCount);
  }
}

/** Never rejects, because start-up deletes the temporary files that remain. */
export function removeTemporaryPath(files: FileStore, path: string): Promise<void> {
  return files.remove(path).catch(() => undefined);
}

/** A full disk, or a more specific rejection, is rethrown as it is. */
export function rejectBackup(reason: InvalidBackupReason, cause: unknown): never {
  if (cause instanceof InvalidBackupError || isStorageFullError(cause)) throw cause;
  throw new InvalidBackupError(reason, { cause });
}

/**
 * Extracts an archive into `targetDirectory` and checks every file that the manifest lists.
 * The manifest's paths are relative to the returned `contentDirectory`.
 */
export async function extractVerifiedArchive(
  { files, zipArchiver }: Services,
  { archivePath, targetDirectory }: { archivePath: string; targetDirectory: string },
  onProgress: ProgressListener,
): Promise<{ manifest: Manifest; contentDirectory: string }> {
  const entries = await zipArchiver
    .listEntries(archivePath)
    .catch((error) => rejectBackup("truncated", error));
  assertExtractable(entries);
  const entryPrefix = findEntryPrefix(entries);
  await assertFreeSpace(files, sumByteCounts(entries));

  await zipArchiver
    .extract(archivePath, targetDirectory)
    .catch((error) => rejectBackup("alteredFile", error));
  const contentDirectory = `${targetDirectory}/${entryPrefix}`.replace(/\/$/, "");
  const manifest = parseManifest(await files.readBytes(`${contentDirectory}/${MANIFEST_PATH}`));
  assertManifestFilesExist(manifest, entries, entryPrefix);

  for (const [index, { path, sha256 }] of manifest.files.entries()) {
    if ((await files.computeSha256(`${contentDirectory}/${path}`)) !== sha256) {
      throw new InvalidBackupError("alteredFile");
    }
    onProgress((index + 1) / manifest.files.length);
  }
  return { manifest, contentDirectory };
}
