import { eq } from "drizzle-orm";

import {
  markPeriodChanged,
  selectWritablePeriod,
} from "@/features/periods/repositories/period-guards";
import { periods } from "@/lib/db/schema";
import { hasChangedFields } from "@/lib/objects";
import type { Store } from "@/services/store";

import { type PlansFormValues, plansSchema } from "../lib/plans-schema";

/** Leaves a reconciled period reconciled, because no figure changes. */
export function savePlans(store: Store, periodId: string, values: PlansFormValues): Promise<void> {
  return store.database.write(async (session) => {
    const period = await selectWritablePeriod(session, periodId);
    const fields = plansSchema.parse(values);
    if (!hasChangedFields(period, fields)) return;
    await session.update(periods).set(fields).where(eq(periods.id, periodId));
    await markPeriodChanged(session, periodId);
  });
}
