import { formatNumericDate } from "@/lib/dates";
import type { Period, Transaction } from "@/lib/db/schema";
import { formatAmount, getSignedCents, sumAmountCents } from "@/lib/money";
import { joinDetails } from "@/lib/text";

import { type Worksheet, formatBanner } from "../worksheet";
import { type Figure, renderFigures } from "./figures";
import { type Html, html, isolateDirection } from "./html";
import { renderTable } from "./table";
import { getAmountWidth } from "./table-layout";

/** Some courts ask for these disbursement categories to be stated apart. */
const FEE_CATEGORIES = ["Guardian fees", "Attorney fees"];

export function renderBanner({ summary, currency }: Worksheet): Html | null {
  const banner = formatBanner(summary, currency);
  return banner === null ? null : html`<p class="banner">${banner}</p>`;
}

export function listAccountFigures({ summary, currency }: Worksheet): Figure[] {
  const { beginningBalanceCents, receiptCents, disbursementCents, endingBalanceCents } = summary;
  const formatCents = (cents: number) => formatAmount(cents, currency);
  return [
    { label: "Beginning balance", value: formatCents(beginningBalanceCents) },
    { label: "Plus receipts (Schedule A)", value: formatCents(receiptCents) },
    {
      label: "Beginning balance plus receipts",
      value: formatCents(beginningBalanceCents + receiptCents),
    },
    { label: "Less disbursements (Schedule B)", value: formatCents(disbursementCents) },
    { label: "Ending balance", value: formatCents(endingBalanceCents), isTotal: true },
  ];
}

/** From a statement dated after the period, the guardian enters the balance on its last day. */
function formatBalanceDateSuffix({ statementDate, endDate }: Period): string {
  return statementDate && statementDate > endDate ? ` on ${formatNumericDate(endDate)}` : "";
}

function listStatementFigures({ summary, currency }: Worksheet): Figure[] {
  const { period, statementBalanceCents, endingBalanceCents, differenceCents } = summary;
  const formatCents = (cents: number | null) =>
    cents === null ? null : formatAmount(cents, currency);
  return [
    {
      label: "Statement date",
      value: period.statementDate && formatNumericDate(period.statementDate),
    },
    {
      label: `Statement balance${formatBalanceDateSuffix(period)}`,
      value: formatCents(statementBalanceCents) ?? "Not entered",
    },
    { label: "Ending balance by the records", value: formatCents(endingBalanceCents) },
    { label: "Difference", value: formatCents(differenceCents), isTotal: true },
  ];
}

function listOtherFigures({ summary, schedules, currency }: Worksheet): Figure[] {
  return [
    {
      label: "Disbursements plus ending balance",
      value: formatAmount(summary.disbursementCents + summary.endingBalanceCents, currency),
    },
    ...FEE_CATEGORIES.map((category) => ({
      label: `${category}, included in disbursements`,
      value: formatAmount(
        sumAmountCents(schedules.disbursement.filter((entry) => entry.category === category)),
        currency,
      ),
    })),
  ];
}

function renderBreakdown({ summary, breakdown, schedules, currency }: Worksheet): Html[] | null {
  if (breakdown.accounts.length === 0 || summary.statementBalanceCents === null) return null;

  const toUnclearedRow = ({ id, type, date, party, reference, amountCents }: Transaction) => [
    [
      type === "receipt" ? "Plus receipt not yet cleared" : "Less disbursement not yet cleared",
      joinDetails([
        schedules[type].find((entry) => entry.id === id)?.number ?? "Earlier period",
        formatNumericDate(date),
        isolateDirection(party),
        reference && `No. ${reference}`,
      ]),
    ],
    formatAmount(getSignedCents({ type, amountCents }), currency),
  ];
  const totalText = formatAmount(summary.statementBalanceCents, currency);
  return renderTable({
    title: "The statement balance, worked out",
    columns: [
      { heading: "Account or entry" },
      { heading: "Amount", width: Math.max(100, getAmountWidth([totalText])), isAmount: true },
    ],
    rows: [
      ...breakdown.accounts.map(({ name, balanceCents }) => [
        [name, `Closing balance${formatBalanceDateSuffix(summary.period)}`],
        formatAmount(balanceCents, currency),
      ]),
      ...breakdown.unclearedTransactions.map(toUnclearedRow),
    ],
    total: ["Statement balance", totalText],
  });
}

export function renderReconciliationSection(worksheet: Worksheet): Html {
  const scopeNote = "This summary covers cash accounts only.";
  return html`${renderFigures("Reconciliation summary", listAccountFigures(worksheet), scopeNote)}
  ${renderBanner(worksheet)}
  ${renderFigures("Other figures that forms ask for", listOtherFigures(worksheet))}
  ${renderFigures("Comparison with the statement", listStatementFigures(worksheet))}
  ${renderBreakdown(worksheet)}`;
}
