import type { Period } from "@/lib/db/schema";
import type { Store } from "@/services/store";

import { hasRecords } from "./period-repository";
import {
  type PeriodSummary,
  selectNextPeriod,
  selectPreviousPeriodSummary,
} from "./period-summary-repository";

interface HomeNoticeState {
  previousSummary: PeriodSummary | null;
  nextPeriod: Period | null;
  isEmpty: boolean;
}

export function getHomeNoticeState(store: Store, period: Period): Promise<HomeNoticeState> {
  return store.database.read(async (session) => ({
    previousSummary: await selectPreviousPeriodSummary(session, period),
    nextPeriod: await selectNextPeriod(session, period),
    isEmpty: !(await hasRecords(session, period.id)),
  }));
}
