import { File } from "expo-file-system";
import { ImageManipulator, type ImageResult, SaveFormat } from "expo-image-manipulator";

import { ImageUnreadableError, StorageFullError } from "@/lib/errors";
import type { ImageProcessor, JpegRequest } from "@/services/image-processor";

import { prepareFile } from "./file-store";

async function encodeJpeg({ sourceUri, maxEdge, quality }: JpegRequest): Promise<ImageResult> {
  // Unlike `resize`, these load options never enlarge an image.
  const context = ImageManipulator.manipulate(sourceUri, { maxWidth: maxEdge, maxHeight: maxEdge });
  try {
    const image = await context.renderAsync().catch((cause: unknown) => {
      throw new ImageUnreadableError({ cause });
    });
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

/** On Android a full disk truncates the output without an error. */
async function hasEndOfImageMarker(file: File): Promise<boolean> {
  const bytes = await file.bytes();
  return bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9;
}

export function createImageProcessor(): ImageProcessor {
  return {
    async writeJpeg(request) {
      const { uri, width, height } = await encodeJpeg(request);
      const file = new File(uri);
      if (!(await hasEndOfImageMarker(file))) {
        file.delete();
        throw new StorageFullError();
      }
      await file.move(prepareFile(request.outputPath));
      return { width, height };
    },
  };
}
