import { getPhotoPath } from "@/features/photos/repositories/photo-files";
import { ImageUnreadableError } from "@/lib/errors";
import type { Store } from "@/services/store";

import type { AppendixPage } from "./appendices";
import { throwIfCancelled } from "./cancellation";
import { openPdfVolume } from "./pdf-volume";

/** Keeps a file under 25 MB, with a margin for the footers of the printed pages. */
const MAX_VOLUME_BYTES = 24_000_000;
/** An upper bound on an appendix page's own objects, without its JPEG data. */
const PAGE_OVERHEAD_BYTES = 3000;
const JPEG_QUALITY = 0.6;

interface VolumeRequest {
  printedPdf: Uint8Array;
  appendixPages: AppendixPage[];
  outputDirectory: string;
  fileStem: string;
  signal: AbortSignal;
  onPageAdded: (page: AppendixPage) => void;
}

interface WrittenVolumes {
  fileNames: string[];
  missingPhotoCount: number;
}

/** The number of volumes is not known until the last one is saved. */
function formatVolumeLabel(volumeNumber: number, isLast: boolean): string {
  return isLast
    ? `Volume ${volumeNumber} of ${volumeNumber}`
    : `Volume ${volumeNumber}, continued in volume ${volumeNumber + 1}`;
}

/** Null when the photo's file is missing or damaged. `outputPath` is a temporary file. */
async function readDownsizedJpeg(
  store: Store,
  { fileName, maxEdge, outputPath }: { fileName: string; maxEdge: number; outputPath: string },
): Promise<Uint8Array | null> {
  const sourcePath = getPhotoPath(store, fileName);
  if (!(await store.files.exists(sourcePath))) return null;
  try {
    const sourceUri = store.files.getUri(sourcePath);
    await store.imageProcessor.writeJpeg({ sourceUri, outputPath, maxEdge, quality: JPEG_QUALITY });
    return await store.files.readBytes(outputPath);
  } catch (error) {
    if (error instanceof ImageUnreadableError) return null;
    throw error;
  } finally {
    await store.files.remove(outputPath);
  }
}

/**
 * Writes the printed pages followed by the appendix pages, starting a new volume whenever one is
 * full. Only the current volume's photos are in memory.
 */
export async function writeVolumes(store: Store, request: VolumeRequest): Promise<WrittenVolumes> {
  const { printedPdf, appendixPages, outputDirectory, fileStem, signal } = request;
  const fileNames: string[] = [];
  let missingPhotoCount = 0;
  let volume = await openPdfVolume(printedPdf);
  let volumeByteCount = printedPdf.length;

  async function saveVolume(isLast: boolean) {
    const volumeNumber = fileNames.length + 1;
    const isOnlyVolume = isLast && volumeNumber === 1;
    const fileName = isOnlyVolume ? `${fileStem}.pdf` : `${fileStem}-volume-${volumeNumber}.pdf`;
    const bytes = await volume.save(isOnlyVolume ? null : formatVolumeLabel(volumeNumber, isLast));
    await store.files.writeBytes(`${outputDirectory}/${fileName}`, bytes);
    fileNames.push(fileName);
  }

  for (const page of appendixPages) {
    const jpegs: (Uint8Array | null)[] = [];
    for (const { fileName } of page.photos) {
      throwIfCancelled(signal);
      const outputPath = `${outputDirectory}/${fileName}`;
      jpegs.push(await readDownsizedJpeg(store, { fileName, maxEdge: page.maxEdge, outputPath }));
    }
    missingPhotoCount += jpegs.filter((jpeg) => jpeg === null).length;

    const pageByteCount = jpegs.reduce(
      (total, jpeg) => total + (jpeg?.length ?? 0),
      PAGE_OVERHEAD_BYTES,
    );
    if (volumeByteCount + pageByteCount > MAX_VOLUME_BYTES) {
      await saveVolume(false);
      volume = await openPdfVolume(null);
      volumeByteCount = 0;
    }
    await volume.addAppendixPage(page, jpegs);
    volumeByteCount += pageByteCount;
    request.onPageAdded(page);
  }
  await saveVolume(true);
  return { fileNames, missingPhotoCount };
}
