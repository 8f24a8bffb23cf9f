import type { SqlConnection } from "@/lib/db/sql-connection";

export interface SqlDriver {
  /** Opens the database at the FileStore `path`, creating it if absent. Its directory must exist. */
  open(path: string): Promise<SqlConnection>;
}
