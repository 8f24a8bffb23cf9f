import { type SqliteRemoteDatabase, drizzle } from "drizzle-orm/sqlite-proxy";

import { createTaskQueue } from "@/lib/task-queue";

import { migrateDatabase } from "./migrate";
import { type SqlConnection, runInTransaction } from "./sql-connection";

/** The query builder that `Database.read` and `Database.write` pass to their task. */
export type Session = SqliteRemoteDatabase;

/**
 * One connection behind one queue. A task must pass its `session` down: calling `read` or `write`
 * from inside a task deadlocks.
 */
export interface Database {
  read<Result>(task: (session: Session) => Promise<Result>): Promise<Result>;
  /** Runs `task` in one SQL transaction, which rolls back if `task` rejects. */
  write<Result>(task: (session: Session) => Promise<Result>): Promise<Result>;
  writeSnapshot(path: string): Promise<void>;
  close(): Promise<void>;
}

function createSession(connection: SqlConnection): Session {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await connection.query(sql, parameters);
      // For "get", sqlite-proxy expects the row itself, or undefined, which its type omits.
      return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
    },
    // Drizzle reads `casing` only from the third argument; the second is the batch callback.
    undefined,
    { casing: "snake_case" },
  );
}

/** Configures and migrates `connection`, and closes it if that fails. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await connection.execute("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const session = createSession(connection);
  const enqueueTask = createTaskQueue();
  return {
    read: (task) => enqueueTask(() => task(session)),
    write: (task) => enqueueTask(() => runInTransaction(connection, () => task(session))),
    writeSnapshot: (path) => enqueueTask(() => connection.writeSnapshot(path)),
    close: () => enqueueTask(() => connection.close()),
  };
}
