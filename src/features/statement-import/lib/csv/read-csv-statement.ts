import { groupBy } from "@/lib/group-by";

import { isBankDate } from "../bank-dates";
import { getDateRange, reverseSigns } from "../bank-statement";
import type { Answers, StatementReading } from "../statement-reading";
import { findColumnIndexes } from "./column-names";
import type { CsvTable, TableRecord } from "./csv-table";
import { detectColumns } from "./detect-columns";
import { detectCreditReversals, reverseNegativeCredits } from "./detect-credit-reversals";
import { detectDateOrder } from "./detect-date-order";
import { detectSign } from "./detect-sign";
import { getCell } from "./read-amounts";
import { readCsvRows } from "./read-csv-rows";
import { hasBalanceMismatch, listVerifiedBalances } from "./running-balance";

/** False for the other party's account, which card rows omit, and for a purchase's own currency. */
function isOwnAccountColumn({ columnNames, sampleRows }: CsvTable, index: number): boolean {
  const isOriginalCurrency =
    /currency/i.test(getCell(columnNames, index)) &&
    /original|foreign|local/i.test(getCell(columnNames, index - 1));
  const isOtherPartyAccount =
    /payee|counter ?party|partner|beneficiary/i.test(getCell(columnNames, index - 1)) &&
    sampleRows.some((cells) => getCell(cells, index) === "");
  return !isOriginalCurrency && !isOtherPartyAccount;
}

/** A record that names no account, or whose cells are unreliable, belongs to every account. */
function splitAccounts(table: CsvTable) {
  const accountIndexes = findColumnIndexes(table.columnNames, ["account"]).filter((index) =>
    isOwnAccountColumn(table, index),
  );
  function getAccountName({ cells, accountTitle, isAligned }: TableRecord): string {
    if (!isAligned || !cells.some(isBankDate)) return "";
    const parts = [accountTitle, ...accountIndexes.map((index) => getCell(cells, index))];
    return parts.filter(Boolean).join(" ");
  }
  const recordNames = table.records.map(getAccountName);
  const names = [...groupBy(recordNames, (name) => name.toLowerCase()).values()]
    .map(([name = ""]) => name)
    .filter(Boolean);

  return {
    names,
    listRecords(accountIndex: number) {
      const keys = ["", names[accountIndex]?.toLowerCase()];
      return table.records.filter((_, index) => keys.includes(recordNames[index]?.toLowerCase()));
    },
  };
}

export function readCsvStatement(table: CsvTable, answers: Answers): StatementReading {
  const detectedColumns = detectColumns(table);
  const columns = { ...detectedColumns.columns, ...answers.columns };
  const detectedOrder = detectDateOrder(
    table.records.map(({ cells }) => getCell(cells, columns.date)),
  );
  const dateOrder = answers.dateOrder ?? detectedOrder.order;
  const accounts = splitAccounts(table);
  const accountIndex = answers.accountIndex ?? 0;

  const isFirstRowBalance = answers.isFirstRowBalance ?? false;
  const {
    rows: parsedRows,
    skippedRows,
    possibleOpeningRow,
  } = readCsvRows(table, accounts.listRecords(accountIndex), {
    columns,
    dateOrder,
    isFirstRowBalance,
  });
  const detectedCredits = detectCreditReversals(parsedRows);
  const areCreditsReversals = answers.areCreditsReversals ?? detectedCredits.areReversals;
  const writtenRows = areCreditsReversals ? reverseNegativeCredits(parsedRows) : parsedRows;
  const detectedSign = detectSign(table, columns, writtenRows);
  const isSignReversed = answers.isSignReversed ?? detectedSign.isReversed;
  const rows = isSignReversed ? reverseSigns(writtenRows) : writtenRows;

  return {
    statement: {
      rows,
      skippedRows,
      dateRange: getDateRange(rows.map(({ date }) => date)),
      balances: listVerifiedBalances(rows),
      hasRunningBalances: true,
    },
    accountNames: accounts.names,
    accountIndex,
    isSignReversed,
    layout: {
      columns,
      columnNames: table.columnNames,
      sampleRows: table.sampleRows,
      dateOrder,
      dateExample: detectedOrder.example,
      possibleOpeningRow,
      isFirstRowBalance,
      negativeCreditRow: rows.find(({ isNegativeCredit }) => isNegativeCredit) ?? null,
      areCreditsReversals,
      hasBalanceMismatch: hasBalanceMismatch(rows),
    },
    isAmbiguous: {
      accountIndex: accounts.names.length > 1,
      columns: detectedColumns.isAmbiguous,
      dateOrder: detectedOrder.isAmbiguous,
      isFirstRowBalance: possibleOpeningRow !== null,
      areCreditsReversals: detectedCredits.isAmbiguous,
      isSignReversed: detectedSign.isAmbiguous,
    },
  };
}
