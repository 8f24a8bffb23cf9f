import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Touchable } from "@/components/ui/touchable";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import { formatDate, formatShortDate } from "@/lib/dates";
import type { Transaction } from "@/lib/db/schema";
import { joinDetails } from "@/lib/text";

interface UnclearedRowProps {
  transaction: Transaction;
  isFromEarlierPeriod: boolean;
  isChecked: boolean;
  onToggle: () => void;
}

export function UnclearedRow({
  transaction,
  isFromEarlierPeriod,
  isChecked,
  onToggle,
}: UnclearedRowProps) {
  const { party, date, reference, type, amountCents } = transaction;
  const amountText = useAmountFormatter()(amountCents);
  const directionText = type === "receipt" ? "received" : "paid out";
  const detail = joinDetails([
    isFromEarlierPeriod ? formatDate(date) : formatShortDate(date),
    reference && `#${reference}`,
    isFromEarlierPeriod && "Earlier period",
  ]);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${party}, ${amountText} ${directionText}, ${detail}`}
      onPress={onToggle}
    >
      <ListRow
        title={party}
        detail={detail}
        maxLineCount={2}
        leading={
          <Icon
            name={isChecked ? "checkbox" : "square-outline"}
            color={isChecked ? "primary" : "textMuted"}
            size={26}
          />
        }
        trailing={
          <View>
            <AppText variant="bodyMedium" align="right" isNumeric>
              {amountText}
            </AppText>
            <AppText variant="secondary" color="textMuted" align="right">
              {directionText}
            </AppText>
          </View>
        }
      />
    </Touchable>
  );
}
