import { Platform } from "react-native";

import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { DocumentPicker } from "@/services/document-picker";
import { CACHE_DIRECTORY, type FileStore } from "@/services/file-store";

import { prepareFile } from "./file-store";

export function createDocumentPicker(files: FileStore): DocumentPicker {
  async function importFile(source: File, path: string): Promise<number> {
    try {
      await source.copy(prepareFile(path));
      return await files.getByteCount(path);
    } catch (error) {
      await files.remove(path);
      throw error;
    }
  }

  return {
    async pick(maxByteCount) {
      // The picker's own copy runs on the main thread, and before the size is known.
      const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
      const asset = assets?.[0];
      if (!asset) return null;

      const source = new File(asset.uri);
      const path = `${CACHE_DIRECTORY}/picked/${randomUUID()}`;
      // An Android provider can omit the size, which is then known only after the copy.
      const reportedByteCount = asset.size ?? 0;
      try {
        const byteCount =
          reportedByteCount > maxByteCount ? reportedByteCount : await importFile(source, path);
        return { name: asset.name, byteCount, path };
      } finally {
        // iOS returns a temporary copy. Android returns the user's own file, which must remain.
        if (Platform.OS === "ios") source.delete();
      }
    },
  };
}
