import { BEST_SPEED, listContents, unzip, zip } from "react-native-zip-archive";

import { StorageFullError } from "@/lib/errors";
import type { FileStore } from "@/services/file-store";
import type { ZipArchiver } from "@/services/zip-archiver";

import { prepareFile, toNativePath } from "./file-store";

/** iOS reports a failed write with this message and without the system's reason. */
const IOS_WRITE_FAILURE_MESSAGE = "failed to write extracted file";

function rethrowExtractionError(cause: Error): never {
  throw cause.message === IOS_WRITE_FAILURE_MESSAGE ? new StorageFullError({ cause }) : cause;
}

export function createZipArchiver(files: FileStore): ZipArchiver {
  const getNativePath = (path: string) => toNativePath(files.getUri(path));

  return {
    async create(sourceDirectory, archivePath) {
      // Android appends to an existing archive.
      await files.remove(archivePath);
      const targetPath = toNativePath(prepareFile(archivePath).uri);
      // Nearly all of the bytes are JPEG data, which a higher level does not shrink.
      await zip(getNativePath(sourceDirectory), targetPath, BEST_SPEED);
    },
    async listEntries(archivePath) {
      const entries = await listContents(getNativePath(archivePath));
      return entries.map(({ path, size, isDirectory, isEncrypted }) => ({
        path,
        byteCount: size,
        isDirectory,
        isEncrypted,
      }));
    },
    async extract(archivePath, targetDirectory) {
      await unzip(getNativePath(archivePath), getNativePath(targetDirectory)).catch(
        rethrowExtractionError,
      );
    },
  };
}
