import { Platform } from "react-native";

import { getDocumentAsync } from "expo-document-picker";

import { createDocumentPicker } from "./document-picker";
import { createFileStore } from "./file-store";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: () => "id" }));

const SOURCE_PATH = "documents/test/source.zip";
const BYTES = new Uint8Array([1, 2, 3]);
const files = createFileStore();
const picker = createDocumentPicker(files);

async function mockSelection(size) {
  await files.writeBytes(SOURCE_PATH, BYTES);
  const asset = { name: "../backup.zip", size, uri: files.getUri(SOURCE_PATH) };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
}

afterEach(() => files.remove("cache/wardbook"));

test("returns null when the user cancels", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pick(100)).toBeNull();
});

test("copies the file to a path that does not depend on its name", async () => {
  await mockSelection(3);

  const document = await picker.pick(100);

  expect(document).toEqual({
    name: "../backup.zip",
    byteCount: 3,
    path: "cache/wardbook/picked/id",
  });
  expect(await files.readBytes(document.path)).toEqual(BYTES);
});

test("measures a file whose provider reports no size", async () => {
  await mockSelection(null);

  expect((await picker.pick(100)).byteCount).toBe(3);
});

test("reports the size of an oversized file without any copy", async () => {
  await mockSelection(101);

  const document = await picker.pick(100);

  expect([document.byteCount, await files.exists(document.path)]).toEqual([101, false]);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: "*/*", copyToCacheDirectory: false });
});

test("deletes iOS's temporary copy and keeps the user's file on Android", async () => {
  await mockSelection(3);

  await picker.pick(100);

  expect(await files.exists(SOURCE_PATH)).toBe(Platform.OS === "android");
});
