import { MAX_LINE_LENGTH } from "@/lib/field-schemas";

/** Limited to MAX_LINE_LENGTH, because a screen reader speaks a row's whole text. */
export function getFirstLine(text: string): string {
  return text.slice(0, MAX_LINE_LENGTH).replace(/[\r\n].*/s, "");
}
