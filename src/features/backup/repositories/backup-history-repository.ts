import { max } from "drizzle-orm";

import { hasRecords } from "@/features/periods/repositories/period-repository";
import {
  selectSettings,
  updateSettings,
} from "@/features/preferences/repositories/settings-repository";
import { selectWard } from "@/features/ward/repositories/ward-repository";
import { periods } from "@/lib/db/schema";
import { type Store, getTimestamp } from "@/services/store";

import type { BackupHistory } from "../lib/backup-suggestion";

/** Null until the ward exists. */
export function getBackupHistory(store: Store): Promise<BackupHistory | null> {
  return store.database.read(async (session) => {
    const ward = await selectWard(session);
    if (!ward) return null;
    const latest = await session
      .select({ closedAt: max(periods.closedAt) })
      .from(periods)
      .get();
    return {
      ...(await selectSettings(session)),
      wardCreatedAt: ward.createdAt,
      latestClosedAt: latest?.closedAt ?? null,
      hasRecords: await hasRecords(session),
    };
  });
}

export function dismissBackupSuggestion(store: Store): Promise<void> {
  return updateSettings(store, { backupNoticeDismissedAt: getTimestamp(store) });
}
