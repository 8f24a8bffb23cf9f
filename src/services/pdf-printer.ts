/** In points. */
export interface PageMargins {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface PdfPrinter {
  /**
   * Prints `html` on US Letter pages and returns the PDF. `html` must have a `</head>` tag and no
   * `@page` rule, because each platform applies `margins` in its own way.
   */
  print(html: string, margins: PageMargins): Promise<Uint8Array>;
}

/** Applies the page size and `margins` through CSS, which Chromium honors and iOS does not. */
export function insertPageRule(html: string, { top, right, bottom, left }: PageMargins): string {
  const rule = `@page { size: letter; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;
  return html.replace("</head>", `<style>${rule}</style></head>`);
}
