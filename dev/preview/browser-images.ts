import { ImageUnreadableError } from "@/lib/errors";
import type { FileStore } from "@/services/file-store";
import type { ImageProcessor, ImageSize } from "@/services/image-processor";

import { fitImageSize } from "../fakes/fit-image-size";

export async function drawJpeg(
  size: ImageSize,
  quality: number,
  draw: (context: CanvasRenderingContext2D) => void,
): Promise<ImageSize & { bytes: Uint8Array<ArrayBuffer> }> {
  const canvas = Object.assign(document.createElement("canvas"), size);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("The canvas has no 2d context.");
  context.fillStyle = "white";
  context.fillRect(0, 0, size.width, size.height);
  draw(context);
  // toDataURL is synchronous; toBlob waits for idle time, which makes many photos slow.
  const response = await fetch(canvas.toDataURL("image/jpeg", quality));
  return { ...size, bytes: new Uint8Array(await response.arrayBuffer()) };
}

export function createBrowserImageProcessor(files: FileStore): ImageProcessor {
  return {
    async writeJpeg({ sourceUri, outputPath, maxEdge, quality }) {
      const image = Object.assign(new Image(), { src: sourceUri });
      await image.decode().catch((cause: unknown) => {
        throw new ImageUnreadableError({ cause });
      });
      const size = fitImageSize(image, maxEdge);
      const { bytes } = await drawJpeg(size, quality, (context) =>
        context.drawImage(image, 0, 0, size.width, size.height),
      );
      await files.writeBytes(outputPath, bytes);
      return size;
    },
  };
}
