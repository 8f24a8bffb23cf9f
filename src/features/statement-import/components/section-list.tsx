import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native-unistyles";

import { LIST_CONTENT_STYLE, ScreenFrame } from "@/components/navigation/screen";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";

export interface Section {
  title: string;
  rowCount: number;
  renderRow: (index: number) => ReactElement | null;
  help?: string;
  /** Rendered between the help text and the rows. */
  action?: ReactNode;
  isInitiallyCollapsed?: boolean;
}

export function createSection<Row>(
  rows: Row[],
  renderRow: (row: Row) => ReactElement,
  heading: Omit<Section, "rowCount" | "renderRow">,
): Section {
  return {
    ...heading,
    rowCount: rows.length,
    renderRow: (index) => (rows[index] === undefined ? null : renderRow(rows[index])),
  };
}

interface SectionListProps {
  /** A section without rows is not shown. */
  sections: Section[];
  header: ReactNode;
  footer: ReactNode;
}

/** A screen of collapsible sections that stays fast with 50,000 rows. */
export function SectionList({ sections, header, footer }: SectionListProps) {
  const [expansions, setExpansions] = useState<Record<string, boolean>>({});
  const isExpanded = ({ title, isInitiallyCollapsed }: Section) =>
    expansions[title] ?? !isInitiallyCollapsed;
  // Index -1 is the section's heading.
  const items = sections
    .filter(({ rowCount }) => rowCount > 0)
    .flatMap((section) =>
      Array.from({ length: 1 + (isExpanded(section) ? section.rowCount : 0) }, (_, index) => ({
        section,
        index: index - 1,
      })),
    );

  function renderHeading(section: Section) {
    const isOpen = isExpanded(section);
    const countText = section.rowCount.toLocaleString("en-US");
    return (
      <View style={styles.heading}>
        <Touchable
          aria-label={`${section.title}, ${countText}`}
          aria-expanded={isOpen}
          onPress={() => setExpansions({ ...expansions, [section.title]: !isOpen })}
          style={styles.toggle}
        >
          <AppText variant="label" color="textMuted" style={styles.title}>
            {section.title}
          </AppText>
          <AppText variant="secondaryStrong" color="textMuted" isNumeric style={styles.count}>
            {countText}
          </AppText>
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} color="textMuted" size={18} />
        </Touchable>
        {isOpen && section.help ? (
          <AppText variant="secondary" color="textMuted">
            {section.help}
          </AppText>
        ) : null}
        {isOpen && section.action ? <View style={styles.action}>{section.action}</View> : null}
      </View>
    );
  }

  return (
    <ScreenFrame footer={footer}>
      <FlashList
        data={items}
        keyExtractor={({ section, index }) => `${section.title}:${index}`}
        getItemType={({ section, index }) => (index < 0 ? "heading" : section.title)}
        renderItem={({ item: { section, index } }) =>
          index < 0 ? renderHeading(section) : section.renderRow(index)
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.lg, paddingTop: theme.spacing.md },
  heading: { paddingTop: theme.spacing.md },
  toggle: { flexDirection: "row", alignItems: "center", gap: theme.spacing.sm },
  title: { flex: 1 },
  count: { flexShrink: 0 },
  action: { alignItems: "flex-start", paddingTop: theme.spacing.md },
}));
