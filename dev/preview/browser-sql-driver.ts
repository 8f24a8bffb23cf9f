import { deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { createStatementRunner } from "@/adapters/sqlite-statements";
import type { FileStore } from "@/services/file-store";
import type { SqlDriver } from "@/services/sql-driver";

import { assertFreeStorage } from "./browser-file-store";
import { getPreviewState } from "./preview-state";

const PAUSE_POLL_INTERVAL_MS = 100;

async function applyDatabaseFaults(): Promise<void> {
  while (getPreviewState().isDatabasePaused) {
    await new Promise((resolve) => setTimeout(resolve, PAUSE_POLL_INTERVAL_MS));
  }
  if (getPreviewState().isDatabaseFailing)
    throw new Error("PreviewState.isDatabaseFailing is true.");
}

/**
 * Runs expo-sqlite in memory and writes the database to `files` after each commit, so that backup
 * and restore find it beside the photos, as they do on a phone.
 */
export function createBrowserSqlDriver(files: FileStore): SqlDriver {
  return {
    async open(path) {
      const options = { useNewConnection: true };
      const database = (await files.exists(path))
        ? await deserializeDatabaseAsync(await files.readBytes(path), options)
        : await openDatabaseAsync(":memory:", options);
      const runner = createStatementRunner(database);
      const writeSnapshot = async (targetPath: string) =>
        files.writeBytes(targetPath, await database.serializeAsync());

      return {
        ...runner,
        writeSnapshot,
        async query(sql, parameters) {
          await applyDatabaseFaults();
          return runner.query(sql, parameters);
        },
        async execute(sql) {
          if (sql !== "COMMIT") return runner.execute(sql);
          assertFreeStorage();
          await runner.execute(sql);
          await writeSnapshot(path);
        },
      };
    },
  };
}
