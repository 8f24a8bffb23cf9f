import { type CalendarDate, addCalendarDays, toLocalDate } from "@/lib/dates";

import type { Random } from "@dev/sample/random";

import type { Channel, Payee } from "./payees";

// prettier-ignore
const BANK_HOLIDAYS = new Set([
  "2025-11-11", "2025-11-27", "2025-12-25", "2026-01-01", "2026-01-19", "2026-02-16", "2026-05-25",
  "2026-06-19", "2026-09-07", "2026-10-12", "2026-11-11", "2026-11-26", "2026-12-25", "2027-01-01",
  "2027-01-18", "2027-02-15",
]);

export function isChance(random: Random, percent: number): boolean {
  return random.pickInteger(1, 100) <= percent;
}

/** Moves by `step` days until the bank is open. */
function findBusinessDay(date: CalendarDate, step: 1 | -1): CalendarDate {
  const isClosed = toLocalDate(date).getDay() % 6 === 0 || BANK_HOLIDAYS.has(date);
  return isClosed ? findBusinessDay(addCalendarDays(date, step), step) : date;
}

function addBusinessDays(date: CalendarDate, dayCount: number): CalendarDate {
  const businessDay = findBusinessDay(date, 1);
  return dayCount === 0
    ? businessDay
    : addBusinessDays(addCalendarDays(businessDay, 1), dayCount - 1);
}

/** Most payees deposit a check within a week or two, and a few hold it for up to two months. */
function pickCheckDelayDays(random: Random): number {
  if (isChance(random, 70)) return random.pickInteger(1, 7);
  return isChance(random, 85) ? random.pickInteger(8, 21) : random.pickInteger(22, 60);
}

export function pickPostingDate(
  random: Random,
  date: CalendarDate,
  { channel, type }: { channel: Channel; type: Payee["type"] },
): CalendarDate {
  switch (channel) {
    case "check":
      return findBusinessDay(addCalendarDays(date, pickCheckDelayDays(random)), 1);
    case "card":
      // An online seller charges when it ships.
      return addBusinessDays(date, random.pickInteger(0, isChance(random, 95) ? 2 : 5));
    case "deposit":
      return addBusinessDays(date, random.pickInteger(0, 4));
    case "ach":
      // A benefit that falls due on a closed day is paid on the business day before.
      return type === "receipt"
        ? findBusinessDay(date, -1)
        : addBusinessDays(date, random.pickInteger(0, 2));
    default:
      return findBusinessDay(date, 1);
  }
}

export interface BankStyle {
  cardPrefix: string;
  checkPrefix: string;
  maxDescriptionLength: number;
}

export function pickBankStyle(random: Random): BankStyle {
  return {
    cardPrefix: random.pickItem(["", "POS DEBIT ", "CHECKCARD 0000 ", "PURCHASE AUTHORIZED ON "]),
    checkPrefix: random.pickItem(["CHECK ", "CHECK # ", "Check Paid #", "SHARE DRAFT "]),
    maxDescriptionLength: random.pickItem([32, 80, 80]),
  };
}

export function createBankDescription(
  random: Random,
  style: BankStyle,
  payment: { payee: Payee; channel: Channel; date: CalendarDate; checkNumber: string },
): string {
  const { payee, channel, date, checkNumber } = payment;
  const serial = random.pickInteger(1000, 99_999);
  const cardDate = style.cardPrefix.endsWith("ON ") ? `${date.slice(5).replace("-", "/")} ` : "";
  const descriptions: Record<Channel, string> = {
    ach: `${payee.descriptor} PPD ID: ${serial}`,
    atm: `ATM WITHDRAWAL ${serial} 100 MAIN ST`,
    bank: payee.descriptor,
    card: `${style.cardPrefix}${cardDate}${payee.descriptor} ${serial} SPRINGFIELD IL`,
    check: `${style.checkPrefix}${checkNumber}`,
    deposit: "MOBILE DEPOSIT",
    // The bank shows the person's legal name, which the guardian's records do not use.
    zelle: `ZELLE ${payee.type === "receipt" ? "FROM SAMPLE" : "TO EXAMPLE"} CONF# ${serial.toString(36)}`,
  };
  return descriptions[channel].slice(0, style.maxDescriptionLength);
}
