import { type CalendarDate, type DateRange, addCalendarDays, addCalendarMonths } from "@/lib/dates";
import type { Transaction } from "@/lib/db/schema";

import type { Random } from "@dev/sample/random";

import { createBankDescription, isChance, pickBankStyle, pickPostingDate } from "./bank-behavior";
import { PAYEES, type Payee } from "./payees";

export const PERIOD: DateRange = { startDate: "2026-01-01", endDate: "2026-12-31" };

/** Payments start in the previous period, because its last checks clear in this one. */
const FIRST_DATE = "2025-11-01";
const MONTH_COUNT = 16;
const DAY_COUNT = 485;

/** One real payment, as the guardian records it and as the bank posts it. */
export interface Payment {
  entry: Transaction;
  posting: { date: CalendarDate; amountCents: number; description: string; checkNumber: string };
}

function listDates(random: Random, { schedule, maxYearlyCount }: Payee): CalendarDate[] {
  if (schedule === "monthly") {
    const firstDate = addCalendarDays(FIRST_DATE, random.pickInteger(0, 27));
    return Array.from({ length: MONTH_COUNT }, (_, index) => addCalendarMonths(firstDate, index));
  }
  if (schedule === "weekly") {
    const weekday = random.pickInteger(0, 6);
    // Some weeks are skipped, and some payments are a day or two late.
    return Array.from({ length: Math.floor(DAY_COUNT / 7) }, (_, week) => week * 7 + weekday)
      .filter(() => isChance(random, 95))
      .map((day) => day + (isChance(random, 15) ? random.pickInteger(1, 2) : 0))
      .map((day) => addCalendarDays(FIRST_DATE, day));
  }
  const count = Math.round((random.pickInteger(0, maxYearlyCount) * DAY_COUNT) / 365);
  return Array.from({ length: count }, () =>
    addCalendarDays(FIRST_DATE, random.pickInteger(0, DAY_COUNT - 1)),
  );
}

function pickAmountCents(random: Random, { pricing, dollarRange: [minimum, maximum] }: Payee) {
  return pricing === "round" || pricing === "fixedRound"
    ? random.pickInteger(minimum / 5, maximum / 5) * 500
    : random.pickInteger(minimum * 100 + 1, maximum * 100);
}

function planPayments(random: Random) {
  return PAYEES.filter(() => isChance(random, 90))
    .flatMap((payee) => {
      const channel = random.pickItem(payee.channels);
      const fixedCents = payee.pricing.startsWith("fixed") ? pickAmountCents(random, payee) : null;
      return listDates(random, payee).map((date) => ({
        payee,
        channel,
        date,
        amountCents: fixedCents ?? pickAmountCents(random, payee),
      }));
    })
    .sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date));
}

/** Generates the payments of PERIOD, and of the two months on either side, without any error. */
export function generatePayments(random: Random): Payment[] {
  const style = pickBankStyle(random);
  const checkNumberPercent = random.pickItem([100, 100, 90, 50, 0]);
  let lastCheckNumber = random.pickInteger(100, 5000);

  return planPayments(random).map(({ payee, channel, date, amountCents }, index) => {
    const checkNumber = channel === "check" ? String((lastCheckNumber += 1)) : "";
    const [usualName = ""] = payee.names;
    // A form starts with today's date, which a guardian who enters a payment late may keep.
    const entryDelayDays = isChance(random, 5) ? random.pickInteger(1, 3) : 0;
    return {
      entry: {
        id: `entry-${index}`,
        sequence: index,
        periodId: "simulated",
        type: payee.type,
        date: addCalendarDays(date, entryDelayDays),
        amountCents,
        party: isChance(random, 85) ? usualName : random.pickItem(payee.names),
        category: payee.category,
        description: null,
        reference: checkNumber && isChance(random, checkNumberPercent) ? checkNumber : null,
        updatedAt: "",
      },
      posting: {
        date: pickPostingDate(random, date, { channel, type: payee.type }),
        amountCents: payee.type === "receipt" ? amountCents : -amountCents,
        description: createBankDescription(random, style, { payee, channel, date, checkNumber }),
        checkNumber,
      },
    };
  });
}
