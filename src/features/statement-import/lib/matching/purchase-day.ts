import { toUtcDate } from "../bank-dates";
import type { BankRow } from "../bank-statement";

const MAX_POSTING_DELAY_DAYS = 14;
const MONTH_AND_DAY_PATTERN = /(?:^|\s)(\d\d)\/(\d\d)(?=\s|$)/;

/** Many banks print a card purchase's own date in its text: "PURCHASE AUTHORIZED ON 04/22". */
export function findPurchaseDay({ description }: BankRow, postingDay: number): number | null {
  const match = MONTH_AND_DAY_PATTERN.exec(description);
  if (!match) return null;
  const [first, second] = [Number(match[1]), Number(match[2])];

  for (let day = postingDay; day >= postingDay - MAX_POSTING_DELAY_DAYS; day -= 1) {
    const date = toUtcDate(day);
    const [month, dayOfMonth] = [date.getUTCMonth() + 1, date.getUTCDate()];
    if (month === first && dayOfMonth === second) return day;
    if (month === second && dayOfMonth === first) return day;
  }
  return null;
}
