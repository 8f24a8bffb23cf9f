import { View } from "react-native";

import { AmountRow } from "@/components/ui/amount-row";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { SectionHeading } from "@/components/ui/section-heading";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { formatDateRange } from "@/lib/dates";
import { formatCount } from "@/lib/text";

import { formatMissingPhotos, formatTimestamp } from "../lib/backup-text";
import type { StagedRestore } from "../repositories/restore-repository";

export function RestorePreview({ staged }: { staged: StagedRestore }) {
  const { wardName, createdAt, periodRanges, counts, missingPhotoCount } = staged;
  useAnnouncement("The backup has been checked and is ready to restore.");
  const countRows = [
    ["Visits", counts.visits],
    ["Decisions", counts.decisions],
    ["Condition entries", counts.conditionEntries],
    ["Receipts and disbursements", counts.transactions],
    ["Photos", counts.photos - missingPhotoCount],
  ] as const;

  return (
    <>
      <Card>
        <ListRow leading={<IconTile name="person-outline" />} title={wardName} detail="Ward" />
        <ListRow
          leading={<IconTile name="time-outline" />}
          title="Backup created"
          detail={formatTimestamp(createdAt)}
        />
        <ListRow
          leading={<IconTile name="calendar-outline" />}
          title={formatCount(periodRanges.length, "period")}
          detail={periodRanges.map(formatDateRange).join("\n")}
          hasDivider={false}
        />
      </Card>
      <View>
        <SectionHeading title="In this backup" />
        <Card>
          {countRows.map(([label, count]) => (
            <AmountRow key={label} label={label} amountText={count.toLocaleString("en-US")} />
          ))}
        </Card>
      </View>
      {missingPhotoCount > 0 && (
        <Notice tone="warning" message={formatMissingPhotos(missingPhotoCount)} />
      )}
    </>
  );
}
