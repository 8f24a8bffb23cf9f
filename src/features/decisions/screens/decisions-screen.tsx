import { useState } from "react";

import { router } from "expo-router";

import { toOptions } from "@/components/ui/chip";
import { FilterChips } from "@/components/ui/filter-chips";
import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { RecordList } from "@/features/records/components/record-list";
import { DECISION_CATEGORY_LABELS } from "@/features/records/lib/care-labels";
import { formatMonth, toCalendarMonth } from "@/lib/dates";
import type { Decision } from "@/lib/db/schema";
import { useStorePages } from "@/services/store-queries";

import { DecisionListRow } from "../components/decision-list-row";
import { getDecisionPage } from "../repositories/decision-repository";

export function DecisionsScreen() {
  const { period } = useSelectedPeriod();
  const [category, setCategory] = useState<Decision["category"] | null>(null);
  const pages = useStorePages(["decisions", period.id, category], (store, cursor) =>
    getDecisionPage(store, { periodId: period.id, category }, cursor),
  );

  return (
    <RecordList
      title="Decisions"
      pages={pages}
      getHeading={(row) => ({ title: formatMonth(toCalendarMonth(row.date)) })}
      renderRow={(row) => <DecisionListRow row={row} />}
      emptyState={{
        icon: "git-branch-outline",
        title: category
          ? `No ${DECISION_CATEGORY_LABELS[category].toLowerCase()} decisions yet`
          : "No decisions yet",
        message: "When you decide something for your ward, note what it was and why.",
      }}
      addLabel="Add decision"
      onAdd={() =>
        router.navigate({ pathname: "/edit/decision", params: category ? { category } : {} })
      }
    >
      <FilterChips
        label="Filter by category"
        options={toOptions(DECISION_CATEGORY_LABELS)}
        selectedValue={category}
        onSelect={setCategory}
      />
    </RecordList>
  );
}
