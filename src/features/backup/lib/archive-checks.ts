import type { ZipEntry } from "@/services/zip-archiver";

import { InvalidBackupError, type InvalidBackupReason } from "./backup-errors";
import {
  ARCHIVE_NAME_PREFIX,
  DATABASE_PATH,
  FORMAT_VERSION,
  MANIFEST_PATH,
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_FILE_COUNT,
  MAX_MANIFEST_BYTE_COUNT,
  type Manifest,
  PHOTO_FILE_NAME_PATTERN,
  getPhotoEntryPath,
  manifestHeaderSchema,
  manifestSchema,
  sumByteCounts,
} from "./backup-format";

/** An absolute path, a drive letter, a ".." segment or a NUL character. */
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)|\0/i;

export function assertWithinLimits(items: { byteCount: number }[]): void {
  if (items.length > MAX_BACKUP_FILE_COUNT || sumByteCounts(items) > MAX_BACKUP_BYTE_COUNT) {
    throw new InvalidBackupError("tooLarge");
  }
}

/** The checks that need only the archive's listing. */
export function assertExtractable(entries: ZipEntry[]): void {
  if (entries.some(({ path }) => UNSAFE_PATH_PATTERN.test(path))) {
    throw new InvalidBackupError("unsafePath");
  }
  assertWithinLimits(entries);
}

function getFileName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

/**
 * Returns the prefix of the backup's entry paths: "" as the app writes it, or a wrapping
 * "directory/" after a desktop has unzipped and zipped it again.
 */
export function findEntryPrefix(entries: ZipEntry[]): string {
  const fileNames = entries.map(({ path }) => getFileName(path));
  const [manifestEntry, secondManifestEntry] = entries.filter(
    ({ path }) => getFileName(path) === MANIFEST_PATH,
  );
  if (!manifestEntry) {
    if (fileNames.includes(DATABASE_PATH)) throw new InvalidBackupError("missingFile");
    const hasArchive = fileNames.some((name) => name.startsWith(ARCHIVE_NAME_PREFIX));
    throw new InvalidBackupError(hasArchive ? "nestedBackup" : "notBackup");
  }
  if (secondManifestEntry) throw new InvalidBackupError("nestedBackup");
  if (manifestEntry.isEncrypted) throw new InvalidBackupError("encrypted");
  if (manifestEntry.byteCount > MAX_MANIFEST_BYTE_COUNT) throw new InvalidBackupError("tooLarge");
  return manifestEntry.path.slice(0, -MANIFEST_PATH.length);
}

/** The archiver fails alike for a truncated zip and for a file of another type. */
export function classifyUnlistableFile(fileName: string): InvalidBackupReason {
  if (fileName === MANIFEST_PATH || fileName === DATABASE_PATH) return "unzippedBackup";
  const isArchiveName = /\.zip$/i.test(fileName) || fileName.startsWith(ARCHIVE_NAME_PREFIX);
  return isArchiveName ? "truncated" : "notBackup";
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (cause) {
    throw new InvalidBackupError("alteredFile", { cause });
  }
}

export function parseManifest(bytes: Uint8Array): Manifest {
  const json = parseJson(bytes);
  const header = manifestHeaderSchema.safeParse(json).data;
  if (header && header.formatVersion > FORMAT_VERSION) throw new InvalidBackupError("newerFormat");

  const { data: manifest, error } = manifestSchema.safeParse(json);
  if (!manifest) throw new InvalidBackupError("alteredFile", { cause: error });
  return manifest;
}

function isPhotoPath(path: string): boolean {
  const fileName = getFileName(path);
  return path === getPhotoEntryPath(fileName) && PHOTO_FILE_NAME_PATTERN.test(fileName);
}

/** Entries that the manifest does not list, such as ".DS_Store" and "__MACOSX/", are ignored. */
export function assertManifestFilesExist(
  manifest: Manifest,
  entries: ZipEntry[],
  entryPrefix: string,
): void {
  const paths = manifest.files.map(({ path }) => path);
  const hasOnlyKnownPaths = paths.every((path) => path === DATABASE_PATH || isPhotoPath(path));
  if (!hasOnlyKnownPaths || !paths.includes(DATABASE_PATH)) {
    throw new InvalidBackupError("alteredFile");
  }
  const entryPaths = new Set(entries.flatMap(({ path, isDirectory }) => (isDirectory ? [] : path)));
  if (!paths.every((path) => entryPaths.has(`${entryPrefix}${path}`))) {
    throw new InvalidBackupError("missingFile");
  }
}
