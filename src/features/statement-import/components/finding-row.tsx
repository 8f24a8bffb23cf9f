import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import { formatDate } from "@/lib/dates";
import type { Transaction } from "@/lib/db/schema";
import { getSignedCents } from "@/lib/money";
import { joinDetails } from "@/lib/text";

import type { BankRow } from "../lib/bank-statement";

export interface FindingAction {
  label: string;
  onPress: () => void;
}

interface LineProps {
  title: string;
  detail: string;
  amountCents: number;
}

function Line({ title, detail, amountCents }: LineProps) {
  const formatCents = useAmountFormatter();
  return (
    <View accessible style={styles.line}>
      <View style={styles.text}>
        <AppText variant="bodyMedium" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
      <View>
        <AppText variant="bodyMedium" align="right" isNumeric>
          {formatCents(Math.abs(amountCents))}
        </AppText>
        <AppText
          variant="secondary"
          color={amountCents > 0 ? "success" : "textMuted"}
          align="right"
        >
          {amountCents > 0 ? "received" : "paid out"}
        </AppText>
      </View>
    </View>
  );
}

interface FindingRowProps {
  entry?: Transaction;
  row?: BankRow;
  actions?: FindingAction[];
}

/** An entry, a bank row, or one above the other, with what the guardian can do about it. */
export function FindingRow({ entry, row, actions = [] }: FindingRowProps) {
  const rowTitle = row?.description || "No description";
  const subject = entry
    ? `${entry.party}, ${formatDate(entry.date)}`
    : `${rowTitle}, ${row && formatDate(row.date)}`;

  return (
    <View style={styles.row(actions.length > 0)}>
      {entry && (
        <Line
          title={entry.party}
          detail={joinDetails([
            row && "Your entry",
            formatDate(entry.date),
            entry.reference && `#${entry.reference}`,
          ])}
          amountCents={getSignedCents(entry)}
        />
      )}
      {row && (
        <Line
          title={rowTitle}
          detail={joinDetails([
            entry && "Bank",
            formatDate(row.date),
            row.checkNumber && `#${row.checkNumber}`,
          ])}
          amountCents={row.amountCents}
        />
      )}
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Touchable
            key={label}
            aria-label={`${label}: ${subject}`}
            onPress={() => onPress()}
            style={styles.action}
          >
            <AppText variant="secondaryStrong" color="primary">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  row: (hasActions: boolean) => ({
    paddingTop: theme.spacing.xs,
    paddingBottom: hasActions ? theme.spacing.xs : theme.spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
  }),
  // The amount wraps below the text when both do not fit, so it is never truncated.
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: theme.spacing.md,
    paddingTop: theme.spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 * runtime.fontScale, minWidth: 0 },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: theme.spacing.xl },
  action: { justifyContent: "center", maxWidth: "100%" },
}));
