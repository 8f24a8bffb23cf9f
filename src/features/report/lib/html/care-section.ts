import {
  CONDITION_AREA_LABELS,
  CONDITION_STATUS_LABELS,
  CONTACT_METHOD_LABELS,
  DECISION_CATEGORY_LABELS,
  formatDuration,
} from "@/features/records/lib/care-labels";
import { type CalendarDate, formatNumericDate, formatTime } from "@/lib/dates";
import {
  CONDITION_AREAS,
  type ConditionEntry,
  DECISION_CATEGORIES,
  type Decision,
  type Visit,
} from "@/lib/db/schema";
import { formatCount, joinDetails } from "@/lib/text";

import { summarizeVisits } from "../care-summary";
import type { CareRecords, Worksheet } from "../worksheet";
import { type Figure, renderFigures } from "./figures";
import { type Html, html, isolateDirection } from "./html";

/** A longer block may break across pages, because moving it whole would leave a large gap. */
const MAX_UNBROKEN_MARKUP_LENGTH = 1500;

export function formatDecisionCounts(decisions: Decision[]): string {
  const counts = DECISION_CATEGORIES.flatMap((category) => {
    const count = decisions.filter((decision) => decision.category === category).length;
    return count > 0 ? `${count} ${DECISION_CATEGORY_LABELS[category].toLowerCase()}` : [];
  });
  return counts.join(", ") || "None";
}

function listSummaryFigures({ visits, decisions }: CareRecords): Figure[] {
  const { counts, lastInPersonDate, timedVisitCount, averageMinutes } = summarizeVisits(visits);
  const averageScope =
    timedVisitCount < counts.inPerson ? ` (${formatCount(timedVisitCount, "visit")} timed)` : "";
  return [
    { label: "In-person visits", value: String(counts.inPerson) },
    {
      label: "Last in-person visit",
      value: lastInPersonDate && formatNumericDate(lastInPersonDate),
    },
    {
      label: "Average length of an in-person visit",
      value: averageMinutes === null ? null : formatDuration(averageMinutes) + averageScope,
    },
    { label: "Phone contacts", value: String(counts.phone) },
    { label: "Video contacts", value: String(counts.video) },
    { label: "Decisions", value: formatDecisionCounts(decisions) },
  ];
}

function listLatestStatusFigures(entries: ConditionEntry[]): Figure[] {
  return CONDITION_AREAS.map((area) => {
    const latest = entries.findLast((entry) => entry.area === area);
    return {
      label: CONDITION_AREA_LABELS[area],
      value: latest
        ? `${CONDITION_STATUS_LABELS[latest.status]}, ${formatNumericDate(latest.date)}`
        : "No entry",
    };
  });
}

function renderText(text: string, label = ""): Html {
  const prefix = label !== "" && html`<span class="detail">${label}: </span>`;
  return html`<p>${prefix}<span class="multiline">${text}</span></p>`;
}

function renderEntry(date: CalendarDate, title: string, body: Html): Html {
  return html`<div class="entry">
    <p class="entry-date">${formatNumericDate(date)}</p>
    <p><b>${title}</b></p>
    ${body}
  </div>`;
}

function renderVisit({ date, time, contactMethod, durationMinutes, location, notes }: Visit): Html {
  const title = joinDetails([
    CONTACT_METHOD_LABELS[contactMethod],
    location && isolateDirection(location),
    formatTime(time),
    durationMinutes !== null && formatDuration(durationMinutes),
  ]);
  return renderEntry(date, title, renderText(notes));
}

function renderDecision({ date, summary, rationale, consulted }: Decision): Html {
  const consultedText = consulted !== null && renderText(consulted, "Consulted");
  return renderEntry(date, summary, html`${renderText(rationale, "Rationale")}${consultedText}`);
}

function renderConditionEntry({ date, status, description }: ConditionEntry): Html {
  return renderEntry(date, CONDITION_STATUS_LABELS[status], renderText(description));
}

/** Joins `heading` to the first block, because WebKit ignores `page-break-after: avoid`. */
function prependHeading(heading: Html, [firstBlock, ...otherBlocks]: Html[]): Html[] {
  return firstBlock ? [html`${heading}${firstBlock}`, ...otherBlocks] : [];
}

function renderBlocks(title: string, blocks: Html[]): Html[] {
  const content = blocks.length > 0 ? blocks : [html`<p class="paragraph">None</p>`];
  return prependHeading(html`<h2>${title}</h2>`, content).map((block) =>
    block.markup.length > MAX_UNBROKEN_MARKUP_LENGTH
      ? block
      : html`<div class="unbroken">${block}</div>`,
  );
}

export function renderCareSection({ care, summary }: Worksheet): Html {
  const { visits, decisions, conditionEntries } = care;
  const plans = summary.period.summaryAndPlans;
  const planBlocks = plans ? [html`<div class="paragraph">${renderText(plans)}</div>`] : null;
  const conditionBlocks = CONDITION_AREAS.flatMap((area) =>
    prependHeading(
      html`<h3>${CONDITION_AREA_LABELS[area]}</h3>`,
      conditionEntries.filter((entry) => entry.area === area).map(renderConditionEntry),
    ),
  );
  const decisionBlocks = DECISION_CATEGORIES.flatMap((category) =>
    prependHeading(
      html`<h3>${DECISION_CATEGORY_LABELS[category]}</h3>`,
      decisions.filter((decision) => decision.category === category).map(renderDecision),
    ),
  );

  return html`${renderFigures("Condition and care report", listSummaryFigures(care))}
  ${
    conditionEntries.length > 0 &&
    renderFigures("Latest status by area", listLatestStatusFigures(conditionEntries))
  }
  ${planBlocks && renderBlocks("Summary and plans for next period", planBlocks)}
  ${renderBlocks("Condition timeline", conditionBlocks)}
  ${renderBlocks("Decisions", decisionBlocks)}
  ${renderBlocks("Visits and contacts", visits.map(renderVisit))}`;
}
