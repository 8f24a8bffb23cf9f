import { type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

export const PAGE_SIZE = 25;

/** The sort key values of the last row of the previous page, or null for the first page. */
export type PageCursor = (string | number)[] | null;

export interface Page<Row> {
  rows: Row[];
  /** Null on the last page. */
  nextCursor: PageCursor;
}

/** The condition for rows that follow `cursor` when sorted by `columns`, all descending. */
export function isAfterCursor(columns: SQLiteColumn[], cursor: PageCursor): SQL | undefined {
  return cursor ? sql`(${sql.join(columns, sql`, `)}) < ${cursor}` : undefined;
}

/** `rows` is the result of a query with `limit(PAGE_SIZE)`. */
export function toPage<Row>(rows: Row[], getCursor: (row: Row) => PageCursor): Page<Row> {
  const lastRow = rows[PAGE_SIZE - 1];
  return { rows, nextCursor: lastRow === undefined ? null : getCursor(lastRow) };
}
