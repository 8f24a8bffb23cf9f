import Papa from "papaparse";

import { normalizeText } from "../bank-text";

export interface CsvRecord {
  /** One-based. */
  lineNumber: number;
  text: string;
  cells: string[];
  hasUnclosedQuote: boolean;
}

const MAX_RECORD_LINE_COUNT = 12;
const MAX_RECORD_LENGTH = 8192;

export function isBlankLine(line: string): boolean {
  return !/[^\s,;|"\x1a]/.test(line);
}

/** Spreadsheet exports protect a value as ="0012" or '0012'. */
function normalizeCell(cell: string): string {
  return normalizeText(cell).replace(/^="(.*)"$|^'([-+\d][^']*)'?$/, "$1$2");
}

function parseRecordText(text: string, delimiter: string) {
  if (text.length > MAX_RECORD_LENGTH) return { cells: [], errors: [] };
  // papaparse recognizes an opening quote only directly after the delimiter.
  const { data, errors } = Papa.parse<string[]>(
    text.replaceAll(`${delimiter} "`, `${delimiter}"`).replace(/^ +| +$/g, ""),
    { delimiter, newline: "\n" },
  );
  return { cells: (data[0] ?? []).map(normalizeCell), errors };
}

/** Finds the valid record that starts at `startIndex` and has line breaks in a quoted cell. */
function findMultilineRecord(lines: string[], startIndex: number, delimiter: string) {
  const maxLineCount = Math.min(MAX_RECORD_LINE_COUNT, lines.length - startIndex);
  for (let lineCount = 2; lineCount <= maxLineCount; lineCount += 1) {
    if (!lines[startIndex + lineCount - 1]?.includes('"')) continue;
    const text = lines.slice(startIndex, startIndex + lineCount).join("\n");
    const { cells, errors } = parseRecordText(text, delimiter);
    if (errors.length === 0) return { text, cells, lineCount };
    if (errors.some(({ code }) => code === "InvalidQuotes")) return null;
  }
  return null;
}

/**
 * Parses one record at a time. Given the whole text, papaparse lets one stray quote merge a row
 * with the rows after it, and takes quadratic time on Hermes.
 */
export function parseCsvRecords(lines: string[], delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  for (let index = 0; index < lines.length; index += 1) {
    const text = lines[index] ?? "";
    if (isBlankLine(text)) continue;
    const { cells, errors } = parseRecordText(text, delimiter);
    const hasUnclosedQuote = errors.some(({ code }) => code === "MissingQuotes");
    const multiline = hasUnclosedQuote ? findMultilineRecord(lines, index, delimiter) : null;

    records.push({
      lineNumber: index + 1,
      text: multiline?.text ?? text,
      cells: multiline?.cells ?? cells,
      hasUnclosedQuote: hasUnclosedQuote && !multiline,
    });
    if (multiline) index += multiline.lineCount - 1;
  }
  return records;
}
