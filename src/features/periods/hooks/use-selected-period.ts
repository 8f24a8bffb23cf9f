import { useStoreValue } from "@/services/store-queries";

import {
  type PeriodSummary,
  getSelectedPeriodSummary,
} from "../repositories/period-summary-repository";

/** Null until Period Setup is saved. */
export function useOptionalSelectedPeriod(): PeriodSummary | null {
  return useStoreValue(["selected-period"], getSelectedPeriodSummary);
}

/** For screens under the main layout, which renders only while a period exists. */
export function useSelectedPeriod(): PeriodSummary {
  const summary = useOptionalSelectedPeriod();
  if (!summary) throw new Error("useSelectedPeriod requires at least one row in periods.");
  return summary;
}
