import { CACHE_DIRECTORY } from "@/services/file-store";
import type { Store } from "@/services/store";

import { saveReport } from "../repositories/report-repository";
import { getWorksheetSource } from "../repositories/worksheet-repository";
import { listAppendixPages } from "./appendices";
import { rejectOnCancel, throwIfCancelled } from "./cancellation";
import { formatFileStem } from "./format-period";
import { renderWorksheetHtml } from "./html/worksheet-html";
import { PAGE_MARGINS } from "./page-layout";
import type { WorksheetSections } from "./worksheet";
import { writeVolumes } from "./write-volumes";

export interface PhotoProgress {
  addedCount: number;
  totalCount: number;
}

interface ReportRequest {
  periodId: string;
  sections: WorksheetSections;
  signal?: AbortSignal;
  /** First called when the text pages have been printed. */
  onProgress?: (progress: PhotoProgress) => void;
}

export interface GeneratedReport {
  /** The FileStore path of each volume, in order. */
  paths: string[];
  missingPhotoCount: number;
}

/**
 * Creates the period's PDF and stores it as its latest. After a failure, or an abort through
 * `signal`, the previous PDF remains.
 */
export async function generateReport(
  store: Store,
  { periodId, sections, signal = new AbortController().signal, onProgress }: ReportRequest,
): Promise<GeneratedReport> {
  const { worksheet, photos, sourceKey } = await getWorksheetSource(store, periodId, sections);
  const appendixPages = listAppendixPages(worksheet, photos, sections);
  throwIfCancelled(signal);
  const printedPdf = await rejectOnCancel(
    store.pdfPrinter.print(renderWorksheetHtml(worksheet, sections), PAGE_MARGINS),
    signal,
  );

  const totalCount = appendixPages.reduce((total, page) => total + page.photos.length, 0);
  let addedCount = 0;
  onProgress?.({ addedCount, totalCount });

  const stagingDirectory = `${CACHE_DIRECTORY}/reports/${store.createId()}`;
  try {
    const { fileNames, missingPhotoCount } = await writeVolumes(store, {
      printedPdf,
      appendixPages,
      outputDirectory: stagingDirectory,
      fileStem: formatFileStem("worksheet", worksheet.summary.period),
      signal,
      onPageAdded(page) {
        addedCount += page.photos.length;
        onProgress?.({ addedCount, totalCount });
      },
    });
    throwIfCancelled(signal);
    const paths = await saveReport(store, { periodId, sourceKey, stagingDirectory, fileNames });
    return { paths, missingPhotoCount };
  } catch (error) {
    await store.files.remove(stagingDirectory);
    throw error;
  }
}
