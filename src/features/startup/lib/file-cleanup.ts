import { isDatabaseIntact } from "@/features/backup/repositories/backup-database";
import { getFormPhotos, selectDrafts } from "@/features/drafts/repositories/draft-repository";
import { getPhotoPath } from "@/features/photos/repositories/photo-files";
import { deleteUnreferencedReports } from "@/features/report/repositories/report-repository";
import type { Session } from "@/lib/db/database";
import { photos } from "@/lib/db/schema";
import { CACHE_DIRECTORY, type FileStore } from "@/services/file-store";
import {
  STAGING_DIRECTORY,
  getPhotosDirectory,
  removeSupersededRecordSets,
} from "@/services/record-set";
import type { Store } from "@/services/store";

/**
 * Where expo-image-picker, expo-image-manipulator and expo-print write. A killed process leaves
 * worksheets there, and original photos with their location data.
 */
const LIBRARY_CACHE_DIRECTORIES = ["cache/ImagePicker", "cache/ImageManipulator", "cache/Print"];

/** Never rejects: the next launch repeats it. */
export async function removeTemporaryFiles(files: FileStore): Promise<void> {
  await Promise.allSettled([files.remove(CACHE_DIRECTORY), files.remove(STAGING_DIRECTORY)]);
}

async function selectReferencedFileNames(session: Session): Promise<Set<string>> {
  const savedPhotos = await session.select({ fileName: photos.fileName }).from(photos);
  const draftPhotos = (await selectDrafts(session)).flatMap(({ formValues }) =>
    getFormPhotos(formValues),
  );
  return new Set([...savedPhotos, ...draftPhotos].map(({ fileName }) => fileName));
}

async function removeUnreferencedPhotos(store: Store): Promise<void> {
  // Listed first, so that a photo which is imported during the cleanup is not a candidate.
  const storedNames = await store.files.list(getPhotosDirectory(store.recordSetDirectory));
  const referencedNames = await store.database.read(selectReferencedFileNames);
  const unreferencedNames = storedNames.filter((fileName) => !referencedNames.has(fileName));
  // A damaged index can omit rows without an error.
  if (unreferencedNames.length === 0 || !(await store.database.read(isDatabaseIntact))) return;
  for (const fileName of unreferencedNames) await store.files.remove(getPhotoPath(store, fileName));
}

/**
 * Deletes unreferenced photos and PDFs, superseded record sets and the libraries' cached copies.
 * It must start after attachPendingPhotos and before a form can import a photo, and can finish in
 * the background. Never rejects: the next launch repeats it.
 */
export async function removeUnreferencedFiles(store: Store): Promise<void> {
  await Promise.allSettled([
    removeUnreferencedPhotos(store),
    deleteUnreferencedReports(store),
    removeSupersededRecordSets(store.files),
    ...LIBRARY_CACHE_DIRECTORIES.map((directory) => store.files.remove(directory)),
  ]);
}
