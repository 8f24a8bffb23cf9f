import {
  type CalendarDate,
  type DateRange,
  addCalendarDays,
  countDaysBetween,
  listMonths,
} from "@/lib/dates";
import type { conditionEntries, decisions, transactions, visits } from "@/lib/db/schema";

import { type Random, createRandom } from "./random";
import {
  CONDITION_ENTRIES,
  DECISIONS,
  MONTHLY_TRANSACTIONS,
  OCCASIONAL_DISBURSEMENTS,
  VISITS,
} from "./sample-content";

export interface RecordCounts {
  transactionCount: number;
  visitCount: number;
  decisionCount: number;
  conditionCount: number;
}

interface GeneratedRecords {
  transactions: (typeof transactions.$inferInsert)[];
  visits: (typeof visits.$inferInsert)[];
  decisions: (typeof decisions.$inferInsert)[];
  conditionEntries: (typeof conditionEntries.$inferInsert)[];
}

interface GenerationOptions extends RecordCounts {
  seed: number;
  periodId: string;
  range: DateRange;
  timestamp: string;
}

/** Spreads `count` ascending dates over `range`, one in each equal interval. */
function generateDates(random: Random, range: DateRange, count: number): CalendarDate[] {
  const intervalDays = (countDaysBetween(range.startDate, range.endDate) + 1) / count;
  return Array.from({ length: count }, (_, index) =>
    addCalendarDays(
      range.startDate,
      Math.floor((index + random.pickInteger(0, 99) / 100) * intervalDays),
    ),
  );
}

function generateTransactionFields(random: Random, range: DateRange, count: number) {
  const monthlyRows = listMonths(range)
    .flatMap((month, monthIndex) =>
      MONTHLY_TRANSACTIONS.map(({ day, ...fields }) => ({
        ...fields,
        date: `${month}-${String(day).padStart(2, "0")}`,
        reference: fields.category === "Care facility" ? String(1101 + monthIndex) : null,
      })),
    )
    .filter(({ date }) => date <= range.endDate);

  const occasionalRows = generateDates(random, range, Math.max(0, count - monthlyRows.length)).map(
    (date) => {
      const { maxCents, ...fields } = random.pickItem(OCCASIONAL_DISBURSEMENTS);
      const amountCents = random.pickInteger(800, maxCents);
      return { ...fields, type: "disbursement" as const, date, amountCents };
    },
  );
  return [...monthlyRows, ...occasionalRows].slice(0, count);
}

function cycleItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

export function generateRecords(options: GenerationOptions): GeneratedRecords {
  const { periodId, range, timestamp } = options;
  const random = createRandom(options.seed);
  const createKeys = (prefix: string, index: number) => ({
    id: `${prefix}-${index + 1}`,
    periodId,
    updatedAt: timestamp,
  });

  return {
    transactions: generateTransactionFields(random, range, options.transactionCount).map(
      (fields, index) => ({ ...createKeys("transaction", index), ...fields }),
    ),
    visits: generateDates(random, range, options.visitCount).map((date, index) => ({
      ...createKeys("visit", index),
      date,
      time: `${random.pickInteger(10, 17)}:${random.pickItem(["00", "15", "30"])}`,
      createdAt: timestamp,
      ...(index % 7 === 3
        ? {
            contactMethod: "phone",
            durationMinutes: 15,
            notes: "Cheerful. Asked about the family.",
          }
        : {
            contactMethod: "inPerson",
            durationMinutes: random.pickItem([45, 60, 90]),
            ...random.pickItem(VISITS),
          }),
    })),
    decisions: generateDates(random, range, options.decisionCount).map((date, index) => ({
      ...createKeys("decision", index),
      date,
      ...cycleItem(DECISIONS, index),
    })),
    conditionEntries: generateDates(random, range, options.conditionCount).map((date, index) => ({
      ...createKeys("condition", index),
      date,
      ...cycleItem(CONDITION_ENTRIES, index),
    })),
  };
}
