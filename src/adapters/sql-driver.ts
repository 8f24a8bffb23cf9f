import { openDatabaseAsync } from "expo-sqlite";

import type { SqlDriver } from "@/services/sql-driver";

import { prepareFile, toNativePath } from "./file-store";
import { createStatementRunner } from "./sqlite-statements";

export function createSqlDriver(): SqlDriver {
  return {
    async open(path) {
      const file = prepareFile(path);
      // Without useNewConnection, expo-sqlite returns its cached connection for the same path.
      const database = await openDatabaseAsync(
        file.name,
        { useNewConnection: true },
        file.parentDirectory.uri,
      );
      const runner = createStatementRunner(database);
      return {
        ...runner,
        async writeSnapshot(snapshotPath) {
          await runner.query("VACUUM INTO ?", [toNativePath(prepareFile(snapshotPath).uri)]);
        },
      };
    },
  };
}
