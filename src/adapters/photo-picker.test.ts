import * as ImagePicker from "expo-image-picker";

import { createPhotoPicker } from "./photo-picker";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picker = createPhotoPicker();

test("takePhoto reports a denied camera permission", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await picker.takePhoto()).toEqual({ status: "denied" });
});

test("takePhoto reports a permission that the camera call itself is refused", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });

  expect(await picker.takePhoto()).toEqual({ status: "denied" });
});

test("choosePhotos returns no URIs after a cancel", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.choosePhotos(3)).toEqual({ status: "completed", uris: [] });
});

test("choosePhotos truncates a selection that exceeds maxCount", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: "a" }, { uri: "b" }, { uri: "c" }],
  });

  expect(await picker.choosePhotos(2)).toEqual({ status: "completed", uris: ["a", "b"] });
});

test("getPendingUris returns no URIs for a pending error", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ code: "ERR", message: "failed" });

  expect(await picker.getPendingUris()).toEqual([]);
});
