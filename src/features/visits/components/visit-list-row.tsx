import { View, useWindowDimensions } from "react-native";

import { router } from "expo-router";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { DateTile, formatDateTileLabel } from "@/features/records/components/date-tile";
import { getFirstLine } from "@/features/records/lib/first-line";
import { formatCount } from "@/lib/text";

import { formatVisitTitle } from "../lib/visit-title";
import type { VisitRow } from "../repositories/visit-list-repository";

export function VisitListRow({ row }: { row: VisitRow }) {
  const { fontScale } = useWindowDimensions();
  const title = formatVisitTitle(row);
  const firstLine = getFirstLine(row.notes);
  const hasPhotos = row.photoCount > 0;
  const photoText = hasPhotos ? `, ${formatCount(row.photoCount, "photo")}` : "";

  return (
    <ListRow
      title={title}
      detail={firstLine}
      maxLineCount={fontScale > 1.2 ? 2 : 1}
      accessibilityLabel={`${formatDateTileLabel(row.date)}, ${title}, ${firstLine}${photoText}`}
      leading={<DateTile date={row.date} />}
      trailing={
        hasPhotos ? (
          <View style={styles.photoCount}>
            <Icon name="image-outline" color="textMuted" size={16} />
            <AppText variant="secondary" color="textMuted" isNumeric>
              {row.photoCount}
            </AppText>
          </View>
        ) : null
      }
      onPress={() => router.navigate({ pathname: "/edit/visit", params: { id: row.id } })}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  photoCount: { flexDirection: "row", alignItems: "center", gap: theme.spacing.xs },
}));
