import type { PeriodSummary } from "@/features/periods/repositories/period-summary-repository";
import type { StoredBreakdown } from "@/features/reconciliation/repositories/statement-repository";
import type { CalendarDate } from "@/lib/dates";
import type { ConditionEntry, Decision, Visit, Ward } from "@/lib/db/schema";
import { type Currency, formatAmount } from "@/lib/money";

import type { CategoryAmount, Schedules } from "./schedules";

export interface WorksheetSections {
  care: boolean;
  receipts: boolean;
  disbursements: boolean;
  reconciliation: boolean;
  visitPhotos: boolean;
  voucherPhotos: boolean;
}

export const DEFAULT_SECTIONS: WorksheetSections = {
  care: true,
  receipts: true,
  disbursements: true,
  reconciliation: true,
  visitPhotos: false,
  voucherPhotos: false,
};

/** Each list is in date order, then in order of entry. */
export interface CareRecords {
  visits: Visit[];
  decisions: Decision[];
  conditionEntries: ConditionEntry[];
}

export interface PreviousPeriod {
  summary: PeriodSummary;
  categoryAmounts: CategoryAmount[];
}

/** Everything that the worksheet's text pages print. */
export interface Worksheet {
  ward: Ward;
  currency: Currency;
  preparedDate: CalendarDate;
  summary: PeriodSummary;
  breakdown: StoredBreakdown;
  schedules: Schedules;
  care: CareRecords;
  previous: PreviousPeriod | null;
}

/** A closed period counts as reconciled when its difference is 0. */
export function isReconciled({ period, differenceCents }: PeriodSummary): boolean {
  return period.status !== "open" && differenceCents === 0;
}

/** Null for a reconciled period. */
export function formatBanner(summary: PeriodSummary, currency: Currency): string | null {
  if (isReconciled(summary)) return null;
  return summary.differenceCents === null
    ? "UNRECONCILED – no statement balance entered"
    : `UNRECONCILED – difference ${formatAmount(summary.differenceCents, currency)}`;
}
