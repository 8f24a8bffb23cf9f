import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { SectionHeading } from "@/components/ui/section-heading";
import { formatDate, formatTime, toCalendarDate, toClockTime } from "@/lib/dates";

import type { LatestReport } from "../repositories/report-repository";

interface LatestReportCardProps {
  report: LatestReport;
  onShare: (path: string) => void;
}

function formatFileSize(byteCount: number): string {
  return `${Math.max(0.1, byteCount / 1_000_000).toFixed(1)} MB`;
}

export function LatestReportCard({ report, onShare }: LatestReportCardProps) {
  const { volumes, isOutOfDate } = report;
  const createdAt = new Date(report.createdAt);

  return (
    <View style={styles.section}>
      <SectionHeading
        title="Latest PDF"
        detail={`${formatDate(toCalendarDate(createdAt))}, ${formatTime(toClockTime(createdAt))}`}
      />
      {isOutOfDate && (
        <Notice tone="warning" message="Out of date. Your records have changed since this PDF." />
      )}
      <Card>
        {volumes.map(({ path, byteCount }, index) => (
          <ListRow
            key={path}
            title={
              volumes.length > 1 ? `Share volume ${index + 1} of ${volumes.length}` : "Share PDF"
            }
            detail={formatFileSize(byteCount)}
            leading={<IconTile name="document-text-outline" />}
            trailing={<Icon name="share-outline" color="primary" />}
            hasDivider={index < volumes.length - 1}
            onPress={() => onShare(path)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: theme.spacing.sm },
}));
