/** "1 visit", "3 visits" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts of a detail line: "Nov 9 · Medical · #1187". */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/**
 * Returns a key under which names that differ only in letter case, whitespace or
 * apostrophe style are equal.
 */
export function toComparisonKey(name: string): string {
  return name.normalize("NFC").toLowerCase().replace(/\s/g, "").replaceAll("’", "'");
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
