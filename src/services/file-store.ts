/** Persistent, app-private storage. */
export const DOCUMENTS_DIRECTORY = "documents";
/** Temporary files. The system can delete them, and the app deletes them at start-up. */
export const CACHE_DIRECTORY = "cache/wardbook";

/**
 * A path is relative, separated by "/", and starts with DOCUMENTS_DIRECTORY or CACHE_DIRECTORY.
 * Absolute locations are never stored, because the iOS container moves on each app update.
 * Operations that create a file or directory also create its parents.
 */
export interface FileStore {
  /** The current URI of `path`, for image views and native modules. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  /** The names of the entries in `directory`; empty when it does not exist. */
  list(directory: string): Promise<string[]>;
  getByteCount(path: string): Promise<number>;
  getFreeByteCount(): Promise<number>;
  /** Lowercase hexadecimal. The file's bytes do not enter JavaScript memory. */
  computeSha256(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  createDirectory(path: string): Promise<void>;
  /** Copies one file. `targetPath` must not exist. */
  copy(sourcePath: string, targetPath: string): Promise<void>;
  /** Renames a file or directory. `targetPath` must not exist. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  remove(path: string): Promise<void>;
}
