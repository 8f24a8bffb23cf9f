import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native-unistyles";

import { ADD_BUTTON_CLEARANCE, AddButton } from "@/components/ui/add-button";
import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/components/ui/icon";
import { QueryState, type QueryStatus } from "@/components/ui/query-state";
import { SectionHeading } from "@/components/ui/section-heading";
import { HomeHeader } from "@/features/periods/components/home-header";
import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { spacing } from "@/styles/tokens";

const CONTENT_STYLE = {
  paddingHorizontal: spacing.screenEdge,
  paddingBottom: ADD_BUTTON_CLEARANCE,
};

interface RecordListProps<Row> {
  title: string;
  pages: QueryStatus & { rows: Row[] | undefined; loadNextPage: () => void };
  /** Consecutive rows with an equal heading title form one group. */
  getHeading: (row: Row) => { title: string; detail?: string };
  renderRow: (row: Row, position: { isLastInGroup: boolean }) => ReactElement;
  emptyState: { icon: IconName; title: string; message: string };
  addLabel: string;
  onAdd: () => void;
  /** Rendered between the Home header and the rows. */
  children?: ReactNode;
}

/** A Home tab: the header, grouped rows that load a page at a time, and the Add button. */
export function RecordList<Row extends { id: string }>({
  title,
  pages,
  getHeading,
  renderRow,
  emptyState,
  addLabel,
  onAdd,
  children,
}: RecordListProps<Row>) {
  const canAdd = useSelectedPeriod().period.status !== "closed";
  const rows = pages.rows ?? [];

  function renderItem({ item, index }: { item: Row; index: number }) {
    const heading = getHeading(item);
    const isInGroup = (row: Row | undefined) =>
      row !== undefined && getHeading(row).title === heading.title;
    return (
      <View>
        {!isInGroup(rows[index - 1]) && (
          <View style={styles.heading}>
            <SectionHeading {...heading} />
          </View>
        )}
        {renderRow(item, { isLastInGroup: !isInGroup(rows[index + 1]) })}
      </View>
    );
  }

  return (
    <View style={styles.screen}>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={renderItem}
        onEndReached={pages.loadNextPage}
        onEndReachedThreshold={2}
        // The default keeps the visible rows fixed, which would hide a new first row.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={
          <View style={styles.header}>
            <HomeHeader title={title} />
            {children}
          </View>
        }
        ListEmptyComponent={
          pages.rows && (
            <EmptyState
              {...emptyState}
              message={canAdd ? emptyState.message : "This period is closed."}
            />
          )
        }
        ListFooterComponent={!pages.rows || pages.error ? <QueryState query={pages} /> : null}
      />
      {canAdd && pages.rows && (
        <AddButton label={addLabel} isExtended={rows.length === 0} onPress={onAdd} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { flex: 1, paddingTop: runtime.insets.top, backgroundColor: theme.colors.background },
  header: { gap: theme.spacing.lg, paddingTop: theme.spacing.md },
  heading: { paddingTop: theme.spacing.lg },
}));
