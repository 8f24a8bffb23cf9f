import { verifyOwner } from "@/features/app-lock/lib/verify-owner";
import { CACHE_DIRECTORY } from "@/services/file-store";
import {
  getActiveGeneration,
  getPhotosDirectory,
  getRecordSetDirectory,
  listPreservedGenerations,
  removePreservedRecordSet,
} from "@/services/record-set";
import type { Store } from "@/services/store";

import { removeTemporaryPath } from "./backup-archive";

/** A record set that failed to open, and that a restore or a new start replaced. */
export interface PreservedRecordSet {
  generation: number;
  photoCount: number;
}

/** Oldest first. */
export async function listPreservedRecordSets({ files }: Store): Promise<PreservedRecordSet[]> {
  const generations = await listPreservedGenerations(files, await getActiveGeneration(files));
  return Promise.all(
    generations
      .sort((first, second) => first - second)
      .map(async (generation) => {
        const photoNames = await files.list(getPhotosDirectory(getRecordSetDirectory(generation)));
        return { generation, photoCount: photoNames.length };
      }),
  );
}

function getArchivePath(generation: number): string {
  return `${CACHE_DIRECTORY}/Wardbook-set-aside-records-${generation}.zip`;
}

/** Shares the record set's files as they are, in a zip file that has no manifest. */
export async function sharePreservedRecordSet(store: Store, generation: number): Promise<void> {
  // The set's own app lock setting is unreadable, so it is assumed to be on.
  if (!(await verifyOwner(store.deviceAuthenticator, "Share the set-aside records"))) return;

  const path = getArchivePath(generation);
  try {
    await store.zipArchiver.create(getRecordSetDirectory(generation), path);
  } catch (error) {
    await removeTemporaryPath(store.files, path);
    throw error;
  }
  await store.shareSheet.share(path, "zip");
}

/** Also deletes the zip file that sharing left in the cache. */
export async function deletePreservedRecordSet(
  { files }: Store,
  generation: number,
): Promise<void> {
  await removePreservedRecordSet(files, generation);
  await removeTemporaryPath(files, getArchivePath(generation));
}
