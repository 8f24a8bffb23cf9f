/**
 * The first pattern that matches a column's name gives its role. Names are compared in lowercase,
 * without accents, spaces or punctuation; an accented letter that did not decode is absent.
 */
const ROLE_PATTERNS = [
  ["balance", /balance|^(running|ledger|current)?bal$|saldo|solde|kontostand/],
  [
    "postingDate",
    /(post|book|complet|clear|process).*date|date(post|compta)|buchungs(tag|datum)|^posted(on|at)?$/,
  ],
  ["date", /^date|date(time|utc)?$|date[mdy]{6,8}$|datum|fecha|^data|^day$|^time(stamp)?$|valuta$/],
  [
    "checkNumber",
    /che(ck|que)(?!ing|amount|.*(debit|withdraw))|^(chk|chq|ck)|serial|^(num|number|no)$/,
  ],
  ["status", /status$|^state$/],
  ["account", /^(bank)?(account|acct)(name|number|num|no|id|type|nickname)?$|^currency$/],
  ["description", /desc|^narrati|libell|omschrijving|concepto|verwendungszweck|beschreibung/],
  [
    "payee",
    /payee|merchant(name)?$|^name$|^(counterparty|partner)(name)?$|^vendor|empfa?nger|begue?nstigt|^naam/,
  ],
  ["memo", /memo|detail|particulars|^notes?$|^text$|remarks|^reference$|^(trans)?actions?$/],
  [
    "other",
    /ref|id$|number|no$|type|code|method|card|categor|rate$|foreign|local|original|instructed|fee|tax|principal|interest$|quantity|price/,
  ],
  ["amount", /de?bit.*cre?dit|cre?dit.*de?bit|inout/],
  [
    "debit",
    /de?bit|withdraw|(paid|money|funds|amount|cash|^)out|^payments?(amount)?$|^charges?$|^purchases|^subtractions|spent|expense|disburse|^soll|^dr$|cargo/,
  ],
  [
    "credit",
    /cre?dit|deposit|(paid|money|funds|cash)in|^(amount)?in(flow)?$|^additions|received|income|receipts|^haben|^cr$|abono/,
  ],
  ["amount", /amount|amt|betrag|montant|import[eo]|bedrag|^value|^net$|^sum$|^total$/],
] as const;

export type ColumnRole = (typeof ROLE_PATTERNS)[number][0];

/** The columns of free text, the best description first. */
export const TEXT_ROLES: ColumnRole[] = ["description", "payee", "memo"];

const MAX_NAME_LENGTH = 60;

export function getColumnRole(name: string): ColumnRole | null {
  if (name.length > MAX_NAME_LENGTH) return null;
  const key = name
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\((in|out|debit|credit|fee)\)/, "$1")
    .replace(/\(.*\)|\b(usd|cad|aud|nzd|gbp|eur)$|[^a-z]/g, "");
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ?? null;
}

export function findColumnIndexes(columnNames: string[], roles: ColumnRole[]): number[] {
  return columnNames.flatMap((name, index) => {
    const role = getColumnRole(name);
    return role !== null && roles.includes(role) ? [index] : [];
  });
}

/** True when `cells` name both a date column and a column of amounts. */
export function isHeaderRow(cells: string[]): boolean {
  if (cells.some((cell) => /\d{3}|\d[.,]\d/.test(cell))) return false;
  const roles = cells.map(getColumnRole);
  return (
    roles.some((role) => role === "date" || role === "postingDate") &&
    roles.some((role) => role === "amount" || role === "debit" || role === "credit")
  );
}
