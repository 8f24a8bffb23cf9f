import { router } from "expo-router";

import { ListRow } from "@/components/ui/list-row";
import { DateTile, formatDateTileLabel } from "@/features/records/components/date-tile";
import { DECISION_CATEGORY_LABELS } from "@/features/records/lib/care-labels";
import { getFirstLine } from "@/features/records/lib/first-line";
import type { Decision } from "@/lib/db/schema";
import { joinDetails } from "@/lib/text";

export function DecisionListRow({ row }: { row: Decision }) {
  const detail = joinDetails([DECISION_CATEGORY_LABELS[row.category], getFirstLine(row.rationale)]);

  return (
    <ListRow
      title={row.summary}
      detail={detail}
      maxLineCount={2}
      accessibilityLabel={`${formatDateTileLabel(row.date)}, ${row.summary}, ${detail}`}
      leading={<DateTile date={row.date} />}
      trailing={null}
      onPress={() => router.navigate({ pathname: "/edit/decision", params: { id: row.id } })}
    />
  );
}
