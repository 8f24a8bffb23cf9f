import { useEffect, useRef } from "react";

import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useUnistyles } from "react-native-unistyles";

import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { SectionHeading } from "@/components/ui/section-heading";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { formatDateRange } from "@/lib/dates";
import { formatCount } from "@/lib/text";
import { useStoreQuery } from "@/services/store-queries";

import type { SearchDocument } from "../lib/search-documents";
import { filterDocuments, parseSearchTerms } from "../lib/search-terms";
import { listSearchDocuments } from "../repositories/search-repository";
import { SearchResultRow } from "./search-result-row";

export function SearchResults({ queryText }: { queryText: string }) {
  const { theme, rt } = useUnistyles();
  const { period } = useSelectedPeriod();
  const listRef = useRef<FlashListRef<SearchDocument>>(null);
  // The documents load when the screen opens, so typing never waits for the database.
  const { data, error, refetch } = useStoreQuery(
    ["search-documents", period.id],
    (store) => listSearchDocuments(store, period.id),
    // Structural sharing would compare thousands of documents after each write.
    { structuralSharing: false },
  );
  const terms = parseSearchTerms(queryText);
  const results = data && !error && terms.length > 0 ? filterDocuments(data, terms) : null;
  const countText = results ? formatCount(results.length, "result") : undefined;
  const rangeText = formatDateRange(period);

  useAnnouncement(countText);
  useEffect(() => listRef.current?.scrollToTop(), [queryText]);

  function renderHeader() {
    if (terms.length === 0 && !error) {
      return (
        <EmptyState
          icon="search-outline"
          title="Search this period"
          message={`Find a visit, decision, condition entry or transaction from ${rangeText}.`}
        />
      );
    }
    if (!results || !countText) return <QueryState query={{ error, refetch }} />;
    if (results.length > 0) return <SectionHeading title={countText} detail={rangeText} />;
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title="Nothing found"
        message={`Try fewer words or another spelling. Search looks only in this period:\n${rangeText}`}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={(result) => result.id}
      renderItem={({ item }) => <SearchResultRow result={item} terms={terms} />}
      ListHeaderComponent={renderHeader()}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // The default keeps the visible rows fixed, which would hide a new first result.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: theme.spacing.screenEdge,
        paddingBottom: theme.spacing.xl + rt.insets.bottom,
      }}
    />
  );
}
