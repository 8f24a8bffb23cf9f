import { parseAmountCents } from "@/lib/money";

import type { SearchDocument } from "./search-documents";
import { toSearchKey } from "./search-key";

export interface SearchTerm {
  key: string;
  /** Null unless the term is an amount. */
  amountRange: { minCents: number; maxCents: number } | null;
}

const FRACTION_PATTERN = /[.,]\d{1,2}(?!\d)/;

/** An amount without a fraction covers its whole unit: "45" matches 45.00 to 45.99. */
function parseAmountRange(text: string): SearchTerm["amountRange"] {
  const cents = parseAmountCents(text);
  if (cents === null) return null;
  // A bank statement shows a payment as negative; stored amounts are positive.
  const minCents = Math.abs(cents);
  return { minCents, maxCents: FRACTION_PATTERN.test(text) ? minCents : minCents + 99 };
}

/** Splits `queryText` at whitespace, unless all of it is one amount, such as "$ 45.10". */
export function parseSearchTerms(queryText: string): SearchTerm[] {
  const key = toSearchKey(queryText.trim());
  const keys = parseAmountRange(key) ? [key] : (key.match(/\S+/g) ?? []);
  return keys.map((termKey) => ({ key: termKey, amountRange: parseAmountRange(termKey) }));
}

export function isAmountMatch({ amountRange }: SearchTerm, amountCents: number | null): boolean {
  if (amountRange === null || amountCents === null) return false;
  return amountCents >= amountRange.minCents && amountCents <= amountRange.maxCents;
}

/** The predicate runs for every document at each keystroke, so it calls nothing but `includes`. */
function createPredicate({ key, amountRange }: SearchTerm): (document: SearchDocument) => boolean {
  if (amountRange === null) return (document) => document.key.includes(key);
  const { minCents, maxCents } = amountRange;
  return ({ key: documentKey, amountCents }) =>
    documentKey.includes(key) ||
    (amountCents !== null && amountCents >= minCents && amountCents <= maxCents);
}

/** Keeps the documents that match every term, by text or by amount. */
export function filterDocuments(
  documents: SearchDocument[],
  terms: SearchTerm[],
): SearchDocument[] {
  return terms.reduce((matches, term) => matches.filter(createPredicate(term)), documents);
}
