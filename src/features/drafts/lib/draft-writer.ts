import type { PhotoValue } from "@/features/photos/lib/photo-schema";
import { deleteUnreferencedPhotos } from "@/features/photos/repositories/photo-files";
import type { Draft } from "@/lib/db/schema";
import type { Store } from "@/services/store";

import { deleteDraft, getFormPhotos, saveDraft } from "../repositories/draft-repository";

const WRITE_DELAY_MS = 500;

export interface DraftIdentity<Values> extends Pick<Draft, "id" | "periodId" | "href"> {
  /** The noun in "You have an unsaved visit". A function derives it from the form's values. */
  label: string | ((values: Values) => string);
}

/** No method rejects: a draft is a safeguard, and the form's own save reports storage errors. */
export interface DraftWriter {
  /** Schedules a write of the form's current values. */
  scheduleWrite: () => void;
  write: () => Promise<void>;
  /** Deletes the draft, and every photo that the form ever held and no saved record has. */
  clear: () => Promise<void>;
  /** Clears the draft and stops writing, because a closing form can still receive events. */
  discard: () => Promise<void>;
}

export function createDraftWriter<Values extends Draft["formValues"]>(
  store: Store,
  identity: DraftIdentity<Values>,
  getFormValues: () => Values,
): DraftWriter {
  const photosById = new Map<string, PhotoValue>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDiscarded = false;

  function trackPhotos() {
    for (const photo of getFormPhotos(getFormValues())) photosById.set(photo.id, photo);
  }

  async function write() {
    clearTimeout(timer);
    if (isDiscarded) return;
    const formValues = getFormValues();
    const label = typeof identity.label === "string" ? identity.label : identity.label(formValues);
    await saveDraft(store, { ...identity, label, formValues }).catch(() => undefined);
  }

  async function deleteDraftAndPhotos() {
    clearTimeout(timer);
    // The photos stay when the row does, because the draft still references them.
    await deleteDraft(store, identity.id)
      .then(() => deleteUnreferencedPhotos(store, [...photosById.values()]))
      .catch(() => undefined);
  }

  trackPhotos();
  return {
    write,
    scheduleWrite() {
      trackPhotos();
      clearTimeout(timer);
      // A photo import can complete between the discard and the unmount.
      if (isDiscarded) void deleteDraftAndPhotos();
      else timer = setTimeout(() => void write(), WRITE_DELAY_MS);
    },
    async clear() {
      if (!isDiscarded) await deleteDraftAndPhotos();
    },
    discard() {
      isDiscarded = true;
      return deleteDraftAndPhotos();
    },
  };
}
