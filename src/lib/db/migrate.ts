import { DatabaseVersionError } from "@/lib/errors";

import { INITIAL_MIGRATION } from "./migrations/001-initial";
import { type SqlConnection, runInTransaction } from "./sql-connection";

/** Append only: `user_version` is the number of entries that a database has applied. */
const MIGRATIONS = [INITIAL_MIGRATION];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query("PRAGMA user_version", []);
  const initialVersion = Number(row?.[0]);
  if (initialVersion > MIGRATIONS.length) {
    throw new DatabaseVersionError(initialVersion, MIGRATIONS.length);
  }

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < initialVersion) continue;
    await runInTransaction(connection, () =>
      connection.execute(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
