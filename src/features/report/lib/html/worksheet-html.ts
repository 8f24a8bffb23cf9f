import { GUARDIAN_ROLE_LABELS } from "@/features/ward/lib/ward-schema";
import { formatNumericDate } from "@/lib/dates";
import { joinDetails } from "@/lib/text";

import { summarizeVisits } from "../care-summary";
import { formatPeriodDates } from "../format-period";
import type { CareRecords, Worksheet, WorksheetSections } from "../worksheet";
import { formatDecisionCounts, renderCareSection } from "./care-section";
import { type Figure, renderFigures } from "./figures";
import { type Html, html, isolateDirection } from "./html";
import {
  listAccountFigures,
  renderBanner,
  renderReconciliationSection,
} from "./reconciliation-section";
import { renderScheduleSection } from "./schedule-section";
import { STYLESHEET } from "./stylesheet";

export const WORKSHEET_TITLE = "Guardianship report and accounting worksheet";

/** A longer ward name is set smaller, so that the cover stays on one page. */
const MAX_LARGE_NAME_LENGTH = 60;

function listCaseFigures({ ward, summary, preparedDate }: Worksheet): Figure[] {
  return [
    { label: "Case number", value: ward.caseNumber },
    { label: "Court", value: ward.courtName },
    { label: GUARDIAN_ROLE_LABELS[ward.guardianRole], value: ward.guardianName },
    {
      label: "Ward’s date of birth",
      value: ward.dateOfBirth && formatNumericDate(ward.dateOfBirth),
    },
    { label: "Report due", value: formatNumericDate(summary.period.dueDate) },
    { label: "Prepared", value: formatNumericDate(preparedDate) },
  ];
}

function listCareFigures({ visits, decisions }: CareRecords): Figure[] {
  const { counts, lastInPersonDate } = summarizeVisits(visits);
  return [
    {
      label: "In-person visits",
      value: lastInPersonDate
        ? `${counts.inPerson}, the last on ${formatNumericDate(lastInPersonDate)}`
        : "None",
    },
    { label: "Decisions", value: formatDecisionCounts(decisions) },
  ];
}

function renderCover(worksheet: Worksheet, sections: WorksheetSections): Html {
  const { name } = worksheet.ward;
  return html`<p class="eyebrow">${WORKSHEET_TITLE}</p>
    <h1 class="${name.length > MAX_LARGE_NAME_LENGTH ? "compact" : ""}">${name}</h1>
    <p class="subtitle">${formatPeriodDates(worksheet.summary.period)}</p>
    ${renderBanner(worksheet)} ${renderFigures("Case", listCaseFigures(worksheet))}
    ${sections.reconciliation && renderFigures("Summary of account", listAccountFigures(worksheet))}
    ${sections.care && renderFigures("Care at a glance", listCareFigures(worksheet.care))}`;
}

/** The worksheet's text pages. Photos and the footer are added to the printed PDF. */
export function renderWorksheetHtml(worksheet: Worksheet, sections: WorksheetSections): string {
  const { ward, summary } = worksheet;
  const runningHead = joinDetails([
    isolateDirection(ward.name),
    ward.caseNumber && `Case ${isolateDirection(ward.caseNumber)}`,
    formatPeriodDates(summary.period),
  ]);
  const renderSection = (content: Html) =>
    html`<section class="new-page">
      <p class="running-head">${runningHead}</p>
      ${content}
    </section>`;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${WORKSHEET_TITLE}</title>
        ${STYLESHEET}
      </head>
      <body>
        ${renderCover(worksheet, sections)}
        ${sections.care && renderSection(renderCareSection(worksheet))}
        ${sections.receipts && renderSection(renderScheduleSection(worksheet, "receipt"))}
        ${sections.disbursements && renderSection(renderScheduleSection(worksheet, "disbursement"))}
        ${sections.reconciliation && renderSection(renderReconciliationSection(worksheet))}
      </body>
    </html>`.markup;
}
