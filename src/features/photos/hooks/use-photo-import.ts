import { useEffect, useRef, useState } from "react";

import { useIsMutating, useMutation } from "@tanstack/react-query";

import { useStore } from "@/services/services-context";

import type { PhotoValue } from "../lib/photo-schema";
import { deleteUnreferencedPhotos, importPhoto } from "../repositories/photo-files";

export type PhotoSource = "camera" | "library";

const MUTATION_KEY = ["photo-import"];
const NO_DENIED_SOURCES: Record<PhotoSource, boolean> = { camera: false, library: false };

interface ImportRequest {
  source: PhotoSource;
  maxCount: number;
  /** Called for each stored photo, so those before a failure are kept. */
  onImported: (photo: PhotoValue) => void;
}

export function useIsImportingPhotos(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

/** `onBeforePick` must persist the form, because Android can destroy the app during a pick. */
export function usePhotoImport(onBeforePick: () => Promise<void>) {
  const store = useStore();
  const [deniedSources, setDeniedSources] = useState(NO_DENIED_SOURCES);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const { mutate, isPending, error } = useMutation({
    mutationKey: MUTATION_KEY,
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
        await importPhoto(store, uri).then(
          // The field unmounts when its form closes or its disbursement becomes a receipt.
          (photo) =>
            isMountedRef.current ? onImported(photo) : deleteUnreferencedPhotos(store, [photo]),
          (failure) => failures.push(failure),
        );
      }
      if (failures.length > 0) throw failures[0];
    },
  });

  return { importPhotos: mutate, isImporting: isPending, importError: error, deniedSources };
}
