export interface ZipEntry {
  /** As written in the archive, so not yet safe to use as a path. */
  path: string;
  /** Uncompressed. */
  byteCount: number;
  isDirectory: boolean;
  isEncrypted?: boolean;
}

/** All paths are FileStore paths. */
export interface ZipArchiver {
  /** The contents of `sourceDirectory` become the root of the archive. */
  create(sourceDirectory: string, archivePath: string): Promise<void>;
  /** Rejects when `archivePath` is not a complete zip file. */
  listEntries(archivePath: string): Promise<ZipEntry[]>;
  extract(archivePath: string, targetDirectory: string): Promise<void>;
}
