import { delMany, entries, set, setMany } from "idb-keyval";

import { StorageFullError } from "@/lib/errors";
import type { FileStore } from "@/services/file-store";

import { getPreviewState } from "./preview-state";

const FREE_BYTE_COUNT = 64 * 1024 ** 3;

/** An explicitly created directory is an entry whose value is null. */
type FileContent = Uint8Array<ArrayBuffer> | null;

export function assertFreeStorage(): void {
  if (getPreviewState().isStorageFull) throw new StorageFullError();
}

/** Files in memory, written through to IndexedDB. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const contents = new Map(await entries<string, FileContent>());
  const objectUrls = new WeakMap<Uint8Array, string>();

  const listTree = (root: string) =>
    [...contents.keys()].filter((path) => path === root || path.startsWith(`${root}/`));

  function getBytes(path: string) {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`No file exists at path ${path}.`);
    return bytes;
  }

  async function storeContent(path: string, content: FileContent) {
    contents.set(path, content);
    await set(path, content);
  }

  const files: FileStore = {
    getUri(path) {
      const bytes = contents.get(path);
      if (!bytes) return "data:,";
      const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes]));
      objectUrls.set(bytes, url);
      return url;
    },
    exists: async (path) => contents.has(path) || listTree(path).length > 0,
    async list(directory) {
      const names = listTree(directory).map((path) =>
        path.slice(directory.length + 1).replace(/\/.*/, ""),
      );
      return [...new Set(names)].filter(Boolean);
    },
    getByteCount: async (path) => getBytes(path).length,
    getFreeByteCount: async () => (getPreviewState().isStorageFull ? 0 : FREE_BYTE_COUNT),
    async computeSha256(path) {
      const digest = new Uint8Array(await crypto.subtle.digest("SHA-256", getBytes(path)));
      return Array.from(digest, (byte) => byte.toString(16).padStart(2, "0")).join("");
    },
    readBytes: async (path) => getBytes(path),
    async writeBytes(path, bytes) {
      assertFreeStorage();
      await storeContent(path, new Uint8Array(bytes));
    },
    createDirectory: (path) => storeContent(path, null),
    copy: async (sourcePath, targetPath) => files.writeBytes(targetPath, getBytes(sourcePath)),
    async move(sourcePath, targetPath) {
      const movedEntries = listTree(sourcePath).map((path): [string, FileContent] => [
        targetPath + path.slice(sourcePath.length),
        contents.get(path) ?? null,
      ]);
      for (const [path, content] of movedEntries) contents.set(path, content);
      await setMany(movedEntries);
      await files.remove(sourcePath);
    },
    async remove(root) {
      const paths = listTree(root);
      for (const path of paths) contents.delete(path);
      await delMany(paths);
    },
  };
  return files;
}
