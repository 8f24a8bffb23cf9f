import { addCalendarDays, isDateInRange } from "@/lib/dates";
import type { Transaction } from "@/lib/db/schema";

import type { Random } from "@dev/sample/random";

import { PERIOD, type Payment } from "./generate-year";

export const FAULT_KINDS = [
  "missing",
  "enteredTwice",
  "neverPaid",
  "swappedDigits",
  "wrongDigit",
  "slippedDecimal",
  "wrongType",
] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

export interface Fault {
  kind: FaultKind;
  payment: Payment;
  /** The added or mistyped entry; null when the entry of `payment` is missing. */
  faultyEntry: Transaction | null;
  /** All of the guardian's entries, with the fault. */
  entries: Transaction[];
}

/** Missing, extra and mistyped entries are equally likely. */
const FAULT_GROUPS: FaultKind[][] = [
  ["missing"],
  ["enteredTwice", "neverPaid"],
  ["swappedDigits", "wrongDigit", "slippedDecimal", "wrongType"],
];

/**
 * By design, an entry outside the file's dates is not reported, and a CSV file's first date is the
 * first day on which the bank is open. The last days leave room for a second entry.
 */
const FAULT_RANGE = { startDate: "2026-01-02", endDate: "2026-12-29" };

function mistypeAmount(random: Random, kind: FaultKind, cents: number): number {
  if (kind === "slippedDecimal") {
    return random.pickItem([cents * 10, cents * 100, cents / 10].filter(Number.isInteger));
  }
  const digits = [...String(cents).padStart(3, "0")];
  const index = random.pickInteger(0, digits.length - (kind === "swappedDigits" ? 2 : 1));
  if (kind === "swappedDigits") digits.splice(index, 0, ...digits.splice(index + 1, 1));
  else digits[index] = String(random.pickInteger(0, 9));
  const mistypedCents = Number(digits.join(""));
  const isValid = mistypedCents !== cents && mistypedCents > 0;
  return isValid ? mistypedCents : mistypeAmount(random, kind, cents);
}

function createFaultyEntry(random: Random, kind: FaultKind, entry: Transaction) {
  const extraEntry = { ...entry, id: "extra", sequence: Number.MAX_SAFE_INTEGER };
  switch (kind) {
    case "missing":
      return null;
    case "enteredTwice":
      return { ...extraEntry, date: addCalendarDays(entry.date, random.pickItem([0, 0, 1, 2])) };
    case "neverPaid": {
      const date = addCalendarDays(FAULT_RANGE.startDate, random.pickInteger(0, 361));
      return { ...extraEntry, date, amountCents: random.pickInteger(500, 20_000), reference: null };
    }
    case "wrongType":
      return { ...entry, type: entry.type === "receipt" ? "disbursement" : "receipt" } as const;
    default:
      return { ...entry, amountCents: mistypeAmount(random, kind, entry.amountCents) };
  }
}

/** Puts one fault into a payment that was both made and posted in PERIOD. */
export function injectFault(random: Random, payments: Payment[]): Fault {
  const kind = random.pickItem(random.pickItem(FAULT_GROUPS));
  const payment = random.pickItem(
    payments.filter(
      ({ entry, posting }) =>
        isDateInRange(entry.date, FAULT_RANGE) &&
        isDateInRange(posting.date, PERIOD) &&
        (kind !== "swappedDigits" || !/^(\d)\1\1+$/.test(String(entry.amountCents))),
    ),
  );
  const faultyEntry = createFaultyEntry(random, kind, payment.entry);
  const isExtra = kind === "enteredTwice" || kind === "neverPaid";
  const otherEntries = payments
    .map(({ entry }) => entry)
    .filter((entry) => isExtra || entry !== payment.entry);
  return {
    kind,
    payment,
    faultyEntry,
    entries: faultyEntry ? [...otherEntries, faultyEntry] : otherEntries,
  };
}
