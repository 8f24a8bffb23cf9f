import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { SectionHeading } from "@/components/ui/section-heading";
import { SwitchRow } from "@/components/ui/switch-row";
import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import { formatShortDate } from "@/lib/dates";
import { formatCount, joinDetails } from "@/lib/text";

import { SCHEDULE_TITLES } from "../lib/schedules";
import type { WorksheetSections } from "../lib/worksheet";
import type { SectionCounts } from "../repositories/overview-repository";

interface SectionSwitchesProps {
  counts: SectionCounts;
  sections: WorksheetSections;
  isDisabled: boolean;
  onChange: (sections: WorksheetSections) => void;
}

export function SectionSwitches({ counts, sections, isDisabled, onChange }: SectionSwitchesProps) {
  const summary = useSelectedPeriod();
  const formatCents = useAmountFormatter();
  const { period, differenceCents } = summary;

  const describeSchedule = (count: number, cents: number) =>
    joinDetails([formatCount(count, "entry", "entries"), formatCents(cents)]);

  function describeReconciliation(): string {
    if (differenceCents === null) return "No statement balance yet";
    if (differenceCents !== 0) return `Difference ${formatCents(differenceCents)}`;
    return period.statementDate
      ? `Balanced on ${formatShortDate(period.statementDate)}`
      : "Balanced";
  }

  const rows: { key: keyof WorksheetSections; title: string; detail: string }[] = [
    {
      key: "care",
      title: "Condition and care report",
      detail: joinDetails([
        formatCount(counts.visitCount, "visit"),
        formatCount(counts.decisionCount, "decision"),
        formatCount(counts.conditionCount, "entry", "entries"),
      ]),
    },
    {
      key: "receipts",
      title: SCHEDULE_TITLES.receipt,
      detail: describeSchedule(summary.receiptCount, summary.receiptCents),
    },
    {
      key: "disbursements",
      title: SCHEDULE_TITLES.disbursement,
      detail: describeSchedule(summary.disbursementCount, summary.disbursementCents),
    },
    { key: "reconciliation", title: "Reconciliation summary", detail: describeReconciliation() },
    {
      key: "visitPhotos",
      title: "Visit photos",
      detail: joinDetails([formatCount(counts.visitPhotoCount, "photo"), "four to a page"]),
    },
    {
      key: "voucherPhotos",
      title: "Voucher photos",
      detail: joinDetails([formatCount(counts.voucherPhotoCount, "photo"), "one to a page"]),
    },
  ];

  return (
    <View>
      <SectionHeading title="Include in the PDF" />
      {rows.map(({ key, title, detail }) => (
        <SwitchRow
          key={key}
          title={title}
          detail={detail}
          isOn={sections[key]}
          isDisabled={isDisabled}
          onChange={(isOn) => onChange({ ...sections, [key]: isOn })}
        />
      ))}
      {period.status !== "closed" && (
        <AppText variant="secondary" color="textMuted" style={styles.note}>
          Vouchers are numbered B-1, B-2 and so on, by date. B-numbers can change until the period
          is closed.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  note: { paddingTop: theme.spacing.md },
}));
