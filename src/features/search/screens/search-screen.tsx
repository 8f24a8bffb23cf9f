import { useDeferredValue, useState } from "react";
import { View } from "react-native";

import { Stack } from "expo-router";
import { StyleSheet } from "react-native-unistyles";

import { TextBox } from "@/components/form/text-box";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { MAX_LINE_LENGTH } from "@/lib/field-schemas";

import { SearchResults } from "../components/search-results";

export function SearchScreen() {
  const [queryText, setQueryText] = useState("");
  const deferredQueryText = useDeferredValue(queryText);

  return (
    <View style={styles.screen}>
      <Stack.Screen options={{ title: "Search" }} />
      <View style={styles.field}>
        <TextBox
          label="Search records"
          placeholder="A name, a word or an amount"
          value={queryText}
          onChangeText={setQueryText}
          maxLength={MAX_LINE_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          leading={<Icon name="search-outline" color="textMuted" />}
          trailing={
            queryText !== "" && (
              <View style={styles.clearButton}>
                <IconButton
                  icon="close"
                  label="Clear search"
                  variant="plain"
                  onPress={() => setQueryText("")}
                />
              </View>
            )
          }
        />
      </View>
      <SearchResults queryText={deferredQueryText} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  field: { paddingHorizontal: theme.spacing.screenEdge, paddingVertical: theme.spacing.md },
  clearButton: { marginRight: -theme.spacing.md },
}));
