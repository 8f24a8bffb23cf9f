import type { Href } from "expo-router";

import type { IconName } from "@/components/ui/icon";
import type { MissingMonth } from "@/features/transactions/lib/find-missing-months";
import { formatMonth, formatShortDate } from "@/lib/dates";
import type { Period, Transaction } from "@/lib/db/schema";
import { formatAmountInput } from "@/lib/money";
import { formatCount } from "@/lib/text";

import { type EntryHint, type Hint, getCorrectedAmountCents } from "./find-hints";

interface HintContext {
  period: Period;
  differenceCents: number;
  formatCents: (cents: number) => string;
}

/** One thing to check, and the screen on which it can be corrected. */
interface HintItem {
  key: string;
  title: string;
  /** Continues `title` after a colon, so it starts in lower case. */
  detail: string;
  href: Href;
}

export interface HintDescription {
  cause: Hint["cause"];
  icon: IconName;
  question: string;
  /** Shown above the list of items. */
  advice: string;
  /** The row's text on Reconcile. */
  summary: string;
  items: HintItem[];
  /** The only item's screen, or the list of items. */
  href: Href;
}

const COMPARE_ADVICE = "Compare each with its bill or statement line before you change it.";

const CAUSE_WORDING = {
  beginningBalance: {
    icon: "flag-outline",
    question: "Is the beginning balance right?",
    advice: "A period begins with the balance that the one before it ended with.",
  },
  afterStatement: {
    icon: "calendar-outline",
    question: "Dated after the statement?",
    advice:
      "Together these equal the difference. Use a later statement, or tick them as not yet cleared.",
  },
  duplicate: {
    icon: "copy-outline",
    question: "Entered twice?",
    advice: "Delete an entry only if the statement shows it once.",
  },
  missingMonth: {
    icon: "repeat-outline",
    question: "A monthly entry missing?",
    advice: "Add an entry only if the statement shows it.",
  },
  wrongType: {
    icon: "swap-vertical",
    question: "Money in and out mixed up?",
    advice: COMPARE_ADVICE,
  },
  slippedDecimal: {
    icon: "calculator-outline",
    question: "Decimal point slipped?",
    advice: `Amounts that are unusual for their payee come first. ${COMPARE_ADVICE}`,
  },
  swappedDigits: {
    icon: "swap-horizontal",
    question: "Two digits swapped?",
    advice: `Amounts that are unusual for their payee come first. ${COMPARE_ADVICE}`,
  },
  notOnStatement: {
    icon: "hourglass-outline",
    question: "Not cleared by the bank yet?",
    advice: "If one of these is not on the statement yet, tick it as not yet cleared.",
  },
} as const satisfies Record<Hint["cause"], { icon: IconName; question: string; advice: string }>;

function describeCorrection(cause: EntryHint["cause"], entry: Transaction, context: HintContext) {
  const { formatCents, differenceCents } = context;
  const amountText = formatCents(entry.amountCents);
  switch (cause) {
    case "afterStatement":
      return `${amountText} ${entry.type === "receipt" ? "came in" : "went out"} after the statement date.`;
    case "duplicate":
      return `${amountText} is in your records twice.`;
    case "wrongType":
      return `${amountText} as a ${entry.type === "receipt" ? "disbursement" : "receipt"} would balance.`;
    case "slippedDecimal":
    case "swappedDigits":
      return `${formatCents(getCorrectedAmountCents(entry, differenceCents))} in place of ${amountText} would balance.`;
    case "notOnStatement":
      return `ticking ${amountText} as not yet cleared would balance.`;
  }
}

function describeMissingMonth(missingMonth: MissingMonth, context: HintContext): HintItem {
  const { example, expectedDate, month } = missingMonth;
  const { type, party, category } = example;
  const amountCents = Math.abs(context.differenceCents);
  return {
    key: `${example.id}:${month}`,
    title: `${party}, ${formatMonth(month)}`,
    detail: `adding ${context.formatCents(amountCents)} would balance.`,
    href: {
      pathname: "/edit/transaction",
      params: { type, party, category, date: expectedDate, amount: formatAmountInput(amountCents) },
    },
  };
}

function listHintItems(hint: Hint, context: HintContext): HintItem[] {
  const { period, formatCents } = context;
  if (hint.cause === "beginningBalance") {
    return [
      {
        key: period.id,
        title: `The last period ended with ${formatCents(hint.previousEndingBalanceCents)}`,
        detail: "beginning with that would balance.",
        href: { pathname: "/edit/period", params: { id: period.id } },
      },
    ];
  }
  if (hint.cause === "missingMonth") {
    return hint.missingMonths.map((missingMonth) => describeMissingMonth(missingMonth, context));
  }
  return hint.entries.map((entry) => ({
    key: entry.id,
    title: `${entry.party}, ${formatShortDate(entry.date)}`,
    detail: describeCorrection(hint.cause, entry, context),
    href: { pathname: "/edit/transaction", params: { id: entry.id } },
  }));
}

export function describeHint(hint: Hint, context: HintContext): HintDescription {
  const { cause } = hint;
  const items = listHintItems(hint, context);
  const description = { cause, ...CAUSE_WORDING[cause], items };
  const [firstItem] = items;
  if (firstItem && items.length === 1) {
    return {
      ...description,
      summary: `${firstItem.title}: ${firstItem.detail}`,
      href: firstItem.href,
    };
  }

  const countText = formatCount(items.length, "entry", "entries");
  return {
    ...description,
    summary:
      cause === "afterStatement"
        ? `${countText} after the statement date add up to the difference.`
        : `${countText} could each explain it.`,
    href: { pathname: "/reconcile/hint", params: { cause } },
  };
}
