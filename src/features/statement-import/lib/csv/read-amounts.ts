import {
  type Direction,
  isBlankAmount,
  parseAmountMarker,
  parseBankAmountCents,
  parseDirection,
} from "../bank-amounts";
import type { SkipReason } from "../bank-statement";
import { countWhere } from "../collections";
import type { Columns } from "./detect-columns";

/** An amount as written, and the direction that its column or its row's type gives it. */
interface WrittenAmount {
  cents: number;
  direction: Direction | null;
}

export function getCell(cells: string[], columnIndex: number | null): string {
  return columnIndex === null ? "" : (cells[columnIndex] ?? "");
}

type CellParser = (text: string) => number | null;

/** "2.400" is ambiguous, unless the file's other amounts have a decimal comma. */
function createCellParser(rows: string[][], { amount, debit, credit }: Columns): CellParser {
  const hasAmountMatching = (pattern: RegExp) =>
    rows.some((cells) =>
      [amount, debit, credit].some((index) => pattern.test(getCell(cells, index))),
    );
  const hasDecimalComma = hasAmountMatching(/,\d\d?\D*$/) && !hasAmountMatching(/\.\d\d?\D*$/);
  return (text) => {
    if (isBlankAmount(text)) return 0;
    return parseBankAmountCents(hasDecimalComma ? text.replace(/\.(?=\d{3}\b)/g, "") : text);
  };
}

function readSplitAmount(
  cells: string[],
  columns: Columns,
  parseCell: CellParser,
): WrittenAmount | SkipReason {
  const debitCents = parseCell(getCell(cells, columns.debit));
  const creditCents = parseCell(getCell(cells, columns.credit));
  if (debitCents === null || creditCents === null) return "invalidAmount";
  if (debitCents !== 0 && creditCents !== 0) return "unknownDirection";
  if (debitCents !== 0) return { cents: debitCents, direction: -1 };
  return creditCents === 0 ? "noAmount" : { cents: creditCents, direction: 1 };
}

function readSingleAmounts(
  rows: string[][],
  columns: Columns,
  parseCell: CellParser,
): (WrittenAmount | SkipReason)[] {
  const texts = rows.map((cells) => getCell(cells, columns.amount));
  const amounts = texts.map(parseCell);
  const isUnsigned = amounts.every((cents) => (cents ?? 0) >= 0);
  // A file that marks only its credits, as "45.10 CR", leaves its debits bare.
  const areBareAmountsDebits = isUnsigned && texts.some((text) => parseAmountMarker(text) === 1);
  // An undecoded byte before only some amounts can be a Windows-1252 dash used as a minus sign.
  const isUndecodedByteAmbiguous = isUnsigned && texts.some((text) => /^[$\d]/.test(text));

  return rows.map((cells, index) => {
    const text = texts[index] ?? "";
    const cents = amounts[index] ?? null;
    if (cents === null) return "invalidAmount";
    if (cents === 0) return "noAmount";
    if (columns.direction !== null) {
      const direction = parseDirection(getCell(cells, columns.direction));
      return direction ? { cents, direction } : "unknownDirection";
    }
    if (isUndecodedByteAmbiguous && text.startsWith("\ufffd")) return "invalidAmount";
    if (areBareAmountsDebits) return { cents, direction: parseAmountMarker(text) ?? -1 };
    return { cents, direction: null };
  });
}

/**
 * Returns each row's signed cents, or the reason that it has none. Banks write debits, or credits,
 * all positive or all negative; an amount with the other sign than its column is a reversal.
 */
export function readAmounts(rows: string[][], columns: Columns): (number | SkipReason)[] {
  const parseCell = createCellParser(rows, columns);
  const results =
    columns.amount === null
      ? rows.map((cells) => readSplitAmount(cells, columns, parseCell))
      : readSingleAmounts(rows, columns, parseCell);

  const amounts = results.filter((result) => typeof result !== "string");
  const debits = amounts.filter(({ direction }) => direction === -1);
  const credits = amounts.filter(({ direction }) => direction === 1);
  const areDebitsNegative = countWhere(debits, ({ cents }) => cents < 0) > debits.length / 2;
  const areCreditsNegative = !areDebitsNegative && credits.every(({ cents }) => cents < 0);

  return results.map((result) => {
    if (typeof result === "string") return result;
    const { cents, direction } = result;
    if (direction === -1) return areDebitsNegative ? cents : -cents;
    return direction === 1 && areCreditsNegative ? -cents : cents;
  });
}
