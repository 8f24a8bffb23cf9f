import { Directory, File, Paths } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";

import { DOCUMENTS_DIRECTORY, type FileStore } from "@/services/file-store";

function splitPath(path: string): [Directory, ...string[]] {
  const [rootName, ...segments] = path.split("/");
  return [rootName === DOCUMENTS_DIRECTORY ? Paths.document : Paths.cache, ...segments];
}

function resolveFile(path: string): File {
  return new File(...splitPath(path));
}

function resolveDirectory(path: string): Directory {
  return new Directory(...splitPath(path));
}

/** `Directory.exists` is false for a file, and `File.exists` is false for a directory. */
function resolveExisting(path: string): File | Directory | undefined {
  return [resolveFile(path), resolveDirectory(path)].find((entry) => entry.exists);
}

/** Returns the file at `path` after creating its parent directories. */
export function prepareFile(path: string): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** The plain path of a file URI, for native libraries that do not percent-decode. */
export function toNativePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ""));
}

export function createFileStore(): FileStore {
  return {
    getUri: (path) => resolveFile(path).uri,
    exists: async (path) => resolveExisting(path) !== undefined,
    async list(path) {
      const directory = resolveDirectory(path);
      // Directory.list is synchronous and creates a native object for each of thousands of photos.
      return directory.exists ? readDirectoryAsync(directory.uri) : [];
    },
    getByteCount: async (path) => resolveFile(path).size,
    getFreeByteCount: async () => Paths.availableDiskSpace,
    computeSha256: (path) => resolveFile(path).digest("SHA-256"),
    readBytes: (path) => resolveFile(path).bytes(),
    writeBytes: async (path, bytes) => prepareFile(path).write(bytes),
    createDirectory: async (path) =>
      resolveDirectory(path).create({ intermediates: true, idempotent: true }),
    copy: async (sourcePath, targetPath) => resolveFile(sourcePath).copy(prepareFile(targetPath)),
    async move(sourcePath, targetPath) {
      // expo-file-system would nest the source inside an existing target directory.
      if (resolveExisting(targetPath)) throw new Error(`targetPath ${targetPath} already exists.`);
      const targetFile = prepareFile(targetPath);
      const sourceDirectory = resolveDirectory(sourcePath);
      if (sourceDirectory.exists) await sourceDirectory.move(resolveDirectory(targetPath));
      else await resolveFile(sourcePath).move(targetFile);
    },
    remove: async (path) => resolveExisting(path)?.delete(),
  };
}
