import { ImageUnreadableError } from "@/lib/errors";

import { createTestContext } from "@test/records";
import { createJpeg } from "@test/services/node-images";

import { importPhoto } from "./photo-files";

const PICKED_PATH = "cache/picker/picked.jpg";

async function importBytes(store, bytes) {
  await store.files.writeBytes(PICKED_PATH, bytes);
  return importPhoto(store, store.files.getUri(PICKED_PATH));
}

test("importPhoto limits the long edge to 2000 pixels", async () => {
  const { store } = await createTestContext();

  expect(await importBytes(store, createJpeg({ width: 40, height: 4000 }))).toMatchObject({
    width: 20,
    height: 2000,
  });
});

test("importPhoto deletes the picker's copy", async () => {
  const { store } = await createTestContext();

  await importBytes(store, createJpeg({ width: 8, height: 8 }));

  expect(await store.files.exists(PICKED_PATH)).toBe(false);
});

test("importPhoto refuses a file that is not an image", async () => {
  const { store } = await createTestContext();

  await expect(importBytes(store, new Uint8Array([1, 2, 3]))).rejects.toThrow(ImageUnreadableError);
});
