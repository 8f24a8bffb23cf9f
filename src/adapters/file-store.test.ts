import { Directory } from "expo-file-system";

import { createFileStore, toNativePath } from "./file-store";

// These tests run against the in-memory native module that expo-file-system publishes for Jest.
const files = createFileStore();
const BYTES = new Uint8Array([1, 2, 3]);

afterEach(() => files.remove("documents/test"));

test("writeBytes creates the parent directories", async () => {
  await files.writeBytes("documents/test/photos/a.jpg", BYTES);

  expect(await files.readBytes("documents/test/photos/a.jpg")).toEqual(BYTES);
});

test("list returns no names for a missing directory", async () => {
  expect(await files.list("documents/test/missing")).toEqual([]);
});

test("remove accepts a missing path", async () => {
  await expect(files.remove("documents/test/missing")).resolves.toBeUndefined();
});

// Both platforms rename a directory to a missing target; the in-memory module always nests it.
test("move leaves the target directory missing, so that the native call renames", async () => {
  await files.createDirectory("documents/test/staging");
  const nativeMove = jest.spyOn(Directory.prototype, "move").mockResolvedValueOnce(undefined);

  await files.move("documents/test/staging", "documents/test/records");

  const [target] = nativeMove.mock.lastCall;
  expect([target.name, target.exists]).toEqual(["records", false]);
});

test("move refuses an existing target directory", async () => {
  await files.createDirectory("documents/test/staging");
  await files.createDirectory("documents/test/records");

  await expect(files.move("documents/test/staging", "documents/test/records")).rejects.toThrow(
    "already exists",
  );
});

test("toNativePath removes the scheme and decodes escapes", () => {
  expect(toNativePath("file:///data/My%20App/a.db")).toBe("/data/My App/a.db");
});
