import { ImageManipulator } from "expo-image-manipulator";

import { ImageUnreadableError, StorageFullError } from "@/lib/errors";

import { createFileStore } from "./file-store";
import { createImageProcessor } from "./image-processor";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const files = createFileStore();
const REQUEST = {
  sourceUri: "file:///a.heic",
  outputPath: "documents/photos/a.jpg",
  maxEdge: 2000,
  quality: 0.8,
};

async function mockEncoder(outputBytes) {
  await files.writeBytes("cache/output.jpg", new Uint8Array(outputBytes));
  const result = { uri: files.getUri("cache/output.jpg"), width: 1500, height: 2000 };
  const image = { saveAsync: async () => result, release: jest.fn() };
  const context = { renderAsync: jest.fn(async () => image), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

afterEach(() => files.remove("documents/photos"));

test("moves the encoded JPEG to outputPath", async () => {
  await mockEncoder([0xff, 0xd8, 0xff, 0xd9]);

  await createImageProcessor().writeJpeg(REQUEST);

  expect(await files.exists("documents/photos/a.jpg")).toBe(true);
});

test("limits both edges to maxEdge", async () => {
  await mockEncoder([0xff, 0xd8, 0xff, 0xd9]);

  await createImageProcessor().writeJpeg(REQUEST);

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith("file:///a.heic", {
    maxWidth: 2000,
    maxHeight: 2000,
  });
});

test("reports a truncated JPEG as full storage", async () => {
  await mockEncoder([0xff, 0xd8, 0x00]);

  await expect(createImageProcessor().writeJpeg(REQUEST)).rejects.toThrow(StorageFullError);
});

test("reports a source that cannot be decoded", async () => {
  const context = await mockEncoder([]);
  context.renderAsync.mockRejectedValue(new Error("Could not load the image"));

  await expect(createImageProcessor().writeJpeg(REQUEST)).rejects.toThrow(ImageUnreadableError);
});
