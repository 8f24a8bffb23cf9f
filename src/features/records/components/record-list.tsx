import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native-unistyles";

import { ADD_BUTTON_CLEARANCE, AddButton } from "@/components/ui/add-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/components/ui/icon";
import { QueryState, type QueryStatus } from "@/components/ui/query-state";
import { SectionHeading } from "@/components/ui/section-heading";
import { HomeHeader } from "@/features/periods/components/home-header";
import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { spacing } from "@/styles/tokens";

const EMPTY_CONTENT_STYLE = { paddingHorizontal: spacing.screenEdge };
const CONTENT_STYLE = { ...EMPTY_CONTENT_STYLE, paddingBottom: ADD_BUTTON_CLEARANCE };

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
  const isEmpty = pages.rows?.length === 0;
  // An empty list is no taller than its content, so the Add button follows the message, and stays
  // in view when the content overflows.
  const [emptyContentHeight, setEmptyContentHeight] = useState<number>();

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
      <View style={styles.list(isEmpty ? emptyContentHeight : undefined)}>
        <FlashList
          data={rows}
          keyExtractor={(row) => row.id}
          renderItem={renderItem}
          onEndReached={pages.loadNextPage}
          onEndReachedThreshold={2}
          // The default keeps the visible rows fixed, which would hide a new first row.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={isEmpty ? EMPTY_CONTENT_STYLE : CONTENT_STYLE}
          onContentSizeChange={(_width, height) => isEmpty && setEmptyContentHeight(height)}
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
      </View>
      {canAdd && isEmpty && (
        <View style={styles.emptyAction}>
          <Button label={addLabel} icon="add" onPress={onAdd} />
        </View>
      )}
      {canAdd && rows.length > 0 && <AddButton label={addLabel} onPress={onAdd} />}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { flex: 1, paddingTop: runtime.insets.top, backgroundColor: theme.colors.background },
  list: (maxHeight: number | undefined) => ({ flex: 1, maxHeight }),
  emptyAction: {
    alignItems: "center",
    paddingHorizontal: theme.spacing.screenEdge,
    paddingTop: theme.spacing.xs,
    paddingBottom: theme.spacing.md,
  },
  header: { gap: theme.spacing.lg, paddingTop: theme.spacing.md },
  heading: { paddingTop: theme.spacing.lg },
}));
