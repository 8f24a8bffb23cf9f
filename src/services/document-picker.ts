export interface PickedDocument {
  /** For display only. */
  name: string;
  byteCount: number;
  /** A FileStore path under CACHE_DIRECTORY. The caller deletes the file. */
  path: string;
}

export interface DocumentPicker {
  /**
   * Accepts a file of any type. Resolves with null when the user cancels. A file larger than
   * `maxByteCount` is not copied, so check `byteCount` before reading `path`.
   */
  pick(maxByteCount: number): Promise<PickedDocument | null>;
}
