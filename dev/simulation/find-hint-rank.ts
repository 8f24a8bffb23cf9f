import { findHints } from "@/features/reconciliation/lib/find-hints";
import { isDateInRange } from "@/lib/dates";
import type { Transaction } from "@/lib/db/schema";
import { sumSignedCents } from "@/lib/money";

import { PERIOD, type Payment } from "./generate-year";
import type { Fault } from "./inject-fault";

const VISIBLE_HINT_COUNT = 3;

/** Counts the entries that the guardian opens, reading the visible hints from the top. */
export function findHintRank(payments: Payment[], fault: Fault): number | null {
  const isInPeriod = ({ date }: Transaction) => isDateInRange(date, PERIOD);
  const sumCents = (entries: Transaction[]) => sumSignedCents(entries.filter(isInPeriod));
  const hints = findHints({
    differenceCents: sumCents(payments.map(({ entry }) => entry)) - sumCents(fault.entries),
    transactions: fault.entries.filter(isInPeriod),
    period: { ...PERIOD, beginningBalanceCents: 0 },
    statementDate: PERIOD.endDate,
    previousEndingBalanceCents: null,
    unclearedIds: [],
  });

  const { entry: trueEntry } = fault.payment;
  const isFaulty = (entry: Transaction) =>
    entry === fault.faultyEntry || (fault.kind === "enteredTwice" && entry === trueEntry);
  const results = hints.slice(0, VISIBLE_HINT_COUNT).flatMap((hint) => {
    if (hint.cause === "beginningBalance") return [false];
    if (hint.cause !== "missingMonth") return hint.entries.map(isFaulty);
    return hint.missingMonths.map(
      ({ month, example }) =>
        fault.kind === "missing" &&
        trueEntry.date.startsWith(month) &&
        example.category === trueEntry.category,
    );
  });
  return results.indexOf(true) + 1 || null;
}
