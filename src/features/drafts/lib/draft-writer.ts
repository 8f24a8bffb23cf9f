import type { PhotoValue } from "@/features/photos/lib/photo-schema";
import { deleteUnreferencedPhotos } from "@/features/photos/repositories/photo-files";
import type { Draft } from "@/lib/db/schema";
import type { Store } from "@/services/store";

import { deleteDraft, getFormPhotos, saveDraft } from "../repositories/draft-repository";

const WRITE_DELAY_MS = 500;

export type DraftIdentity = Omit<Draft, "formValues" | "updatedAt">;

/** No method rejects: a draft is a safeguard, and the form's own save reports storage errors. */
export interface DraftWriter {
  /** Schedules a write of the form's current values. */
  scheduleWrite: () => void;
  write: () => Promise<void>;
  /** Deletes the draft, and every photo that the form ever held and no saved record has. */
  discard: () => Promise<void>;
}

export function createDraftWriter(
  store: Store,
  identity: DraftIdentity,
  getFormValues: () => Draft["formValues"],
): DraftWriter {
  const photosById = new Map<string, PhotoValue>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function trackPhotos() {
    for (const photo of getFormPhotos(getFormValues())) photosById.set(photo.id, photo);
  }

  async function write() {
    clearTimeout(timer);
    await saveDraft(store, { ...identity, formValues: getFormValues() }).catch(() => undefined);
  }

  trackPhotos();
  return {
    write,
    scheduleWrite() {
      trackPhotos();
      clearTimeout(timer);
      timer = setTimeout(() => void write(), WRITE_DELAY_MS);
    },
    async discard() {
      clearTimeout(timer);
      // The photos stay when the row does, because the draft still references them.
      await deleteDraft(store, identity.id)
        .then(() => deleteUnreferencedPhotos(store, [...photosById.values()]))
        .catch(() => undefined);
    },
  };
}
