import type { PhotoPicker } from "@/services/photo-picker";

export interface PhotoSources {
  capture(): Promise<string>;
  choose(maxCount: number): Promise<string[]>;
  deleteCopy(uri: string): Promise<void>;
}

export interface FakePhotoPicker extends PhotoPicker {
  isCameraAllowed: boolean;
  isLibraryAllowed: boolean;
  pendingUris: string[];
}

export function createFakePhotoPicker(sources: PhotoSources): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    isCameraAllowed: true,
    isLibraryAllowed: true,
    pendingUris: [],
    async takePhoto() {
      if (!picker.isCameraAllowed) return { status: "denied" };
      return { status: "completed", uris: [await sources.capture()] };
    },
    async choosePhotos(maxCount) {
      if (!picker.isLibraryAllowed) return { status: "denied" };
      return { status: "completed", uris: (await sources.choose(maxCount)).slice(0, maxCount) };
    },
    getPendingUris: async () => picker.pendingUris.splice(0),
    deleteCopy: sources.deleteCopy,
  };
  return picker;
}
