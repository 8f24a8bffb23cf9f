import { BankFileError, MAX_FILE_BYTE_COUNT, type RefusalReason } from "./bank-file-error";
import { type CsvTable, parseCsvTable } from "./csv/csv-table";
import { readCsvStatement } from "./csv/read-csv-statement";
import { type OfxAccount, parseOfxAccounts } from "./ofx/parse-ofx-accounts";
import { readOfxStatement } from "./ofx/read-ofx-statement";
import type { Answers, StatementReading } from "./statement-reading";

export type BankFile =
  { format: "csv"; table: CsvTable } | { format: "ofx"; accounts: OfxAccount[] };

const SIGNATURE_LENGTH = 4096;
const OFX_PATTERN = /OFXHEADER|<(\w+:)?OFX[\s>]/i;

/** Patterns for the start of the decoded text, where U+FFFD stands for any non-UTF-8 byte. */
const REFUSED_SIGNATURES: [RegExp, RefusalReason][] = [
  [/^\s*%PDF-/, "pdf"],
  [/^PK\x03\x04|^\ufffd{2}\x11\ufffd/, "archive"],
  [/^\ufffd{0,2}\0?([^\0]\0){4}/, "utf16"],
  [/^\ufffdPNG|^\ufffd{3}|^\0|[\x01-\x08][^]{0,40}[\x01-\x08]/, "binary"],
  [/^\s*<(!doctype html|html|head|body|table)/i, "webPage"],
  [/^\s*!(type|account|option)/i, "qif"],
];

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) throw new BankFileError("tooLarge");
}

/** Recognizes the format by content, because file names are unreliable. Throws BankFileError. */
export function parseBankFile(bytes: Uint8Array): BankFile {
  assertFileSize(bytes.length);
  const text = new TextDecoder().decode(bytes);
  if (text.trim() === "") throw new BankFileError("empty");

  const signature = text.slice(0, SIGNATURE_LENGTH);
  const refusal = REFUSED_SIGNATURES.find(([pattern]) => pattern.test(signature));
  if (refusal) throw new BankFileError(refusal[1]);
  return OFX_PATTERN.test(signature)
    ? { format: "ofx", accounts: parseOfxAccounts(text) }
    : { format: "csv", table: parseCsvTable(text) };
}

/** Reads one account of `file` with the proposed mapping, overridden by `answers`. */
export function readStatement(file: BankFile, answers: Answers = {}): StatementReading {
  return file.format === "csv"
    ? readCsvStatement(file.table, answers)
    : readOfxStatement(file.accounts, answers);
}
