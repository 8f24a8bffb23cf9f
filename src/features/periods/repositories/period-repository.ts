import { periods, settings } from "@/lib/db/schema";
import type { Store } from "@/services/store";

import { type PeriodFormValues, createPeriodSchema } from "../lib/period-schema";
import { markPeriodChanged, selectPeriod } from "./period-guards";

/** Creates a period, selects it and returns its id. */
export function createPeriod(store: Store, values: PeriodFormValues): Promise<string> {
  return store.database.write(async (session) => {
    const otherPeriods = await session.select().from(periods);
    const { beginningBalance, ...dates } = createPeriodSchema(otherPeriods).parse(values);
    const id = store.createId();

    await session
      .insert(periods)
      .values({ id, ...dates, beginningBalanceCents: beginningBalance, status: "open" });
    await session.update(settings).set({ selectedPeriodId: id });
    await markPeriodChanged(session, id);
    return id;
  });
}

export function setSelectedPeriod(store: Store, periodId: string): Promise<void> {
  return store.database.write(async (session) => {
    await selectPeriod(session, periodId);
    await session.update(settings).set({ selectedPeriodId: periodId });
  });
}
