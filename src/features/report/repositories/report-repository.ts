import { eq } from "drizzle-orm";

import { reports } from "@/lib/db/schema";
import { getReportsDirectory } from "@/services/record-set";
import { type Store, getTimestamp } from "@/services/store";

import { selectWorksheetContext } from "./worksheet-repository";

export interface LatestReport {
  createdAt: string;
  isOutOfDate: boolean;
  volumes: { path: string; byteCount: number }[];
}

interface StagedReport {
  periodId: string;
  sourceKey: string;
  stagingDirectory: string;
  fileNames: string[];
}

/** `reports.filePaths` are relative, because a restore renames the record set's directory. */
function resolveReportPath(store: Store, relativePath: string): string {
  return `${getReportsDirectory(store.recordSetDirectory)}/${relativePath}`;
}

/** Null when the period has no PDF, or its files are gone, as they are after a restore. */
export async function getLatestReport(
  store: Store,
  periodId: string,
): Promise<LatestReport | null> {
  const { row, sourceKey } = await store.database.read(async (session) => ({
    row: await session.select().from(reports).where(eq(reports.periodId, periodId)).get(),
    sourceKey: (await selectWorksheetContext(session, periodId)).sourceKey,
  }));
  if (!row) return null;

  const volumes: LatestReport["volumes"] = [];
  for (const relativePath of row.filePaths) {
    const path = resolveReportPath(store, relativePath);
    if (!(await store.files.exists(path))) return null;
    volumes.push({ path, byteCount: await store.files.getByteCount(path) });
  }
  return { createdAt: row.createdAt, isOutOfDate: row.sourceKey !== sourceKey, volumes };
}

/** Deletes every PDF without a row. It never rejects, because the next call retries. */
export async function deleteUnreferencedReports(store: Store): Promise<void> {
  try {
    const rows = await store.database.read((session) => session.select().from(reports));
    const referencedPaths = rows.flatMap((row) => row.filePaths);
    for (const periodId of await store.files.list(getReportsDirectory(store.recordSetDirectory))) {
      for (const name of await store.files.list(resolveReportPath(store, periodId))) {
        const directory = `${periodId}/${name}`;
        const isReferenced = referencedPaths.some((path) => path.startsWith(`${directory}/`));
        if (!isReferenced) await store.files.remove(resolveReportPath(store, directory));
      }
    }
  } catch {
    return;
  }
}

/**
 * Makes the staged files the period's latest PDF and returns their new paths. The previous files
 * are deleted only after the row is committed.
 */
export async function saveReport(store: Store, staged: StagedReport): Promise<string[]> {
  const { periodId, sourceKey, stagingDirectory, fileNames } = staged;
  const directory = `${periodId}/${store.createId()}`;
  const filePaths = fileNames.map((fileName) => `${directory}/${fileName}`);
  const row = { periodId, sourceKey, filePaths, createdAt: getTimestamp(store) };
  try {
    await store.files.move(stagingDirectory, resolveReportPath(store, directory));
    await store.database.write((session) =>
      session
        .insert(reports)
        .values(row)
        .onConflictDoUpdate({ target: reports.periodId, set: row }),
    );
  } finally {
    await deleteUnreferencedReports(store);
  }
  return filePaths.map((path) => resolveReportPath(store, path));
}
