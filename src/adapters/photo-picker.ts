import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";

import type { PhotoPickResult, PhotoPicker } from "@/services/photo-picker";

/** Android's camera call rejects with this when it is refused the storage permission (Android 9). */
const PERMISSION_ERROR_CODE = "ERR_USER_REJECTED_PERMISSIONS";

function listUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

async function toPickResult(
  launch: Promise<ImagePicker.ImagePickerResult>,
  maxCount: number,
): Promise<PhotoPickResult> {
  try {
    // Some Android pickers ignore selectionLimit.
    return { status: "completed", uris: listUris(await launch).slice(0, maxCount) };
  } catch (error) {
    if ((error as { code?: string }).code === PERMISSION_ERROR_CODE) return { status: "denied" };
    throw error;
  }
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async takePhoto() {
      // iOS rejects launchCameraAsync without prompting.
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) return { status: "denied" };
      return toPickResult(ImagePicker.launchCameraAsync({ mediaTypes: "images" }), 1);
    },
    // The system's library picker needs no permission.
    choosePhotos: (maxCount) =>
      toPickResult(
        ImagePicker.launchImageLibraryAsync({
          mediaTypes: "images",
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
        }),
        maxCount,
      ),
    async getPendingUris() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && "assets" in result ? listUris(result) : [];
    },
    async deleteCopy(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}
