import { type SharingOptions, shareAsync } from "expo-sharing";

import type { FileStore } from "@/services/file-store";
import type { ShareSheet, SharedFileType } from "@/services/share-sheet";

/** Android reads `mimeType`, and iOS reads `UTI`. */
const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
};

export function createShareSheet(files: Pick<FileStore, "getUri">): ShareSheet {
  let pendingShare: Promise<void> | null = null;
  return {
    // A second tap joins the open sheet: Android rejects a concurrent call, and iOS never settles it.
    share(path, fileType) {
      pendingShare ??= shareAsync(files.getUri(path), SHARING_OPTIONS[fileType]).finally(() => {
        pendingShare = null;
      });
      return pendingShare;
    },
  };
}
