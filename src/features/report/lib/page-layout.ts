import type { PageMargins } from "@/services/pdf-printer";

/** US Letter. Every length in this module is in points. */
export const PAGE_SIZE = { width: 612, height: 792 };

/** The bottom margin is reserved for the stamped footer. */
export const PAGE_MARGINS: PageMargins = { top: 54, right: 54, bottom: 72, left: 54 };

export const CONTENT_SIZE = {
  width: PAGE_SIZE.width - PAGE_MARGINS.left - PAGE_MARGINS.right,
  height: PAGE_SIZE.height - PAGE_MARGINS.top - PAGE_MARGINS.bottom,
};
