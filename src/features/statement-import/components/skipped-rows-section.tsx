import { ListRow } from "@/components/ui/list-row";

import { SKIP_REASON_LABELS, type SkippedRow, isUnreadable } from "../lib/bank-statement";
import { type Section, createSection } from "./section-list";

function renderSkippedRow({ location, reason, text }: SkippedRow) {
  return (
    <ListRow title={`${location}: ${SKIP_REASON_LABELS[reason]}`} detail={text} maxLineCount={4} />
  );
}

export function createUnreadableSection(skippedRows: SkippedRow[]): Section {
  return createSection(skippedRows.filter(isUnreadable), renderSkippedRow, {
    title: "Rows that couldn’t be read",
    help: "These are not compared. Check them against your records yourself.",
  });
}

export function createOtherLinesSection(skippedRows: SkippedRow[]): Section {
  return createSection(
    skippedRows.filter((skippedRow) => !isUnreadable(skippedRow)),
    renderSkippedRow,
    { title: "Other lines left out", isInitiallyCollapsed: true },
  );
}
