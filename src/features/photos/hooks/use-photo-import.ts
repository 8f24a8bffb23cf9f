import { useState } from "react";

import { useMutation } from "@tanstack/react-query";

import { useStore } from "@/services/services-context";

import type { PhotoValue } from "../lib/photo-schema";
import { importPhoto } from "../repositories/photo-files";

export type PhotoSource = "camera" | "library";

const NO_DENIED_SOURCES: Record<PhotoSource, boolean> = { camera: false, library: false };

interface ImportRequest {
  source: PhotoSource;
  maxCount: number;
  /** Called for each stored photo, so those before a failure are kept. */
  onImported: (photo: PhotoValue) => void;
}

/** `onBeforePick` must persist the form, because Android can destroy the app during a pick. */
export function usePhotoImport(onBeforePick: () => Promise<void>) {
  const store = useStore();
  const [deniedSources, setDeniedSources] = useState(NO_DENIED_SOURCES);

  const { mutate, isPending, error } = useMutation({
    async mutationFn({ source, maxCount, onImported }: ImportRequest) {
      await onBeforePick();
      const { photoPicker } = store;
      const result = await (source === "camera"
        ? photoPicker.takePhoto()
        : photoPicker.choosePhotos(maxCount));
      if (result.status === "denied") {
        setDeniedSources((current) => ({ ...current, [source]: true }));
        return;
      }
      setDeniedSources(NO_DENIED_SOURCES);

      // One at a time, because each decoded photo takes tens of megabytes.
      const failures: unknown[] = [];
      for (const uri of result.uris) {
        await importPhoto(store, uri).then(onImported, (failure) => failures.push(failure));
      }
      if (failures.length > 0) throw failures[0];
    },
  });

  return { importPhotos: mutate, isImporting: isPending, importError: error, deniedSources };
}
