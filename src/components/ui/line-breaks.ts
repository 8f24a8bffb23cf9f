import { joinMinusSigns } from "@/lib/money";

const SPACE_BEFORE_DAY_PERIOD = /(\d:\d\d) ([AP]M)\b/g;
const SPACE_BEFORE_DAY = /\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) (\d)/g;

/** Prevents a line break inside "−$4.50", "9:00 AM" and "Feb 22". */
export function preventValueBreaks(text: string): string {
  return joinMinusSigns(text)
    .replace(SPACE_BEFORE_DAY_PERIOD, "$1\u00a0$2")
    .replace(SPACE_BEFORE_DAY, "$1\u00a0$2");
}
