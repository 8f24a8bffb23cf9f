import { type Html, html } from "./html";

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
