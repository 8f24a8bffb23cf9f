import type { ZipEntry } from "@/services/zip-archiver";

import { InvalidBackupError } from "./backup-errors";
import {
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
  const manifestEntries = entries.filter(({ path }) => path === MANIFEST_PATH);
  if (manifestEntries.length === 0) {
    const hasDatabase = entries.some(({ path }) => path === DATABASE_PATH);
    throw new InvalidBackupError(hasDatabase ? "missingFile" : "notBackup");
  }
  if (sumByteCounts(manifestEntries) > MAX_MANIFEST_BYTE_COUNT) {
    throw new InvalidBackupError("tooLarge");
  }
  assertWithinLimits(entries);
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
  const fileName = path.slice(path.lastIndexOf("/") + 1);
  return path === getPhotoEntryPath(fileName) && PHOTO_FILE_NAME_PATTERN.test(fileName);
}

/** An extra entry is refused too: SQLite would apply a "wardbook.db-journal" to the database. */
export function assertEntriesMatchManifest(entries: ZipEntry[], manifest: Manifest): void {
  const actualPaths = new Set(entries.flatMap((entry) => (entry.isDirectory ? [] : entry.path)));
  const expectedPaths = new Set(manifest.files.map(({ path }) => path));
  actualPaths.delete(MANIFEST_PATH);

  if ([DATABASE_PATH, ...expectedPaths].some((path) => !actualPaths.has(path))) {
    throw new InvalidBackupError("missingFile");
  }
  for (const path of actualPaths) {
    const isAllowed = path === DATABASE_PATH || isPhotoPath(path);
    if (!isAllowed || !expectedPaths.has(path)) throw new InvalidBackupError("alteredFile");
  }
}
