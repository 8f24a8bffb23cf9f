import { parseBankFile, readStatement } from "@/features/statement-import/lib/bank-file";
import { type Answers, listOpenQuestions } from "@/features/statement-import/lib/statement-reading";

export function encodeLines(lines: string[]): Uint8Array {
  return new TextEncoder().encode(`${lines.join("\n")}\n`);
}

/** An OFX 1 statement. `transactions` holds the tags inside each STMTTRN. */
export function createOfxStatement(
  transactions: string[],
  { account = "<ACCTID>000123456789<ACCTTYPE>CHECKING", dates = "", balance = "" } = {},
): string {
  const list = transactions.map((tags) => `<STMTTRN>${tags}</STMTTRN>`).join("\n");
  const ledgerBalance = balance && `<LEDGERBAL>${balance}</LEDGERBAL>`;
  return `<STMTRS><BANKACCTFROM>${account}</BANKACCTFROM><BANKTRANLIST>${dates}\n${list}</BANKTRANLIST>${ledgerBalance}</STMTRS>`;
}

export function createOfxLines(...statements: string[]): string[] {
  return ["OFXHEADER:100", "DATA:OFXSGML", "", "<OFX>", ...statements, "</OFX>"];
}

/** Reads a file, and flattens the result for literal assertions. */
export function readBankFile(content: string[] | Uint8Array, answers: Answers = {}) {
  const bytes = Array.isArray(content) ? encodeLines(content) : content;
  const reading = readStatement(parseBankFile(bytes), answers);
  const { rows, skippedRows } = reading.statement;
  return {
    ...reading,
    rows: rows.map(({ date, amountCents, description }) => [date, amountCents, description]),
    amounts: rows.map(({ amountCents }) => amountCents),
    dates: rows.map(({ date }) => date),
    checkNumbers: rows.map(({ checkNumber }) => checkNumber),
    skips: skippedRows.map(({ location, reason }) => `${location}: ${reason}`),
    questions: listOpenQuestions(reading, answers),
  };
}
