import { formatCount } from "@/lib/text";
import type { Tone } from "@/styles/themes";

import type { Comparison } from "./matching/compare-statement";

interface ComparisonSummary {
  tone: Tone;
  title: string;
  detail: string;
}

function describeOutsideItems({ outsideRowCount, outsideEntryCount }: Comparison): string {
  const parts = [
    outsideEntryCount > 0 &&
      `${formatCount(outsideEntryCount, "entry", "entries")} outside the file’s dates`,
    outsideRowCount > 0 && `${formatCount(outsideRowCount, "bank row")} outside this period`,
  ].filter(Boolean);
  return parts.length > 0 ? ` Not compared: ${parts.join(" and ")}.` : "";
}

export function summarizeComparison(
  comparison: Comparison,
  unreadableCount: number,
): ComparisonSummary {
  const { matches, suggestions, amountDifferences, unmatchedRows, unmatchedEntries } = comparison;
  const findingCount =
    amountDifferences.length + unmatchedRows.length + unmatchedEntries.length + unreadableCount;
  const dismissedCount = comparison.dismissedRows.length + comparison.dismissedEntries.length;
  const counts = [
    `${matches.length.toLocaleString("en-US")} matched`,
    suggestions.length > 0 && `${suggestions.length.toLocaleString("en-US")} probably the same`,
    dismissedCount > 0 && `${dismissedCount.toLocaleString("en-US")} set aside`,
  ];
  const detail = `${counts.filter(Boolean).join(", ")}.${describeOutsideItems(comparison)}`;

  if (findingCount > 0) {
    return { tone: "warning", title: `${formatCount(findingCount, "thing")} to look at`, detail };
  }
  if (suggestions.length > 0) {
    return { tone: "info", title: `${formatCount(suggestions.length, "pair")} to confirm`, detail };
  }
  if (matches.length + dismissedCount > 0)
    return { tone: "success", title: "No differences found", detail };
  return {
    tone: "info",
    title: "Nothing to compare",
    detail: `The file has no transactions in this period.${describeOutsideItems(comparison)}`,
  };
}
