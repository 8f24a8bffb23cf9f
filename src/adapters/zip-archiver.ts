import { BEST_SPEED, listContents, unzip, zip } from "react-native-zip-archive";

import { StorageFullError } from "@/lib/errors";
import type { FileStore } from "@/services/file-store";
import type { ZipArchiver } from "@/services/zip-archiver";

/** iOS reports a failed write with this message and without the system's reason. */
const IOS_WRITE_FAILURE_MESSAGE = "failed to write extracted file";

export function createZipArchiver(files: FileStore): ZipArchiver {
  // The library strips "file://" but does not percent-decode the rest.
  const getNativePath = (path: string) => decodeURIComponent(files.getUri(path));

  return {
    async create(sourceDirectory, archivePath) {
      // Android appends to an existing archive.
      await files.remove(archivePath);
      await files.createDirectory(archivePath.slice(0, archivePath.lastIndexOf("/")));
      // Nearly all of the bytes are JPEG data, which a higher level does not shrink.
      await zip(getNativePath(sourceDirectory), getNativePath(archivePath), BEST_SPEED);
    },
    async listEntries(archivePath) {
      const entries = await listContents(getNativePath(archivePath));
      return entries.map(({ path, size, isDirectory }) => ({ path, byteCount: size, isDirectory }));
    },
    async extract(archivePath, targetDirectory) {
      await unzip(getNativePath(archivePath), getNativePath(targetDirectory)).catch(
        (cause: Error) => {
          throw cause.message === IOS_WRITE_FAILURE_MESSAGE
            ? new StorageFullError({ cause })
            : cause;
        },
      );
    },
  };
}
