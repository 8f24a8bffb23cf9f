export type SharedFileType = "pdf" | "csv" | "zip";

export interface ShareSheet {
  /** Resolves in the same way whether the user shares the file at `path` or cancels. */
  share(path: string, fileType: SharedFileType): Promise<void>;
}
