import { MAX_AMOUNT_CENTS, parseAmountCents } from "@/lib/money";

/** 1 for money received, -1 for money paid out. */
export type Direction = 1 | -1;

const MAX_AMOUNT_LENGTH = 40;
const MARKER_PATTERN = /^(cr|dr|db)\.? ?(?=[^a-z])|([^a-z])(cr|dr|db|od)\.?$/i;
/** U+FFFD is a Windows-1252 currency symbol or no-break space that did not decode. */
const CURRENCY_PATTERN = /usd|cad|aud|nzd|gbp|eur|(?:us|ca?|au?|nz)\$|\ufffd/gi;
/** Three decimals are excluded, because "1.200" can be twelve hundred. */
const PADDED_FRACTION_PATTERN = /([.,]\d\d)0{2,}(?=\D*$)/;
/** An exporter that negates an amount by prefixing a minus sign writes a credit as "--45.10". */
const DOUBLE_MINUS_PATTERN = /^--(?=\d)/;
const BLANK_PATTERN = /^(?:[-\u2013\u2014*]*|\$ ?-|n\/?a|null)$/i;

export function isBlankAmount(text: string): boolean {
  return BLANK_PATTERN.test(text);
}

/** Reads the marker of "45.10 CR" or "45.10 DR". */
export function parseAmountMarker(text: string): Direction | null {
  const [, prefix, , suffix] = MARKER_PATTERN.exec(text) ?? [];
  const marker = prefix ?? suffix;
  if (!marker) return null;
  return marker.toLowerCase() === "cr" ? 1 : -1;
}

/** Returns signed cents, or null unless `text` is one unambiguous amount within the app's limit. */
export function parseBankAmountCents(text: string): number | null {
  if (text.length > MAX_AMOUNT_LENGTH) return null;
  const cents = parseAmountCents(
    text
      .replace(DOUBLE_MINUS_PATTERN, "")
      .replace(MARKER_PATTERN, "$2")
      .replace(CURRENCY_PATTERN, "")
      .replace(PADDED_FRACTION_PATTERN, "$1"),
  );
  if (cents === null || Math.abs(cents) > MAX_AMOUNT_CENTS) return null;
  const marker = parseAmountMarker(text);
  return marker === null ? cents : marker * Math.abs(cents);
}

export function isBankAmount(text: string): boolean {
  return parseBankAmountCents(text) !== null;
}

/** The first pattern that matches decides, so "ATM deposit" and "Debit refund" are receipts. */
const DIRECTION_PATTERNS: [RegExp, Direction | null][] = [
  [/^(?:c|cr|crdt|h|haben|bij|\+)$|refund|rebate|card credit$/, 1],
  [/^(?:d|dr|db|dbit|s|soll|af|-)$/, -1],
  [/reversal|return|credit card/, null],
  [/debit|withdraw|\bout\b|expense|disbursement/, -1],
  [/credit|deposit|\bin\b|income|receipt|\b(?:direct)?dep\b/, 1],
  [/\b(?:check|cheque|purchase|pos|atm|fee|charge|sale|bill ?pay(?:ment)?)\b/, -1],
  [/\b(?:interest|int|dividend|div)\b/, 1],
];

/** Reads a transaction type such as "Debit", "CR" or "ATM withdrawal". */
export function parseDirection(text: string): Direction | null {
  const words = text.toLowerCase().replaceAll("_", " ").replace(/\.$/, "");
  return DIRECTION_PATTERNS.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

const RECEIPT_PATTERN =
  /deposit|payroll|salary|pension|dividend|benefit|refund|soc(ial)? sec|\bssa\b|transfer from|\binterest\b(?! charge)/i;
const CARD_PAYMENT_PATTERN = /payment.*thank you|payment received/i;
const DISBURSEMENT_PATTERN = /\b(purchase|withdrawal|pos|point of sale|fee)\b|^che(ck|que)\b/i;

/** Weak evidence from a row's free text, for files that state no direction. */
export function inferDirection(description: string): Direction | null {
  if (RECEIPT_PATTERN.test(description) || CARD_PAYMENT_PATTERN.test(description)) return 1;
  return DISBURSEMENT_PATTERN.test(description) ? -1 : null;
}
