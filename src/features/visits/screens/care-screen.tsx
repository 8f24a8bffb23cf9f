import { router } from "expo-router";

import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { RecordList } from "@/features/records/components/record-list";
import { formatMonth, toCalendarMonth } from "@/lib/dates";
import { formatCount } from "@/lib/text";
import { useStorePages } from "@/services/store-queries";

import { VisitListRow } from "../components/visit-list-row";
import { getVisitPage } from "../repositories/visit-list-repository";

export function CareScreen() {
  const { period } = useSelectedPeriod();
  const pages = useStorePages(["visits", period.id], (store, cursor) =>
    getVisitPage(store, period.id, cursor),
  );

  return (
    <RecordList
      title="Care"
      pages={pages}
      getHeading={(row) => ({
        title: formatMonth(toCalendarMonth(row.date)),
        detail: formatCount(row.monthVisitCount, "visit"),
      })}
      renderRow={(row) => <VisitListRow row={row} />}
      emptyState={{
        icon: "heart-outline",
        title: "No visits yet",
        message: "Note each visit while it is fresh. They all go into your care report.",
      }}
      addLabel="Add visit"
      onAdd={() => router.navigate("/edit/visit")}
    />
  );
}
