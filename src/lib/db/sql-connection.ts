export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs any number of statements that have no parameters. */
  execute(sql: string): Promise<void>;
  /** Writes a consistent copy of the database to `path`, a FileStore path that must not exist. */
  writeSnapshot(path: string): Promise<void>;
  close(): Promise<void>;
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execute("BEGIN IMMEDIATE");
  try {
    const result = await task();
    await connection.execute("COMMIT");
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; the failing ROLLBACK must not replace `error`.
    await connection.execute("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
