import { useState } from "react";

import { Stack, router } from "expo-router";

import { Screen } from "@/components/navigation/screen";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { formatDateRange } from "@/lib/dates";
import { useStoreQuery } from "@/services/store-queries";

import { CategoryBars } from "../components/category-bars";
import { MonthBars } from "../components/month-bars";
import { type MoneySummary, getMoneySummary } from "../repositories/money-summary-repository";

function SummaryCharts({ categories, months }: MoneySummary) {
  const { period, receiptCents, disbursementCents } = useSelectedPeriod();
  const [grouping, setGrouping] = useState<"category" | "month">("category");

  if (categories.length === 0) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title="Nothing to add up yet"
        message="Totals by category and by month appear once money is entered."
      >
        {period.status !== "closed" && (
          <Button
            label="Add an entry"
            icon="add"
            onPress={() => router.navigate("/edit/transaction")}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      <AppText color="textMuted" align="center">
        {formatDateRange(period)}
      </AppText>
      <SegmentedControl
        label="Grouping"
        options={[
          { value: "category", label: "By category" },
          { value: "month", label: "By month" },
        ]}
        selectedValue={grouping}
        onSelect={setGrouping}
      />
      {grouping === "month" ? (
        <MonthBars months={months} />
      ) : (
        <>
          <CategoryBars
            title="Money received"
            totalCents={receiptCents}
            categories={categories.filter(({ type }) => type === "receipt")}
          />
          <CategoryBars
            title="Money paid out"
            totalCents={disbursementCents}
            categories={categories.filter(({ type }) => type === "disbursement")}
          />
        </>
      )}
    </>
  );
}

export function MoneySummaryScreen() {
  const { period } = useSelectedPeriod();
  const summaryQuery = useStoreQuery(
    ["money-summary", period.id],
    (store) => getMoneySummary(store, period),
    { gcTime: 0 },
  );

  return (
    <Screen>
      <Stack.Screen options={{ title: "Money summary" }} />
      {summaryQuery.data ? (
        <SummaryCharts {...summaryQuery.data} />
      ) : (
        <QueryState query={summaryQuery} />
      )}
    </Screen>
  );
}
