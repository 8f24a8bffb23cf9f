import type { DateOrder } from "./bank-dates";
import type { BankRow, BankStatement } from "./bank-statement";
import type { Columns } from "./csv/detect-columns";
import type { DateOrderDetection } from "./csv/detect-date-order";

/** The guardian's choices. An absent field takes the proposed value. */
export interface Answers {
  accountIndex?: number;
  columns?: Partial<Columns>;
  dateOrder?: DateOrder;
  isFirstRowBalance?: boolean;
  areCreditsReversals?: boolean;
  isSignReversed?: boolean;
}

export type Question = keyof Answers;

export interface CsvLayout {
  columns: Columns;
  columnNames: string[];
  sampleRows: string[][];
  dateOrder: DateOrder;
  dateExample: DateOrderDetection["example"];
  /** The oldest row, when it is either an opening balance or the first deposit of a new account. */
  possibleOpeningRow: BankRow | null;
  isFirstRowBalance: boolean;
  /** The first credit, when all credits are negative beside positive debits. */
  negativeCreditRow: BankRow | null;
  areCreditsReversals: boolean;
  /** True when the amounts do not explain the running balance, so a column may be misread. */
  hasBalanceMismatch: boolean;
}

/** A statement, and the mapping that produced it. */
export interface StatementReading {
  statement: BankStatement;
  accountNames: string[];
  accountIndex: number;
  isSignReversed: boolean;
  /** Null for OFX, whose fields and date order are fixed. */
  layout: CsvLayout | null;
  isAmbiguous: Record<Question, boolean>;
}

const QUESTIONS: Question[] = [
  "accountIndex",
  "columns",
  "dateOrder",
  "isFirstRowBalance",
  "areCreditsReversals",
  "isSignReversed",
];

export function listOpenQuestions({ isAmbiguous }: StatementReading, answers: Answers): Question[] {
  return QUESTIONS.filter((question) => isAmbiguous[question] && answers[question] === undefined);
}
