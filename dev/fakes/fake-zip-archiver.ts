import { unzipSync, zipSync } from "fflate";

import type { FileStore } from "@/services/file-store";
import type { ZipArchiver, ZipEntry } from "@/services/zip-archiver";

/** Reads and writes real zip files, in memory. */
export function createFakeZipArchiver(files: FileStore): ZipArchiver {
  async function readTree(path: string, entryPath: string): Promise<[string, Uint8Array][]> {
    const names = await files.list(path);
    if (names.length === 0) {
      // FileStore lists no names for a file or an empty directory, and can read only the file.
      const bytes = await files.readBytes(path).catch(() => null);
      return bytes ? [[entryPath, bytes]] : [];
    }
    const entries = [];
    for (const name of names) {
      entries.push(
        ...(await readTree(`${path}/${name}`, entryPath ? `${entryPath}/${name}` : name)),
      );
    }
    return entries;
  }

  return {
    async create(sourceDirectory, archivePath) {
      const entries = Object.fromEntries(await readTree(sourceDirectory, ""));
      await files.writeBytes(archivePath, zipSync(entries, { level: 0 }));
    },
    async listEntries(archivePath) {
      const entries: ZipEntry[] = [];
      unzipSync(await files.readBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({ path: name, byteCount: originalSize, isDirectory: name.endsWith("/") });
          return false;
        },
      });
      return entries;
    },
    async extract(archivePath, targetDirectory) {
      for (const [path, bytes] of Object.entries(unzipSync(await files.readBytes(archivePath)))) {
        if (!path.endsWith("/")) await files.writeBytes(`${targetDirectory}/${path}`, bytes);
      }
    },
  };
}
