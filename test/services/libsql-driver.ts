import { mkdirSync } from "node:fs";
import { dirname, join } from "node:path";

import Database from "libsql";

import type { SqlValue } from "@/lib/db/sql-connection";
import type { SqlDriver } from "@/services/sql-driver";

/** Real SQLite files under `rootDirectory`. Like iOS, libsql binds every number as REAL. */
export function createLibsqlDriver(rootDirectory: string): SqlDriver {
  return {
    async open(path) {
      const database = new Database(join(rootDirectory, path));
      // Tests simulate process termination, not power loss, so they do not need fsync.
      database.exec("PRAGMA synchronous = OFF");
      return {
        async query(sql, parameters) {
          const statement = database.prepare(sql);
          if (statement.columns().length > 0)
            return statement.raw().all(parameters) as SqlValue[][];
          statement.run(parameters);
          return [];
        },
        async execute(sql) {
          database.exec(sql);
        },
        async writeSnapshot(snapshotPath) {
          const absolutePath = join(rootDirectory, snapshotPath);
          mkdirSync(dirname(absolutePath), { recursive: true });
          database.prepare("VACUUM INTO ?").run([absolutePath]);
        },
        async close() {
          database.close();
        },
      };
    },
  };
}
