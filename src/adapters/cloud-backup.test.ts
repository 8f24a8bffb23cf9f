import { Platform } from "react-native";

import { requireNativeModule } from "expo";

import { excludeDocumentsFromCloudBackup } from "./cloud-backup";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

test("calls the native module on iOS only", async () => {
  const excludeDocumentsAsync = jest.fn();
  requireNativeModule.mockReturnValue({ excludeDocumentsAsync });

  await excludeDocumentsFromCloudBackup();

  const isIos = Platform.OS === "ios";
  expect(requireNativeModule.mock.calls).toEqual(isIos ? [["CloudBackup"]] : []);
  expect(excludeDocumentsAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
});
