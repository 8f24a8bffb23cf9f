import { DOCUMENTS_DIRECTORY, type FileStore } from "./file-store";

/**
 * A record set is a directory "records-<generation>" with a database and its photos. The highest
 * generation is active, so one directory rename replaces all records atomically.
 */
const RECORD_SET_PATTERN = /^records-(\d+)$/;

/** Holds uncommitted record sets. It is on the same volume as the active one, for the rename. */
export const STAGING_DIRECTORY = `${DOCUMENTS_DIRECTORY}/staging`;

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

/**
 * Has one empty subdirectory for each older generation that must not be deleted. The markers are
 * inside the newer record set so that they take effect in the same rename as it does.
 */
function getMarkerDirectory(recordSetDirectory: string): string {
  return `${recordSetDirectory}/preserved-generations`;
}

async function listGenerations(files: FileStore): Promise<number[]> {
  const names = await files.list(DOCUMENTS_DIRECTORY);
  return names.flatMap((name) => RECORD_SET_PATTERN.exec(name)?.[1] ?? []).map(Number);
}

export async function getActiveGeneration(files: FileStore): Promise<number> {
  return Math.max(1, ...(await listGenerations(files)));
}

export async function listPreservedGenerations(
  files: FileStore,
  generation: number,
): Promise<number[]> {
  return (await files.list(getMarkerDirectory(getRecordSetDirectory(generation)))).map(Number);
}

/**
 * Makes `stagedDirectory` the active record set. Unless `isActiveSetReadable`, every existing
 * record set is preserved.
 */
export async function commitRecordSet(
  files: FileStore,
  stagedDirectory: string,
  { isActiveSetReadable }: { isActiveSetReadable: boolean },
): Promise<void> {
  const activeGeneration = await getActiveGeneration(files);
  const preservedGenerations = isActiveSetReadable
    ? await listPreservedGenerations(files, activeGeneration)
    : await listGenerations(files);
  for (const generation of preservedGenerations) {
    await files.createDirectory(`${getMarkerDirectory(stagedDirectory)}/${generation}`);
  }

  const targetDirectory = getRecordSetDirectory(activeGeneration + 1);
  try {
    await files.move(stagedDirectory, targetDirectory);
  } catch (error) {
    // Android falls back to copying when a rename fails, and a partial copy must not become active.
    await files.remove(targetDirectory);
    throw error;
  }
}

/** Activates a record set without markers, which supersedes the preserved ones too. */
export async function commitEmptyRecordSet(files: FileStore): Promise<void> {
  await files.createDirectory(getRecordSetDirectory((await getActiveGeneration(files)) + 1));
}

export async function removeSupersededRecordSets(files: FileStore): Promise<void> {
  const activeGeneration = await getActiveGeneration(files);
  const preservedGenerations = await listPreservedGenerations(files, activeGeneration);
  for (const generation of await listGenerations(files)) {
    if (generation < activeGeneration && !preservedGenerations.includes(generation)) {
      await files.remove(getRecordSetDirectory(generation));
    }
  }
}

/** Removing the marker is the commit point. Start-up repeats a deletion that fails after it. */
export async function removePreservedRecordSet(
  files: FileStore,
  generation: number,
): Promise<void> {
  const activeDirectory = getRecordSetDirectory(await getActiveGeneration(files));
  await files.remove(`${getMarkerDirectory(activeDirectory)}/${generation}`);
  await removeSupersededRecordSets(files).catch(() => undefined);
}
