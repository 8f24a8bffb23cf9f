import {
  incrementRecordsRevision,
  selectSettings,
} from "@/features/preferences/repositories/settings-repository";
import { toCalendarDate } from "@/lib/dates";
import type { Session } from "@/lib/db/database";
import { type Ward, wards } from "@/lib/db/schema";
import { hasChangedFields } from "@/lib/objects";
import { type Store, getTimestamp } from "@/services/store";

import { type WardFormValues, createWardSchema } from "../lib/ward-schema";

export async function selectWard(session: Session): Promise<Ward | null> {
  return (await session.select().from(wards).get()) ?? null;
}

export function getWard(store: Store): Promise<Ward | null> {
  return store.database.read(selectWard);
}

/** Creates the single ward, or updates it when it exists. */
export function saveWard(store: Store, values: WardFormValues): Promise<void> {
  return store.database.write(async (session) => {
    const fields = createWardSchema(toCalendarDate(store.clock.now())).parse(values);
    const existingWard = await selectWard(session);

    if (existingWard) {
      if (!hasChangedFields(existingWard, fields)) return;
      await session.update(wards).set(fields);
    } else {
      const { disclaimerAcceptedAt } = await selectSettings(session);
      if (!disclaimerAcceptedAt)
        throw new Error("settings.disclaimerAcceptedAt must be set first.");
      await session.insert(wards).values({
        ...fields,
        id: store.createId(),
        disclaimerAcceptedAt,
        createdAt: getTimestamp(store),
      });
    }
    await incrementRecordsRevision(session);
  });
}
