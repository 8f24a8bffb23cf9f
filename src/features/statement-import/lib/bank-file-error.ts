export const MAX_FILE_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;

const FORMAT_ADVICE = "On your bank’s website, download the transactions as CSV, OFX or QFX.";

const REFUSAL_MESSAGES = {
  tooLarge: "This file is larger than 10 MB. Download a shorter range of dates.",
  tooManyRows: "This file has more than 50,000 rows. Download a shorter range of dates.",
  empty: "This file is empty. Download it from your bank again.",
  truncated:
    "This file is cut off before its end, so the download didn’t finish. Download it again.",
  pdf: `This is a PDF, which Wardbook can’t compare. ${FORMAT_ADVICE}`,
  archive: `This is a spreadsheet workbook or a zip file. ${FORMAT_ADVICE}`,
  webPage: `This is a web page, not a list of transactions. ${FORMAT_ADVICE}`,
  qif: `This is a QIF file, which Wardbook can’t compare. ${FORMAT_ADVICE}`,
  utf16: "This file was saved as Unicode text (UTF-16). Save it again as “CSV UTF-8”.",
  binary: `This is a picture or another file that isn’t text. ${FORMAT_ADVICE}`,
  noTransactions: "This file has no transactions. Check the dates you chose, and download again.",
  noDates: `No column of dates like 03/31/2026 was found in this file. ${FORMAT_ADVICE}`,
  unknownMonthNames:
    "The months in this file are named in a language that Wardbook can’t read. It reads English, Spanish, French and German. Download the file in one of those, or as OFX or QFX.",
  noAmounts: `No column of amounts like 1,074.50 was found in this file. ${FORMAT_ADVICE}`,
} as const;

export type RefusalReason = keyof typeof REFUSAL_MESSAGES;

export class BankFileError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`The bank file was refused with reason "${reason}".`);
    this.reason = reason;
  }
}

export function getRefusalMessage({ reason }: BankFileError): string {
  return REFUSAL_MESSAGES[reason];
}
