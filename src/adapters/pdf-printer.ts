import { Platform } from "react-native";

import { File } from "expo-file-system";
import { type FilePrintOptions, printToFileAsync } from "expo-print";

import { createTaskQueue } from "@/lib/task-queue";
import { type PageMargins, type PdfPrinter, insertPageRule } from "@/services/pdf-printer";

const PRINT_TIMEOUT_MS = 180_000;

/**
 * The page size defaults to US Letter. Android ignores the `margins` option, iOS would add it to
 * an `@page` rule, and `textZoom` keeps Android's font size setting out of the PDF.
 */
function getPrintOptions(html: string, margins: PageMargins): FilePrintOptions {
  return Platform.OS === "ios"
    ? { html, margins }
    : { html: insertPageRule(html, margins), textZoom: 100 };
}

async function printToBytes(options: FilePrintOptions): Promise<Uint8Array> {
  const file = new File((await printToFileAsync(options)).uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

/** Neither platform settles the print when its web view hangs or is terminated. */
function rejectOnTimeout(print: Promise<Uint8Array>): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFileAsync exceeded the timeout of ${PRINT_TIMEOUT_MS} ms.`)),
      PRINT_TIMEOUT_MS,
    );
    void print.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createPdfPrinter(): PdfPrinter {
  // Concurrent prints fail, and a cancelled generation leaves its print running.
  const enqueueTask = createTaskQueue();
  return {
    print: (html, margins) =>
      enqueueTask(() => rejectOnTimeout(printToBytes(getPrintOptions(html, margins)))),
  };
}
