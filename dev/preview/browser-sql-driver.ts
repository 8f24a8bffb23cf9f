import { deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { createStatementRunner } from "@/adapters/sqlite-statements";
import type { FileStore } from "@/services/file-store";
import type { SqlDriver } from "@/services/sql-driver";

import { assertFreeStorage } from "./browser-file-store";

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
