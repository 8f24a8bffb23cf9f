import { desc, eq } from "drizzle-orm";

import {
  MAX_PHOTO_COUNT,
  type PhotoValue,
  photoListSchema,
} from "@/features/photos/lib/photo-schema";
import { deleteUnreferencedPhotos, importPhoto } from "@/features/photos/repositories/photo-files";
import type { Session } from "@/lib/db/database";
import { type Draft, drafts } from "@/lib/db/schema";
import { type Store, getTimestamp } from "@/services/store";

/** A form that has photos keeps them in a field named `photos`. */
export function getFormPhotos(formValues: Draft["formValues"]): PhotoValue[] {
  return photoListSchema.safeParse(formValues.photos).data ?? [];
}

/** Latest first. */
export function selectDrafts(session: Session): Promise<Draft[]> {
  return session.select().from(drafts).orderBy(desc(drafts.updatedAt));
}

/** Skips the first-run drafts, which have no period and which their own screens restore. */
export async function getLatestDraft(store: Store): Promise<Draft | null> {
  const rows = await store.database.read(selectDrafts);
  return rows.find((row) => row.periodId !== null) ?? null;
}

export function getDraft(store: Store, id: string): Promise<Draft | undefined> {
  return store.database.read((session) =>
    session.select().from(drafts).where(eq(drafts.id, id)).get(),
  );
}

export async function saveDraft(store: Store, draft: Omit<Draft, "updatedAt">): Promise<void> {
  const row = { ...draft, updatedAt: getTimestamp(store) };
  await store.database.write((session) =>
    session.insert(drafts).values(row).onConflictDoUpdate({ target: drafts.id, set: row }),
  );
}

/** Also deletes the draft's photos, except those that a saved record has. */
export async function deleteDraft(store: Store, id: string): Promise<void> {
  const deletedRows = await store.database.write((session) =>
    session.delete(drafts).where(eq(drafts.id, id)).returning(),
  );
  await deleteUnreferencedPhotos(
    store,
    deletedRows.flatMap((row) => getFormPhotos(row.formValues)),
  );
}

/**
 * Adds the photos of a pick during which Android destroyed the app to the form that opened the
 * picker, which is the latest draft. A failure here must not stop the app from starting.
 */
export async function attachPendingPhotos(store: Store): Promise<void> {
  try {
    for (const uri of await store.photoPicker.getPendingUris()) {
      const draft = await getLatestDraft(store);
      const photos = draft ? getFormPhotos(draft.formValues) : [];
      if (!draft || photos.length >= MAX_PHOTO_COUNT) {
        await store.photoPicker.deleteCopy(uri);
        continue;
      }
      const formValues = {
        ...draft.formValues,
        photos: [...photos, await importPhoto(store, uri)],
      };
      await saveDraft(store, { ...draft, formValues });
    }
  } catch {
    return;
  }
}
