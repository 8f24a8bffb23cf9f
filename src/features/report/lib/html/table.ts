import { type Html, html } from "./html";
import { type Cell, type Column, MAX_ROWS_HEIGHT, splitRows } from "./table-layout";

interface Table {
  title: string;
  columns: Column[];
  rows: Cell[][];
  /** A label, then one value for each amount column. */
  total: string[];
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
      html`<div class="${group.height > MAX_ROWS_HEIGHT ? "oversized" : "unbroken"}">
        ${index === 0 ? html`<h2>${title}</h2>` : html`<p class="note">${title}, continued</p>`}
        <table>
          <tr>
            ${columns.map(renderHeading)}
          </tr>
          ${group.rows.length > 0 ? group.rows.map((row) => renderRow(row, columns)) : noneRow}
          ${index === groups.length - 1 && totalRow}
        </table>
      </div>`,
  );
}
