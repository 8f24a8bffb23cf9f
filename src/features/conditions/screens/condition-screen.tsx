import { useState } from "react";

import { router } from "expo-router";

import { toOptions } from "@/components/ui/chip";
import { FilterChips } from "@/components/ui/filter-chips";
import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { RecordList } from "@/features/records/components/record-list";
import { CONDITION_AREA_LABELS } from "@/features/records/lib/care-labels";
import type { ConditionEntry } from "@/lib/db/schema";
import { useStorePages } from "@/services/store-queries";

import { TimelineRow } from "../components/timeline-row";
import { getTimelinePage } from "../repositories/timeline-repository";

export function ConditionScreen() {
  const { period } = useSelectedPeriod();
  const [area, setArea] = useState<ConditionEntry["area"] | null>(null);
  const pages = useStorePages(["timeline", period.id, area], (store, cursor) =>
    getTimelinePage(store, { periodId: period.id, area }, cursor),
  );

  return (
    <RecordList
      title="Condition"
      pages={pages}
      getHeading={(entry) => ({ title: CONDITION_AREA_LABELS[entry.area] })}
      renderRow={(entry, { isLastInGroup }) => (
        <TimelineRow entry={entry} hasConnector={!isLastInGroup} />
      )}
      emptyState={{
        icon: "pulse-outline",
        title: area ? "No entries in this area yet" : "No entries yet",
        message: "Note how your ward is doing, and any change for better or worse.",
      }}
      addLabel="Add entry"
      onAdd={() => router.navigate({ pathname: "/edit/condition", params: area ? { area } : {} })}
    >
      <FilterChips
        label="Filter by area"
        options={toOptions(CONDITION_AREA_LABELS)}
        selectedValue={area}
        onSelect={setArea}
      />
    </RecordList>
  );
}
