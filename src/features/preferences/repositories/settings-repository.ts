import { sql } from "drizzle-orm";

import type { Session } from "@/lib/db/database";
import { type Settings, settings } from "@/lib/db/schema";
import { RecordNotFoundError } from "@/lib/errors";
import { type Store, getTimestamp } from "@/services/store";

export async function selectSettings(session: Session): Promise<Settings> {
  const row = await session.select().from(settings).get();
  if (!row) throw new RecordNotFoundError("settings", "1");
  return row;
}

export async function incrementRecordsRevision(session: Session): Promise<void> {
  await session.update(settings).set({ recordsRevision: sql`${settings.recordsRevision} + 1` });
}

export function getSettings(store: Store): Promise<Settings> {
  return store.database.read(selectSettings);
}

export async function updateSettings(store: Store, changes: Partial<Settings>): Promise<void> {
  await store.database.write((session) => session.update(settings).set(changes));
}

export function acceptDisclaimer(store: Store): Promise<void> {
  return updateSettings(store, { disclaimerAcceptedAt: getTimestamp(store) });
}
