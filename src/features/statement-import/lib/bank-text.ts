const CHECK_DESCRIPTION_PATTERN =
  /^(?:paid |electronic |converted |share )?(?:check|cheque|chk|chq|ck|draft)(?: paid| no\.?| number| withdrawal)?[ #:-]*(\d{1,12})\b(?![/.,]\d)/i;

/** Wording that names no payee. "Total" and "New Balance" are absent, because they can. */
const SUMMARY_LABEL_PATTERNS = [
  /^(beginning|opening|starting|ending|closing|previous|daily|available|ledger) (ledger )?bal(ance)?\b\.?( (as (of|at)|on|for)\b|[^a-z]*$)/i,
  /^(bal(ance)?\.? ((brought |carried )?(forward|fwd)|[bc]\/f)|(brought|carried) forward)( (as (of|at)|on|from)\b|[^a-z]*$)/i,
  /^(balance|(anfangs|end)?saldo( anterior| inicial| final)?|(ancien |nouveau )?solde( initial| final)?)( as (of|at)\b|( on| au| al| am)?[^a-z]*$)/i,
  /^(grand total|sub-?totals?|totals|total:|totals? (debits|credits|deposits|withdrawals|for .*)):?$/i,
];

export function isSummaryLabel(text: string): boolean {
  return SUMMARY_LABEL_PATTERNS.some((pattern) => pattern.test(text));
}

/** Collapses whitespace and control characters to single spaces. */
export function normalizeText(text: string): string {
  const collapsedText = text.replace(/[\s\0-\x1f\x7f]+/g, " ").trim();
  return /[^ -~]/.test(collapsedText) ? collapsedText.normalize("NFC") : collapsedText;
}

export function hasUndecodedText(text: string): boolean {
  return text.includes("\ufffd");
}

/** Reads "1187", "#001187" or "Check 1187". Banks write 0 for a row without a check. */
export function parseCheckNumber(text: string): string | null {
  const digits =
    /^(?:no\.?)?[ #]*(\d{1,12})(?:\.0+)?\*?$/i.exec(text)?.[1] ??
    CHECK_DESCRIPTION_PATTERN.exec(text)?.[1];
  return digits?.replace(/^0+/, "") || null;
}

/** Prefers the check number field, then a description such as "Check Paid #558". */
export function findCheckNumber(fieldText: string, description: string): string | null {
  return (
    parseCheckNumber(fieldText) ??
    (CHECK_DESCRIPTION_PATTERN.test(description) ? parseCheckNumber(description) : null)
  );
}

/** Keeps the last four digits of an account number, as statements do: "Checking …6789". */
export function maskAccountNumber(name: string): string {
  return name.slice(0, 100).replace(/\d[\d -]*(\d{4})/g, "…$1");
}
