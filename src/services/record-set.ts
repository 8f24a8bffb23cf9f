import { DOCUMENTS_DIRECTORY, type FileStore } from "./file-store";

/**
 * A record set is a directory "records-<generation>" with a database and its photos. The highest
 * generation is active, so one directory rename replaces all records atomically.
 */
const RECORD_SET_PATTERN = /^records-(\d+)$/;

export function getRecordSetDirectory(generation: number): string {
  return `${DOCUMENTS_DIRECTORY}/records-${generation}`;
}

export function getDatabasePath(recordSetDirectory: string): string {
  return `${recordSetDirectory}/wardbook.db`;
}

export function getPhotosDirectory(recordSetDirectory: string): string {
  return `${recordSetDirectory}/photos`;
}

export function getReportsDirectory(recordSetDirectory: string): string {
  return `${recordSetDirectory}/reports`;
}

export async function getActiveGeneration(files: FileStore): Promise<number> {
  const names = await files.list(DOCUMENTS_DIRECTORY);
  return Math.max(1, ...names.map((name) => Number(RECORD_SET_PATTERN.exec(name)?.[1] ?? 0)));
}
