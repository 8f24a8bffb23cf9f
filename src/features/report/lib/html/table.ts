import { CONTENT_SIZE } from "../page-layout";
import { type Html, html } from "./html";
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
type Cell = string | string[] | { unbreakableItems: string[] };

interface Table {
  title: string;
  columns: Column[];
  rows: Cell[][];
  /** A label, then one value for each amount column. */
  total: string[];
}

/** WebKit prints this much larger than Chromium, so less fits on its pages. */
const WEBKIT_SCALE = 1.07;
const USABLE_WIDTH = CONTENT_SIZE.width / WEBKIT_SCALE;
/** Leaves room for the title and the heading row. */
const MAX_ROWS_HEIGHT = CONTENT_SIZE.height / WEBKIT_SCALE - 52;
/** The running head and the full-size title above a section's first table. */
const SECTION_HEAD_HEIGHT = 28;

const AVERAGE_CHARACTER_WIDTH = 5;
const DIGIT_WIDTH = 5.6;
const WIDE_CHARACTER_WIDTH = 10;

/** The width of a column in which the longest of `amounts` does not wrap. */
export function getAmountWidth(amounts: string[]): number {
  return COLUMN_GAP + DIGIT_WIDTH * Math.max(9, ...amounts.map((amount) => amount.length));
}

function estimateLineCount(text: string, width: number): number {
  if (text.length * WIDE_CHARACTER_WIDTH <= width) return 1;
  const capitalCount = text.match(/[A-Z]/g)?.length ?? 0;
  const wideCount = text.match(/[\u2e80-\uffff]/g)?.length ?? 0;
  return Math.ceil(
    ((text.length + capitalCount / 3 + wideCount) * AVERAGE_CHARACTER_WIDTH) / width,
  );
}

function estimateCellLineCount(cell: Cell, width: number): number {
  if (typeof cell === "string") return estimateLineCount(cell, width);
  const lines = Array.isArray(cell) ? cell : [cell.unbreakableItems.join(", ")];
  return lines.reduce((total, line) => total + estimateLineCount(line, width), 0);
}

function estimateRowHeight(row: Cell[], textWidths: number[]): number {
  const lineCounts = row.map((cell, index) => estimateCellLineCount(cell, textWidths[index] ?? 0));
  return Math.max(...lineCounts) * LINE_HEIGHT + 2 * ROW_PADDING + 0.5;
}

/**
 * Splits `rows` into groups that each fit on a page. The heights are estimates: a group that is
 * taller than a page flows onto the next one, and nothing is clipped.
 */
function splitRows(rows: Cell[][], columns: Column[]): Cell[][][] {
  const fixedWidth = columns.reduce((total, { width = 0 }) => total + width, 0);
  const sharedWidth = (USABLE_WIDTH - fixedWidth) / columns.filter(({ width }) => !width).length;
  const textWidths = columns.map(({ width = sharedWidth, isAmount }) =>
    isAmount ? Infinity : width - COLUMN_GAP,
  );

  let group: Cell[][] = [];
  const groups = [group];
  let groupHeight = SECTION_HEAD_HEIGHT;
  for (const row of rows) {
    // The total row follows the last row, and must fit on the same page.
    const totalHeight = row === rows.at(-1) ? LINE_HEIGHT + 2 * ROW_PADDING : 0;
    const rowHeight = estimateRowHeight(row, textWidths) + totalHeight;
    if (group.length > 0 && groupHeight + rowHeight > MAX_ROWS_HEIGHT) {
      group = [];
      groups.push(group);
      groupHeight = 0;
    }
    group.push(row);
    groupHeight += rowHeight;
  }
  return groups;
}

function renderCell(cell: Cell, isAmount = false): Html {
  if (typeof cell === "string") {
    return isAmount ? html`<td class="right">${cell}</td>` : html`<td>${cell}</td>`;
  }
  if (!Array.isArray(cell)) {
    const items = cell.unbreakableItems.map(
      (item, index) => html`${index > 0 && ", "}<span class="nowrap">${item}</span>`,
    );
    return html`<td>${items}</td>`;
  }
  const details = cell.slice(1).map((line) => html`<div class="detail">${line}</div>`);
  return html`<td>${cell[0] ?? ""}${details}</td>`;
}

function renderRow(row: Cell[], columns: Column[]): Html {
  return html`<tr>
    ${row.map((cell, index) => renderCell(cell, columns[index]?.isAmount))}
  </tr>`;
}

function renderHeading({ heading, width, isAmount }: Column): Html {
  const style = width ? `width: ${width}pt` : "";
  return html`<th class="${isAmount ? "right" : ""}" style="${style}">${heading}</th>`;
}

/**
 * iOS does not repeat a `thead` on later pages, so a long table is printed as several short ones,
 * each with the title and the heading row.
 */
export function renderTable({ title, columns, rows, total }: Table): Html[] {
  const [totalLabel = "", ...totalValues] = total;
  const totalRow = html`<tr class="total">
    <td colspan="${columns.length - totalValues.length}">${totalLabel}</td>
    ${totalValues.map((value) => renderCell(value, true))}
  </tr>`;
  const noneRow = html`<tr>
    <td colspan="${columns.length}">None</td>
  </tr>`;

  return splitRows(rows, columns).map(
    (group, index, groups) =>
      html`<div class="unbroken">
        ${index === 0 ? html`<h2>${title}</h2>` : html`<p class="note">${title}, continued</p>`}
        <table>
          <tr>
            ${columns.map(renderHeading)}
          </tr>
          ${group.length > 0 ? group.map((row) => renderRow(row, columns)) : noneRow}
          ${index === groups.length - 1 && totalRow}
        </table>
      </div>`,
  );
}

export interface Figure {
  label: string;
  /** A figure whose value is null is left out. */
  value: string | null;
  isTotal?: boolean;
}

/** A short list of labels and values that stays on one page. */
export function renderFigures(title: string, figures: Figure[], note?: string): Html {
  const rows = figures.flatMap(({ label, value, isTotal }) =>
    value === null
      ? []
      : html`<tr class="${isTotal ? "total" : ""}">
          <td>${label}</td>
          <td class="right">${value}</td>
        </tr>`,
  );
  return html`<div class="unbroken">
    <h2>${title}</h2>
    <table class="figures">
      ${rows}
    </table>
    ${note !== undefined && html`<p class="note">${note}</p>`}
  </div>`;
}
