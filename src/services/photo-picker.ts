/** `uris` is empty when the user cancels. */
export type PhotoPickResult = { status: "completed"; uris: string[] } | { status: "denied" };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  /** Returns at most `maxCount` URIs; `maxCount` must be at least 1. */
  choosePhotos(maxCount: number): Promise<PhotoPickResult>;
  /** The photos of a pick during which Android destroyed the app. */
  getPendingUris(): Promise<string[]>;
  /** Deletes the picker's temporary copy, which still has its location tags. */
  deleteCopy(uri: string): Promise<void>;
}
