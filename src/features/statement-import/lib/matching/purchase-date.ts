import { type CalendarDate, addCalendarDays } from "@/lib/dates";

import type { BankRow } from "../bank-statement";

const MAX_POSTING_DELAY_DAYS = 14;
const MONTH_AND_DAY_PATTERN = /(?:^|\s)(\d\d)\/(\d\d)(?=\s|$)/;

/** Many banks print a card purchase's own date in its text: "PURCHASE AUTHORIZED ON 04/22". */
export function findPurchaseDate({ date, description }: BankRow): CalendarDate | null {
  const [, first, second] = MONTH_AND_DAY_PATTERN.exec(description) ?? [];
  if (first === undefined) return null;

  for (let delayDays = 0; delayDays <= MAX_POSTING_DELAY_DAYS; delayDays += 1) {
    const candidate = addCalendarDays(date, -delayDays);
    if ([`${first}-${second}`, `${second}-${first}`].includes(candidate.slice(5))) return candidate;
  }
  return null;
}
