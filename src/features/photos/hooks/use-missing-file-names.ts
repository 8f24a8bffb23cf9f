import { useStoreQuery } from "@/services/store-queries";

import type { PhotoValue } from "../lib/photo-schema";
import { getPhotoPath } from "../repositories/photo-files";

export function useMissingFileNames(photos: PhotoValue[]): string[] {
  const fileNames = photos.map((photo) => photo.fileName);
  const { data = [] } = useStoreQuery(
    ["missing-photos", fileNames],
    async (store) => {
      const existence = await Promise.all(
        fileNames.map((name) => store.files.exists(getPhotoPath(store, name))),
      );
      return fileNames.filter((_, index) => !existence[index]);
    },
    { staleTime: "static", gcTime: 0 },
  );
  return data;
}
