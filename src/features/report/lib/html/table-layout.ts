import { CONTENT_SIZE } from "../page-layout";
import { DIGIT_WIDTH, estimateLineCount } from "./line-count";
import { COLUMN_GAP, LINE_HEIGHT, ROW_PADDING } from "./stylesheet";

export interface Column {
  heading: string;
  /** In points. The columns without one share the remaining width. */
  width?: number;
  isAmount?: boolean;
}

/**
 * In an array, the first line is the cell's text and the others are details under it.
 * `unbreakableItems` are joined with commas, and a line never breaks at the hyphen inside one.
 */
export type Cell = string | string[] | { unbreakableItems: string[] };

interface RowGroup {
  rows: Cell[][];
  height: number;
}

/** WebKit prints this much larger than Chromium, so less fits on its pages. */
const WEBKIT_SCALE = 1.07;
const USABLE_WIDTH = CONTENT_SIZE.width / WEBKIT_SCALE;
/** The "continued" line and the heading row. */
const TABLE_HEAD_HEIGHT = 45;
/** A group that overflows leaves its last row alone on a page, so the estimate has a tolerance. */
const HEIGHT_TOLERANCE = 2 * LINE_HEIGHT;
export const MAX_ROWS_HEIGHT =
  CONTENT_SIZE.height / WEBKIT_SCALE - TABLE_HEAD_HEIGHT - HEIGHT_TOLERANCE;
/** A border is at least one CSS pixel wide. */
const ROW_BORDER_WIDTH = 0.75;
/** The running head and the full-size title above a section's first table. */
const SECTION_HEAD_HEIGHT = 28;

/** The width of a column in which the longest of `amounts` does not wrap. */
export function getAmountWidth(amounts: string[]): number {
  return COLUMN_GAP + DIGIT_WIDTH * Math.max(9, ...amounts.map((amount) => amount.length));
}

function estimateCellLineCount(cell: Cell, width: number): number {
  if (typeof cell === "string") return estimateLineCount(cell, width);
  const lines = Array.isArray(cell) ? cell : [cell.unbreakableItems.join(", ")];
  return lines.reduce((total, line) => total + estimateLineCount(line, width), 0);
}

function estimateRowHeight(row: Cell[], textWidths: number[]): number {
  const lineCounts = row.map((cell, index) => estimateCellLineCount(cell, textWidths[index] ?? 0));
  return Math.max(...lineCounts) * LINE_HEIGHT + 2 * ROW_PADDING + ROW_BORDER_WIDTH;
}

/**
 * Splits `rows` into groups that each fit on a page. The heights are estimates: a group that is
 * taller than a page flows onto the next one, and nothing is clipped.
 */
export function splitRows(rows: Cell[][], columns: Column[]): RowGroup[] {
  const fixedWidth = columns.reduce((total, { width = 0 }) => total + width, 0);
  const sharedWidth = (USABLE_WIDTH - fixedWidth) / columns.filter(({ width }) => !width).length;
  const textWidths = columns.map(({ width = sharedWidth, isAmount }) =>
    isAmount ? Infinity : width - COLUMN_GAP,
  );

  let group: RowGroup = { rows: [], height: SECTION_HEAD_HEIGHT };
  const groups = [group];
  for (const row of rows) {
    // The total row follows the last row, and must fit on the same page.
    const totalHeight = row === rows.at(-1) ? LINE_HEIGHT + 2 * ROW_PADDING : 0;
    const rowHeight = estimateRowHeight(row, textWidths) + totalHeight;
    if (group.rows.length > 0 && group.height + rowHeight > MAX_ROWS_HEIGHT) {
      group = { rows: [], height: 0 };
      groups.push(group);
    }
    group.rows.push(row);
    group.height += rowHeight;
  }
  return groups;
}
