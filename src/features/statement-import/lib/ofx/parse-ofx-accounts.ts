import { groupBy } from "@/lib/group-by";
import { capitalize } from "@/lib/text";

import { BankFileError, MAX_ROW_COUNT } from "../bank-file-error";
import { type OfxTag, scanOfxTags } from "./scan-ofx-tags";

/** Values by tag name. */
export type OfxFields = Map<string, string>;

export interface OfxTransaction {
  tagName: string;
  fields: OfxFields;
}

export interface OfxStatement {
  fields: OfxFields;
  ledgerBalance: OfxFields;
  transactions: OfxTransaction[];
}

export interface OfxAccount {
  name: string;
  /** A file can hold several statements of one account. */
  statements: OfxStatement[];
}

const STATEMENT_TAGS = ["STMTRS", "CCSTMTRS", "INVSTMTRS"];
const TRANSACTION_TAGS = ["STMTTRN", "STMTTRNP", "INVTRAN"];
const END_TAGS = [...TRANSACTION_TAGS, "BANKTRANLIST", "LEDGERBAL"].map((name) => `/${name}`);

function getAccountName({ fields }: OfxStatement): string {
  const type = fields.get("ACCTTYPE") ?? "Account";
  const label = capitalize(type.toLowerCase());
  return `${label} ${fields.get("ACCTID") ?? ""}`.trim();
}

/** Throws BankFileError. */
export function parseOfxAccounts(text: string): OfxAccount[] {
  if ((text.match(/<STMTTRN\b/gi)?.length ?? 0) > MAX_ROW_COUNT) {
    throw new BankFileError("tooManyRows");
  }
  const statements: OfxStatement[] = [];
  let currentFields: OfxFields | undefined;
  let isComplete = false;

  function startStatement(): OfxStatement {
    const statement = { fields: new Map(), ledgerBalance: new Map(), transactions: [] };
    statements.push(statement);
    return statement;
  }

  function visitTag({ name, value }: OfxTag): void {
    if (name === "OFX" || name === "/OFX") {
      isComplete = name === "/OFX";
    } else if (STATEMENT_TAGS.includes(name)) {
      currentFields = startStatement().fields;
    } else if (TRANSACTION_TAGS.includes(name)) {
      currentFields = new Map();
      const { transactions } = statements.at(-1) ?? startStatement();
      transactions.push({ tagName: name, fields: currentFields });
    } else if (name === "LEDGERBAL") {
      currentFields = statements.at(-1)?.ledgerBalance;
    } else if (END_TAGS.includes(name) || name === "AVAILBAL") {
      currentFields = undefined;
    } else if ((value || name === "CURRENCY") && !currentFields?.has(name)) {
      currentFields?.set(name, value);
    }
  }

  scanOfxTags(text, visitTag);
  if (!isComplete) throw new BankFileError("truncated");
  if (statements.length === 0) throw new BankFileError("noTransactions");
  return [...groupBy(statements, getAccountName)].map(([name, accountStatements]) => ({
    name,
    statements: accountStatements,
  }));
}
