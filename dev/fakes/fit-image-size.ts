import type { ImageSize } from "@/services/image-processor";

/** Scales `size` down so that neither edge exceeds `maxEdge`. */
export function fitImageSize({ width, height }: ImageSize, maxEdge: number): ImageSize {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
