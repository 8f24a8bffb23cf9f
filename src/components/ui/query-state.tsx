import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { getErrorMessage } from "@/lib/error-messages";

import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { Spinner } from "./spinner";

export interface QueryStatus {
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** What a screen shows in place of a query's data: a spinner, or the error with a retry. */
export function QueryState({ query }: { query: QueryStatus }) {
  if (!query.error) {
    return (
      <View style={styles.loading}>
        <Spinner />
      </View>
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title="Couldn’t load this"
      message={getErrorMessage(query.error, "Nothing was changed. Please try again.")}
    >
      <Button label="Try again" onPress={() => void query.refetch()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: "center", paddingVertical: 64 },
});
