import type { SQLiteDatabase } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "@/lib/db/sql-connection";

/** The part of a SqlConnection that does not depend on where the database is stored. */
export function createStatementRunner(
  database: SQLiteDatabase,
): Omit<SqlConnection, "writeSnapshot"> {
  return {
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // finalizeAsync repeats the error of a failed step, which would replace the original.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    execute: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
