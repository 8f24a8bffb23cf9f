import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { decode, encode } from "jpeg-js";

import { ImageUnreadableError } from "@/lib/errors";
import type { FileStore } from "@/services/file-store";
import type { ImageProcessor, ImageSize } from "@/services/image-processor";

import { fitImageSize } from "@dev/fakes/fit-image-size";

function encodeJpeg(size: ImageSize, getPixel: (x: number, y: number) => number, quality: number) {
  const pixels = new Uint32Array(size.width * size.height).map((_, index) =>
    getPixel(index % size.width, Math.floor(index / size.width)),
  );
  const image = encode({ ...size, data: new Uint8Array(pixels.buffer) }, quality * 100);
  return new Uint8Array(image.data);
}

/** A striped JPEG whose bytes depend on `variant`. */
export function createJpeg(size: ImageSize, variant = 0): Uint8Array {
  const stripeColor = 0xff808080 + ((variant * 0x010305) % 0x7f7f7f);
  return encodeJpeg(size, (_, y) => (y % 16 < 3 ? stripeColor : 0xffffffff), 0.8);
}

function decodeJpeg(uri: string) {
  try {
    return decode(readFileSync(fileURLToPath(uri)), { useTArray: true });
  } catch (cause) {
    throw new ImageUnreadableError({ cause });
  }
}

/** Resizes JPEG files with nearest-neighbor sampling. */
export function createNodeImageProcessor(files: FileStore): ImageProcessor {
  return {
    async writeJpeg({ sourceUri, outputPath, maxEdge, quality }) {
      const source = decodeJpeg(sourceUri);
      const sourcePixels = new Uint32Array(source.data.buffer);
      const size = fitImageSize(source, maxEdge);
      const step = source.width / size.width;
      const getPixel = (x: number, y: number) =>
        sourcePixels[Math.floor(y * step) * source.width + Math.floor(x * step)] ?? 0;
      await files.writeBytes(outputPath, encodeJpeg(size, getPixel, quality));
      return size;
    },
  };
}
