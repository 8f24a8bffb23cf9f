import type { Month } from "date-fns";
import { de } from "date-fns/locale/de";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";

const MONTH_INDEXES: Month[] = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
const MIN_PREFIX_LENGTH = 3;

/** With accents, without them, and as Windows-1252 bytes decode in UTF-8. */
function listSpellings(name: string): string[] {
  return [name, name.normalize("NFD").replace(/[^a-z]/g, ""), name.replace(/[^a-z]/g, "\ufffd")];
}

function createMonthsByPrefix(): Map<string, number | null> {
  // "Mrz" is the one usual abbreviation that is not a prefix of its name.
  const months = new Map<string, number | null>([["mrz", 3]]);
  for (const index of MONTH_INDEXES) {
    const month = index + 1;
    const names = [enUS, es, fr, de].flatMap(({ localize }) =>
      listSpellings(localize.month(index, { width: "wide" }).toLowerCase()),
    );
    for (const name of names) {
      for (let length = MIN_PREFIX_LENGTH; length <= name.length; length += 1) {
        const prefix = name.slice(0, length);
        months.set(prefix, months.has(prefix) && months.get(prefix) !== month ? null : month);
      }
    }
  }
  return months;
}

const MONTHS_BY_PREFIX = createMonthsByPrefix();

/**
 * Returns 1 to 12 for a lowercase English, Spanish, French or German month name or abbreviation.
 * Returns null for any other `name`, and for "jui", which starts both "juin" and "juillet".
 */
export function parseMonthName(name: string): number | null {
  return MONTHS_BY_PREFIX.get(name) ?? null;
}
