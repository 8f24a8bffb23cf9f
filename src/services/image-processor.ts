export interface ImageSize {
  width: number;
  height: number;
}

export interface JpegRequest {
  sourceUri: string;
  /** A FileStore path that must not exist. */
  outputPath: string;
  /** A larger image is scaled down to this many pixels on its long edge; none is enlarged. */
  maxEdge: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  /**
   * Re-encodes an image as an upright JPEG without metadata.
   * Rejects with ImageUnreadableError when `sourceUri` cannot be decoded.
   */
  writeJpeg(request: JpegRequest): Promise<ImageSize>;
}
