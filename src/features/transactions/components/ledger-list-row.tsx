import { View } from "react-native";

import { router } from "expo-router";

import { AppText } from "@/components/ui/app-text";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { PhotoImage } from "@/features/photos/components/photo-image";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import { formatShortDate } from "@/lib/dates";
import { joinDetails } from "@/lib/text";

import type { LedgerRow } from "../repositories/ledger-repository";

export function LedgerListRow({ row }: { row: LedgerRow & { runningTotalCents: number } }) {
  const formatCents = useAmountFormatter();
  const amountText = formatCents(row.amountCents);
  const runningTotalText = formatCents(row.runningTotalCents);
  const detail = joinDetails([
    formatShortDate(row.date),
    row.category,
    row.reference && `#${row.reference}`,
  ]);

  return (
    <ListRow
      title={row.party}
      detail={detail}
      maxLineCount={2}
      accessibilityLabel={`${row.party}, ${detail}, ${amountText}, ${runningTotalText} running total`}
      leading={
        row.voucherFileName ? (
          <PhotoImage fileName={row.voucherFileName} width={38} height={46} />
        ) : (
          <IconTile name="arrow-down" tone="success" />
        )
      }
      trailing={
        <View>
          <AppText variant="bodyMedium" align="right" isNumeric>
            {amountText}
          </AppText>
          <AppText variant="secondary" color="textMuted" align="right" isNumeric>
            {runningTotalText}
          </AppText>
        </View>
      }
      onPress={() => router.navigate({ pathname: "/edit/transaction", params: { id: row.id } })}
    />
  );
}
