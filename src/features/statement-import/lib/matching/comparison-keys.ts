import type { Transaction } from "@/lib/db/schema";

import type { BankRow } from "../bank-statement";

/** A 64-bit digest from two FNV-1a lanes. It identifies a row without keeping the bank's text. */
function hashText(text: string): string {
  let low = 0x811c9dc5;
  let high = 0x9e3779b9;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    low = Math.imul(low ^ code, 0x01000193);
    high = Math.imul(high ^ code, 0x5bd1e995);
  }
  return `${(high >>> 0).toString(36)}-${(low >>> 0).toString(36)}`;
}

/**
 * Returns a function that gives each of `rows` the key that it has in any download of the same
 * format. Identical rows are numbered. Digests are computed on demand, since most rows need none.
 */
export function createRowKeyGetter(rows: readonly BankRow[]): (row: BankRow) => string {
  const counts = new Map<string, number>();
  const identities = new Map<BankRow, string>();
  for (const row of rows) {
    const text = `${row.date}|${row.amountCents}|${row.checkNumber}|${row.description.toLowerCase()}`;
    const count = (counts.get(text) ?? 0) + 1;
    counts.set(text, count);
    identities.set(row, `${text}|${count}`);
  }
  const keys = new Map<BankRow, string>();
  return (row) => {
    const key = keys.get(row) ?? `row:${hashText(identities.get(row) ?? "")}`;
    keys.set(row, key);
    return key;
  };
}

export function getEntryKey({ id }: Transaction): string {
  return `entry:${id}`;
}

export function getPairKey(verdict: "same" | "different", entry: Transaction, rowKey: string) {
  return `${verdict}:${entry.id}:${rowKey}`;
}

/** Returns the ids of the entries in the "different" keys among `keys`. */
export function listRejectedEntryIds(keys: Iterable<string>): Set<string> {
  return new Set([...keys].flatMap((key) => /^different:([^:]+)/.exec(key)?.[1] ?? []));
}

export function listRejectionKeys(keys: readonly string[], entry: Transaction): string[] {
  return keys.filter((key) => key.startsWith(getPairKey("different", entry, "")));
}
