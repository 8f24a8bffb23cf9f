import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { closeScreen } from "@/components/navigation/close-screen";
import { Screen } from "@/components/navigation/screen";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/error-notice";
import { IconTile } from "@/components/ui/icon-tile";
import { QueryState } from "@/components/ui/query-state";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { ClosedPeriodNotice } from "@/features/periods/components/closed-period-notice";
import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { useStoreQuery } from "@/services/store-queries";

import { useFindingActions } from "../hooks/use-finding-actions";
import { type BankStatement, isUnreadable } from "../lib/bank-statement";
import { countWhere } from "../lib/collections";
import { summarizeComparison } from "../lib/comparison-summary";
import { type Comparison, compareStatement } from "../lib/matching/compare-statement";
import type { StatementReading } from "../lib/statement-reading";
import { getComparisonRecords } from "../repositories/comparison-repository";
import { BalanceOffer } from "./balance-offer";
import { createResultSections } from "./result-sections";
import { SectionList } from "./section-list";
import { createUnreadableSection } from "./skipped-rows-section";

function SummaryCard({
  comparison,
  statement,
}: {
  comparison: Comparison;
  statement: BankStatement;
}) {
  const { tone, title, detail } = summarizeComparison(
    comparison,
    countWhere(statement.skippedRows, isUnreadable),
  );
  useAnnouncement(title);
  return (
    <Card>
      <View style={styles.summary}>
        <IconTile name={tone === "success" ? "checkmark" : "search"} tone={tone} />
        <View style={styles.summaryText}>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {detail}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

interface ComparisonResultsProps {
  reading: StatementReading;
  onShowPreview: () => void;
}

export function ComparisonResults({ reading, onShowPreview }: ComparisonResultsProps) {
  const { statement } = reading;
  const { period } = useSelectedPeriod();
  const actions = useFindingActions(period.id);
  const records = useStoreQuery(["comparison-records", period.id], (store) =>
    getComparisonRecords(store, period.id),
  );
  const comparison = records.data && compareStatement({ ...records.data, statement, period });

  if (!comparison || !records.data || records.error) {
    return (
      <Screen>
        <QueryState query={records} />
      </Screen>
    );
  }

  const isReadOnly = period.status === "closed";
  const { dismissalKeys } = records.data;
  return (
    <SectionList
      header={
        <>
          <SummaryCard comparison={comparison} statement={statement} />
          {isReadOnly && <ClosedPeriodNotice periodId={period.id} />}
          <BalanceOffer reading={reading} period={period} />
        </>
      }
      sections={[
        createUnreadableSection(statement.skippedRows),
        ...createResultSections({ comparison, dismissalKeys, actions, isReadOnly }),
      ]}
      footer={
        <>
          <ErrorNotice error={actions.error} />
          {actions.confirmationSheet}
          <View style={styles.buttons}>
            <View style={styles.button}>
              <Button variant="secondary" label="View file" onPress={onShowPreview} />
            </View>
            <View style={styles.button}>
              <Button label="Done" onPress={closeScreen} />
            </View>
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  summary: { flexDirection: "row", gap: theme.spacing.md, paddingVertical: theme.spacing.md },
  summaryText: { flex: 1, justifyContent: "center" },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.md },
  button: { flexGrow: 1, flexShrink: 1, flexBasis: 130 * runtime.fontScale },
}));
