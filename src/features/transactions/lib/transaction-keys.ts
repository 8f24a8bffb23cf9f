import type { Transaction } from "@/lib/db/schema";
import { toComparisonKey } from "@/lib/text";

/** Equal for transactions of one type with one payer or payee. */
export function getPartyKey({ type, party }: Pick<Transaction, "type" | "party">): string {
  return `${type}:${toComparisonKey(party)}`;
}

/** Schedule order: by date, then by order of entry. */
export function compareByDate(first: Transaction, second: Transaction): number {
  if (first.date === second.date) return first.sequence - second.sequence;
  return first.date < second.date ? -1 : 1;
}
