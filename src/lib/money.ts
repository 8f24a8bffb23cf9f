export const MAX_AMOUNT_CENTS = 9_999_999_999;

export const CURRENCIES = ["USD", "CAD", "AUD", "NZD", "GBP", "EUR"] as const;
export type Currency = (typeof CURRENCIES)[number];

export const CURRENCY_SYMBOLS: Record<Currency, string> = {
  USD: "$",
  CAD: "$",
  AUD: "$",
  NZD: "$",
  GBP: "£",
  EUR: "€",
};

export const MINUS_SIGN = "\u2212";

const NEGATIVE_PATTERNS = [/^[-\u2212\u2013](.+)$/, /^(.+)[-\u2212\u2013]$/, /^\((.+)\)$/];

/**
 * Each pattern captures the whole part and the fraction. "1.234" matches none of them, because it
 * is either 1,234 or a mistyped 1.23.
 */
const MAGNITUDE_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/,
];

function findMatch(patterns: RegExp[], text: string): RegExpExecArray | null {
  return patterns.find((pattern) => pattern.test(text))?.exec(text) ?? null;
}

/** Returns signed integer cents, or null when `text` is not exactly one unambiguous amount. */
export function parseAmountCents(text: string): number | null {
  const signedText = text.replace(/^([^\d.,]*)[$£€]|[$£€]([^\d.,]*)$/, "$1$2").trim();
  const negativeText = findMatch(NEGATIVE_PATTERNS, signedText)?.[1];
  const magnitudeText = (negativeText ?? signedText.replace(/^\+/, "")).trim();

  const [, wholeText = "", fractionText = ""] = findMatch(MAGNITUDE_PATTERNS, magnitudeText) ?? [];
  if (wholeText === "" && fractionText === "") return null;

  const cents = Number(wholeText.replace(/\D/g, "") + fractionText.padEnd(2, "0"));
  if (!Number.isSafeInteger(cents)) return null;
  return negativeText !== undefined && cents !== 0 ? -cents : cents;
}

function formatMagnitude(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, "0");
  return `${digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ",")}.${digits.slice(-2)}`;
}

/** Formats `cents` for display: "−$1,074.50". */
export function formatAmount(cents: number, currency: Currency): string {
  return `${cents < 0 ? MINUS_SIGN : ""}${CURRENCY_SYMBOLS[currency]}${formatMagnitude(cents)}`;
}

/** Line breaking can split "−$4.50" after its sign, which U+2060 WORD JOINER prevents. */
export function joinMinusSigns(text: string): string {
  return text.replace(/\u2212(?=[$£€])/g, `${MINUS_SIGN}\u2060`);
}

/** Formats `cents` as the text of an amount field: "-1,074.50". */
export function formatAmountInput(cents: number): string {
  return `${cents < 0 ? "-" : ""}${formatMagnitude(cents)}`;
}

export function sumAmountCents(entries: readonly { amountCents: number }[]): number {
  return entries.reduce((totalCents, entry) => totalCents + entry.amountCents, 0);
}

export interface TransactionAmount {
  type: "receipt" | "disbursement";
  amountCents: number;
}

/** Positive for a receipt, negative for a disbursement. */
export function getSignedCents({ type, amountCents }: TransactionAmount): number {
  return type === "receipt" ? amountCents : -amountCents;
}

export function sumSignedCents(entries: readonly TransactionAmount[]): number {
  return entries.reduce((totalCents, entry) => totalCents + getSignedCents(entry), 0);
}
