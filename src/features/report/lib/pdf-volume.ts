import type { PDFFont, PDFImage, PDFPage } from "@cantoo/pdf-lib";

import type { AppendixPage } from "./appendices";
import { WORKSHEET_TITLE } from "./html/worksheet-html";
import { CONTENT_SIZE, PAGE_MARGINS, PAGE_SIZE } from "./page-layout";

const DISCLAIMER_LINES = [
  "Private worksheet, not an official court form and not legal advice. Acceptance is not guaranteed. You are",
  "responsible for your court's requirements and for copying these figures onto its form.",
];
const MISSING_PHOTO_TEXT = "This photo could not be found on the phone.";

/** In points, from the page's bottom left corner. */
const LEFT = PAGE_MARGINS.left;
const RIGHT = PAGE_SIZE.width - PAGE_MARGINS.right;
const TOP = PAGE_SIZE.height - PAGE_MARGINS.top;
const FOOTER_RULE_Y = 58;
const FOOTER_TEXT = { y: 46, size: 8, lineHeight: 10.5 };
const APPENDIX_HEAD_HEIGHT = 46;
const CAPTION_HEIGHT = 28;
const COLUMN_GAP = 16;

interface PhotoSlot {
  x: number;
  top: number;
  width: number;
  height: number;
}

/** The area under the caption of the photo at `index`. The grid is filled row by row. */
function getPhotoSlot(index: number, gridSize: number): PhotoSlot {
  const columnWidth = (CONTENT_SIZE.width + COLUMN_GAP) / gridSize;
  const rowHeight = (CONTENT_SIZE.height - APPENDIX_HEAD_HEIGHT) / gridSize;
  return {
    x: LEFT + (index % gridSize) * columnWidth,
    top: TOP - APPENDIX_HEAD_HEIGHT - Math.floor(index / gridSize) * rowHeight - CAPTION_HEIGHT,
    width: columnWidth - COLUMN_GAP,
    height: rowHeight - CAPTION_HEIGHT,
  };
}

/** One PDF file, held in memory until it is saved. */
export interface PdfVolume {
  /** `jpegs` has one item for each of the page's photos; null marks a missing photo. */
  addAppendixPage(page: AppendixPage, jpegs: (Uint8Array | null)[]): Promise<void>;
  /** Stamps the footer on every page. `volumeLabel` is printed under the page number. */
  save(volumeLabel: string | null): Promise<Uint8Array>;
}

/** Starts a volume with the pages of `printedPdf`, or an empty one when it is null. */
export async function openPdfVolume(printedPdf: Uint8Array | null): Promise<PdfVolume> {
  // An inline require keeps this large library from being evaluated at start-up.
  const pdfLib: typeof import("@cantoo/pdf-lib") = require("@cantoo/pdf-lib");
  const { PDFDocument, ParseSpeeds, StandardFonts, grayscale, rgb } = pdfLib;
  const document = printedPdf
    ? await PDFDocument.load(printedPdf, { parseSpeed: ParseSpeeds.Fastest })
    : await PDFDocument.create();
  // iOS can report success for a document without pages.
  if (printedPdf && document.getPageCount() === 0) throw new Error("printedPdf has no pages.");
  document.setTitle(WORKSHEET_TITLE);

  const fonts = new Map<string, PDFFont>();
  function getFont(name: keyof typeof StandardFonts): PDFFont {
    const font = fonts.get(name) ?? document.embedStandardFont(StandardFonts[name]);
    fonts.set(name, font);
    return font;
  }

  function drawRule(page: PDFPage, y: number, thickness: number, color: ReturnType<typeof rgb>) {
    page.drawLine({ start: { x: LEFT, y }, end: { x: RIGHT, y }, thickness, color });
  }

  function drawPhoto(page: PDFPage, image: PDFImage, slot: PhotoSlot) {
    const { width, height } = image.scaleToFit(slot.width, slot.height);
    const frame = { x: slot.x, y: slot.top - height, width, height };
    page.drawImage(image, frame);
    page.drawRectangle({ ...frame, borderWidth: 0.5, borderColor: grayscale(0.8) });
  }

  function drawFooter(page: PDFPage, rightLines: string[]) {
    const font = getFont("Helvetica");
    const style = { ...FOOTER_TEXT, color: grayscale(0.2) };
    page.setFont(font);
    drawRule(page, FOOTER_RULE_Y, 0.5, rgb(0.6, 0.6, 0.6));
    page.drawText(DISCLAIMER_LINES.join("\n"), { ...style, x: LEFT });
    rightLines.forEach((line, index) => {
      const x = RIGHT - font.widthOfTextAtSize(line, style.size);
      page.drawText(line, { ...style, x, y: style.y - index * style.lineHeight });
    });
  }

  return {
    async addAppendixPage({ runningHead, title, gridSize, photos }, jpegs) {
      const page = document.addPage([PAGE_SIZE.width, PAGE_SIZE.height]);
      const mutedText = { x: LEFT, size: 10, font: getFont("Helvetica"), color: grayscale(0.27) };
      page.drawText(runningHead, { ...mutedText, y: TOP - 10 });
      page.drawText(title, { x: LEFT, y: TOP - 35, size: 15, font: getFont("TimesRomanBold") });
      drawRule(page, TOP - 44, 1.5, rgb(0.12, 0.23, 0.37));

      for (const [index, { caption }] of photos.entries()) {
        const slot = getPhotoSlot(index, gridSize);
        const font = getFont("HelveticaBold");
        page.drawText(caption, { x: slot.x, y: slot.top + 7, size: 10, font });
        const jpeg = jpegs[index];
        if (jpeg) {
          drawPhoto(page, await document.embedJpg(jpeg), slot);
        } else {
          page.drawText(MISSING_PHOTO_TEXT, { ...mutedText, x: slot.x, y: slot.top - 10 });
        }
      }
    },

    save(volumeLabel) {
      const pages = document.getPages();
      pages.forEach((page, index) => {
        const pageLabel = `Page ${index + 1} of ${pages.length}`;
        drawFooter(page, volumeLabel ? [pageLabel, volumeLabel] : [pageLabel]);
      });
      return document.save({ useObjectStreams: false, objectsPerTick: Infinity });
    },
  };
}
