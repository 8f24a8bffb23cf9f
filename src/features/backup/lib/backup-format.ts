import { z } from "zod";

export const FORMAT_VERSION = 1;
export const ARCHIVE_NAME_PREFIX = "Wardbook-backup";
export const MANIFEST_PATH = "wardbook-manifest.json";
export const DATABASE_PATH = "wardbook.db";

/** Ten usual years are about 7,000 photos and 4 GB. */
export const MAX_BACKUP_BYTE_COUNT = 20_000_000_000;
export const MAX_BACKUP_FILE_COUNT = 50_000;
/** The manifest is read into memory. At MAX_BACKUP_FILE_COUNT it is about 10 MB. */
export const MAX_MANIFEST_BYTE_COUNT = 20_000_000;

export const PHOTO_FILE_NAME_PATTERN = /^[\w-]+\.jpg$/;

const countSchema = z.int().nonnegative();

const countsSchema = z.object({
  periods: countSchema,
  transactions: countSchema,
  visits: countSchema,
  decisions: countSchema,
  conditionEntries: countSchema,
  /** Rows, which includes photos whose file was missing when the backup was created. */
  photos: countSchema,
});

/** The part of the manifest that every format version has. */
export const manifestHeaderSchema = z.object({ formatVersion: z.int().positive() });

export const manifestSchema = manifestHeaderSchema.extend({
  appVersion: z.string(),
  createdAt: z.iso.datetime(),
  counts: countsSchema,
  files: z.array(z.object({ path: z.string(), byteCount: countSchema, sha256: z.string() })),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestFile = Manifest["files"][number];
export type RowCounts = Manifest["counts"];

export function getPhotoEntryPath(fileName: string): string {
  return `photos/${fileName}`;
}

export function sumByteCounts(items: { byteCount: number }[]): number {
  return items.reduce((total, { byteCount }) => total + byteCount, 0);
}
