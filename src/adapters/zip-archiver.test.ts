import { listContents, unzip, zip } from "react-native-zip-archive";

import { StorageFullError } from "@/lib/errors";

import { createFileStore } from "./file-store";
import { createZipArchiver } from "./zip-archiver";

jest.mock("react-native-zip-archive", () => ({
  BEST_SPEED: 1,
  listContents: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const files = createFileStore();
const archiver = createZipArchiver(files);

test("create passes plain, percent-decoded paths", async () => {
  await archiver.create("cache/my content", "cache/my backup.zip");

  expect(zip).toHaveBeenLastCalledWith(
    expect.stringMatching(/^\/.*\/my content$/),
    expect.stringMatching(/^\/.*\/my backup\.zip$/),
    1,
  );
});

test("create deletes an existing archive, which Android would append to", async () => {
  await files.writeBytes("cache/backup.zip", new Uint8Array(1));

  await archiver.create("cache/content", "cache/backup.zip");

  expect(await files.exists("cache/backup.zip")).toBe(false);
});

test("listEntries reports uncompressed sizes", async () => {
  listContents.mockResolvedValue([
    { path: "a.jpg", size: 90, compressedSize: 40, isDirectory: false, isEncrypted: false },
  ]);

  expect(await archiver.listEntries("cache/backup.zip")).toEqual([
    { path: "a.jpg", byteCount: 90, isDirectory: false, isEncrypted: false },
  ]);
});

test("extract reports iOS's write failure as a full disk", async () => {
  unzip.mockRejectedValue(new Error("failed to write extracted file"));

  await expect(archiver.extract("cache/backup.zip", "cache/out")).rejects.toThrow(StorageFullError);
});

test("extract rethrows any other failure", async () => {
  unzip.mockRejectedValue(new Error("unable to unzip"));

  await expect(archiver.extract("cache/backup.zip", "cache/out")).rejects.toThrow(
    "unable to unzip",
  );
});
