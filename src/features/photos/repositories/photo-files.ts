import { inArray } from "drizzle-orm";

import { photos } from "@/lib/db/schema";
import { getPhotosDirectory } from "@/services/record-set";
import { type Store, getTimestamp } from "@/services/store";

import type { PhotoValue } from "../lib/photo-schema";

const MAX_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 0.8;

export function getPhotoPath(store: Store, fileName: string): string {
  return `${getPhotosDirectory(store.recordSetDirectory)}/${fileName}`;
}

/** Stores a picked image as a JPEG without location tags, and deletes the picker's copy. */
export async function importPhoto(store: Store, sourceUri: string): Promise<PhotoValue> {
  const id = store.createId();
  const fileName = `${id}.jpg`;
  try {
    const size = await store.imageProcessor.writeJpeg({
      sourceUri,
      outputPath: getPhotoPath(store, fileName),
      maxEdge: MAX_EDGE_PIXELS,
      quality: JPEG_QUALITY,
    });
    return { id, fileName, ...size, takenAt: getTimestamp(store) };
  } finally {
    await store.photoPicker.deleteCopy(sourceUri);
  }
}

/**
 * Deletes the files of `candidates` that have no row. It runs after a commit, so it never rejects:
 * the write has succeeded, and start-up deletes any file that remains.
 */
export async function deleteUnreferencedPhotos(
  store: Store,
  candidates: PhotoValue[],
): Promise<void> {
  if (candidates.length === 0) return;
  const fileNames = new Set(candidates.map((photo) => photo.fileName));
  try {
    const referencedRows = await store.database.read((session) =>
      session
        .select()
        .from(photos)
        .where(inArray(photos.fileName, [...fileNames])),
    );
    for (const row of referencedRows) fileNames.delete(row.fileName);
    for (const fileName of fileNames) await store.files.remove(getPhotoPath(store, fileName));
  } catch {
    return;
  }
}
