import { Text, View } from "react-native";

import { router } from "expo-router";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { IconTile } from "@/components/ui/icon-tile";
import { preventValueBreaks } from "@/components/ui/line-breaks";
import { Touchable } from "@/components/ui/touchable";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import { formatDate } from "@/lib/dates";
import { fonts } from "@/styles/tokens";

import { createExcerpt, selectMatchingTexts } from "../lib/excerpt";
import type { SearchDocument } from "../lib/search-documents";
import { type SearchTerm, isAmountMatch } from "../lib/search-terms";

/** The icon of the tab that lists each type of record. */
const ICONS = {
  visit: "heart-outline",
  decision: "git-branch-outline",
  condition: "pulse-outline",
  transaction: "wallet-outline",
} as const;

function Excerpt({ text, terms }: { text: string; terms: SearchTerm[] }) {
  return createExcerpt(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

interface SearchResultRowProps {
  result: SearchDocument;
  terms: SearchTerm[];
}

export function SearchResultRow({ result, terms }: SearchResultRowProps) {
  const formatCents = useAmountFormatter();
  const { recordType, id, amountCents } = result;
  const hasAmountMatch = terms.some((term) => isAmountMatch(term, amountCents));

  return (
    <Touchable
      onPress={() => router.navigate({ pathname: `/edit/${recordType}`, params: { id } })}
      style={styles.row}
    >
      <IconTile name={ICONS[recordType]} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="bodyMedium" numberOfLines={2} style={styles.title}>
            <Excerpt text={result.title} terms={terms} />
          </AppText>
          {amountCents !== null && (
            <AppText variant="bodyMedium" isNumeric style={hasAmountMatch && styles.match}>
              {formatCents(amountCents)}
            </AppText>
          )}
        </View>
        <AppText variant="secondary" color="textMuted">
          <Excerpt text={result.typeLabel} terms={terms} /> ·{" "}
          {preventValueBreaks(formatDate(result.date))}
        </AppText>
        {selectMatchingTexts(result.texts, terms).map((text, index) => (
          <AppText key={index} variant="secondary" color="textMuted" numberOfLines={3}>
            <Excerpt text={text} terms={terms} />
          </AppText>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  row: {
    flexDirection: "row",
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
  },
  content: { flex: 1, gap: 2 },
  // The amount wraps below the title when both do not fit, so it is never truncated.
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    columnGap: theme.spacing.md,
  },
  title: { flexGrow: 1, flexBasis: 170 * runtime.fontScale },
  match: {
    fontFamily: fonts.semibold,
    color: theme.colors.text,
    backgroundColor: theme.colors.warningContainer,
  },
}));
