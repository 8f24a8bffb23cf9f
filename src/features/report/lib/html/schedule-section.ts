import { formatNumericDate } from "@/lib/dates";
import type { TransactionType } from "@/lib/db/schema";
import { type Currency, formatAmount, sumAmountCents } from "@/lib/money";

import { formatPeriodDates } from "../format-period";
import {
  SCHEDULE_TITLES,
  type ScheduleEntry,
  type Subtotal,
  compareCategories,
  findRepeatedAmounts,
  sumByCategory,
  sumByParty,
} from "../schedules";
import type { PreviousPeriod, Worksheet } from "../worksheet";
import { type Html, html, isolateDirection } from "./html";
import { renderTable } from "./table";
import { type Cell, type Column, getAmountWidth } from "./table-layout";

const LABELS = {
  receipt: {
    plural: "Receipts",
    number: "Entry",
    numbers: "Entries",
    reference: "Reference",
    party: "Payer and description",
    total: "Total receipts",
  },
  disbursement: {
    plural: "Disbursements",
    number: "Voucher",
    numbers: "Vouchers",
    reference: "Check no.",
    party: "Payee and purpose",
    total: "Total disbursements",
  },
};

/** A subtotal with more than these continues in another row, so that each row fits on a page. */
const MAX_NUMBERS_PER_ROW = 100;
const MAX_REPEATED_AMOUNTS_PER_ROW = 10;

interface Schedule {
  type: TransactionType;
  entries: ScheduleEntry[];
  totalCents: number;
  currency: Currency;
}

function getTotalCells({ type, totalCents, currency }: Schedule) {
  const totalText = formatAmount(totalCents, currency);
  const column: Column = { heading: "Amount", width: getAmountWidth([totalText]), isAmount: true };
  return { amountColumn: column, total: [LABELS[type].total, totalText] };
}

function renderEntries(schedule: Schedule): Html[] {
  const labels = LABELS[schedule.type];
  const { amountColumn, total } = getTotalCells(schedule);
  return renderTable({
    title: SCHEDULE_TITLES[schedule.type],
    columns: [
      { heading: labels.number, width: 50 },
      { heading: "Date", width: 62 },
      { heading: labels.reference, width: 59 },
      { heading: labels.party },
      { heading: "Category", width: 100 },
      amountColumn,
    ],
    rows: schedule.entries.map((entry) => [
      entry.number,
      formatNumericDate(entry.date),
      entry.reference ?? "",
      entry.description ? [entry.party, entry.description] : entry.party,
      entry.category,
      formatAmount(entry.amountCents, schedule.currency),
    ]),
    total,
  });
}

/** The non-breaking spaces keep "12 × $2,769.00" on one line. */
function formatRepeatedAmounts({ name, entries }: Subtotal, currency: Currency): string[] {
  return findRepeatedAmounts(entries).map(({ party, count, amountCents }) => {
    const prefix = party === name ? "" : `${isolateDirection(party)}: `;
    const product = `${count}\u00a0×\u00a0${formatAmount(amountCents, currency)}`;
    return `${prefix}${product} = ${formatAmount(count * amountCents, currency)}`;
  });
}

function toSubtotalRows(subtotal: Subtotal, currency: Currency): Cell[][] {
  const numbers = subtotal.entries.map((entry) => entry.number);
  const repeatedAmounts = formatRepeatedAmounts(subtotal, currency);
  const rows: Cell[][] = [];
  while (numbers.length + repeatedAmounts.length > 0) {
    const isFirstRow = rows.length === 0;
    rows.push([
      [
        isFirstRow ? subtotal.name : `${isolateDirection(subtotal.name)}, continued`,
        ...repeatedAmounts.splice(0, MAX_REPEATED_AMOUNTS_PER_ROW),
      ],
      { unbreakableItems: numbers.splice(0, MAX_NUMBERS_PER_ROW) },
      isFirstRow ? formatAmount(subtotal.amountCents, currency) : "",
    ]);
  }
  return rows;
}

function renderSubtotals(schedule: Schedule, heading: string, subtotals: Subtotal[]): Html[] {
  const labels = LABELS[schedule.type];
  const { amountColumn, total } = getTotalCells(schedule);
  return renderTable({
    title: `${labels.plural} by ${heading.toLowerCase()}`,
    columns: [{ heading }, { heading: labels.numbers, width: 190 }, amountColumn],
    rows: subtotals.flatMap((subtotal) => toSubtotalRows(subtotal, schedule.currency)),
    total,
  });
}

function renderComparison(schedule: Schedule, subtotals: Subtotal[], previous: PreviousPeriod) {
  const { type, totalCents, currency } = schedule;
  const previousAmounts = previous.categoryAmounts.filter((amount) => amount.type === type);
  const changes = compareCategories(subtotals, previousAmounts);
  if (changes.length === 0) return null;

  const formatAmounts = (previousCents: number, currentCents: number) => [
    formatAmount(previousCents, currency),
    formatAmount(currentCents, currency),
    (currentCents > previousCents ? "+" : "") +
      formatAmount(currentCents - previousCents, currency),
  ];
  const totals = formatAmounts(sumAmountCents(previousAmounts), totalCents);
  const width = Math.max(90, getAmountWidth(totals));
  return renderTable({
    title: `${LABELS[type].plural} compared with ${formatPeriodDates(previous.summary.period)}`,
    columns: [
      { heading: "Category" },
      ...["Previous period", "This period", "Change"].map((heading) => ({
        heading,
        width,
        isAmount: true,
      })),
    ],
    rows: changes.map((row) => [
      row.category,
      ...formatAmounts(row.previousCents, row.currentCents),
    ]),
    total: [LABELS[type].total, ...totals],
  });
}

export function renderScheduleSection(worksheet: Worksheet, type: TransactionType): Html {
  const { schedules, currency, previous } = worksheet;
  const entries = schedules[type];
  const schedule = { type, entries, currency, totalCents: sumAmountCents(entries) };
  const categorySubtotals = sumByCategory(entries);
  const hasEntries = entries.length > 0;

  return html`${renderEntries(schedule)}
  ${hasEntries && renderSubtotals(schedule, "Category", categorySubtotals)}
  ${hasEntries && type === "receipt" && renderSubtotals(schedule, "Payer", sumByParty(entries))}
  ${previous && renderComparison(schedule, categorySubtotals, previous)}`;
}
