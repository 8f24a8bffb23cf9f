import { eq } from "drizzle-orm";

import {
  markPeriodChanged,
  selectWritablePeriod,
} from "@/features/periods/repositories/period-guards";
import { hasSamePhotos } from "@/features/photos/lib/photo-schema";
import { deleteUnreferencedPhotos } from "@/features/photos/repositories/photo-files";
import { replacePhotos, selectPhotos } from "@/features/photos/repositories/photo-rows";
import type { RecordInput, StoredRecord } from "@/features/records/lib/record-types";
import type { Session } from "@/lib/db/database";
import { type Visit, visits } from "@/lib/db/schema";
import { hasChangedFields } from "@/lib/objects";
import { type Store, getTimestamp } from "@/services/store";

import { type VisitFormValues, createVisitSchema, toVisitFormValues } from "../lib/visit-schema";

function selectVisit(session: Session, id: string): Promise<Visit | undefined> {
  return session.select().from(visits).where(eq(visits.id, id)).get();
}

export function getVisit(store: Store, id: string): Promise<StoredRecord<VisitFormValues> | null> {
  return store.database.read(async (session) => {
    const visit = await selectVisit(session, id);
    if (!visit) return null;
    const values = toVisitFormValues(visit, await selectPhotos(session, id));
    return { periodId: visit.periodId, values };
  });
}

export async function saveVisit(
  store: Store,
  { id, periodId, values }: RecordInput<VisitFormValues>,
): Promise<void> {
  const previousPhotos = await store.database.write(async (session) => {
    const existing = await selectVisit(session, id);
    const period = await selectWritablePeriod(session, existing?.periodId ?? periodId);
    const { photos, ...fields } = createVisitSchema(period).parse(values);
    const updatedAt = getTimestamp(store);

    if (existing) {
      const hasChanges =
        hasChangedFields(existing, fields) ||
        !hasSamePhotos(await selectPhotos(session, id), photos);
      if (!hasChanges) return [];
      await session
        .update(visits)
        .set({ ...fields, updatedAt })
        .where(eq(visits.id, id));
    } else {
      await session
        .insert(visits)
        .values({ id, periodId, ...fields, createdAt: updatedAt, updatedAt });
    }
    await markPeriodChanged(session, period.id);
    return replacePhotos(session, { ownerType: "visit", ownerId: id }, photos);
  });
  await deleteUnreferencedPhotos(store, previousPhotos);
}

export async function deleteVisit(store: Store, id: string): Promise<void> {
  const previousPhotos = await store.database.write(async (session) => {
    const visit = await selectVisit(session, id);
    if (!visit) return [];
    await selectWritablePeriod(session, visit.periodId);
    await session.delete(visits).where(eq(visits.id, id));
    await markPeriodChanged(session, visit.periodId);
    return replacePhotos(session, { ownerType: "visit", ownerId: id }, []);
  });
  await deleteUnreferencedPhotos(store, previousPhotos);
}
