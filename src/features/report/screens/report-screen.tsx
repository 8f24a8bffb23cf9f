import { useState } from "react";
import { View } from "react-native";

import { router } from "expo-router";

import { Screen } from "@/components/navigation/screen";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { QueryState } from "@/components/ui/query-state";
import { SectionHeading } from "@/components/ui/section-heading";
import { HomeHeader } from "@/features/periods/components/home-header";
import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { useStoreMutation, useStoreQuery } from "@/services/store-queries";
import { useToday } from "@/services/use-today";

import { FilingCheckList } from "../components/filing-check-list";
import { GenerationFooter } from "../components/generation-footer";
import { LatestReportCard } from "../components/latest-report-card";
import { SectionSwitches } from "../components/section-switches";
import { useReportGeneration } from "../hooks/use-report-generation";
import { DEFAULT_SECTIONS } from "../lib/worksheet";
import { shareSchedulesCsv } from "../repositories/csv-repository";
import { getFailedChecks, getSectionCounts } from "../repositories/overview-repository";
import { getLatestReport } from "../repositories/report-repository";

export function ReportScreen() {
  const { period } = useSelectedPeriod();
  const today = useToday();
  const [sections, setSections] = useState(DEFAULT_SECTIONS);
  const query = useStoreQuery(["report", period.id, today], async (store) => ({
    latestReport: await getLatestReport(store, period.id),
    counts: await getSectionCounts(store, period.id),
    checks: await getFailedChecks(store, period.id, today),
  }));
  const csvExport = useStoreMutation(shareSchedulesCsv, "csv_exported");
  const pdfSharing = useStoreMutation((store, path: string) => store.shareSheet.share(path, "pdf"));
  const sharePdf = (path: string) => void pdfSharing.run(path);
  const generation = useReportGeneration(period.id, sharePdf);

  return (
    <Screen
      hasHeader={false}
      hasTabBar
      footer={
        <>
          <ErrorNotice error={pdfSharing.error} />
          <GenerationFooter
            state={generation.state}
            onStart={() => generation.start(sections)}
            onCancel={generation.cancel}
            onDismiss={generation.dismiss}
          />
        </>
      }
    >
      <HomeHeader title="Report" />
      <Notice message="This is a worksheet. Copy its figures onto your court’s official form." />
      {query.data && !query.error ? (
        <>
          {query.data.latestReport && (
            <LatestReportCard report={query.data.latestReport} onShare={sharePdf} />
          )}
          <FilingCheckList checks={query.data.checks} />
          <SectionSwitches
            counts={query.data.counts}
            sections={sections}
            isDisabled={generation.state.status === "running"}
            onChange={setSections}
          />
          <View>
            <SectionHeading title="In your own words" />
            <ListRow
              title="Summary and plans for next period"
              detail={period.summaryAndPlans ?? "Optional. Printed in the care report."}
              maxLineCount={3}
              leading={<IconTile name="create-outline" />}
              onPress={() => router.navigate("/edit/plans")}
            />
          </View>
          <View>
            <SectionHeading title="For an attorney or accountant" />
            <ListRow
              title="Export schedules as CSV"
              detail="Both in one spreadsheet file"
              leading={<IconTile name="grid-outline" />}
              trailing={<Icon name="share-outline" color="primary" />}
              hasDivider={false}
              onPress={() => void csvExport.run(period)}
            />
            <ErrorNotice error={csvExport.error} />
          </View>
        </>
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
