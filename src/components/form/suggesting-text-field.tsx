import { useState } from "react";
import { View } from "react-native";

import type { FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native-unistyles";

import { Chip } from "@/components/ui/chip";
import { toComparisonKey } from "@/lib/text";

import { TextField } from "./text-field";
import { type FieldProps, useField } from "./use-field";

const MAX_SUGGESTION_COUNT = 3;

interface SuggestingTextFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Earlier values, likeliest first. */
  suggestions: string[];
  onSuggestionPress?: (suggestion: string) => void;
  placeholder?: string;
}

/** A name field that, once focused, offers the earlier values that contain its text. */
export function SuggestingTextField<Values extends FieldValues>({
  suggestions,
  onSuggestionPress,
  ...fieldProps
}: SuggestingTextFieldProps<Values>) {
  const { value, setValue, isReadOnly } = useField(fieldProps.control, fieldProps.name);
  const [isOffering, setIsOffering] = useState(false);
  const key = toComparisonKey(value);
  const matches = suggestions
    .filter((suggestion) => toComparisonKey(suggestion).includes(key))
    .slice(0, MAX_SUGGESTION_COUNT);

  function applySuggestion(suggestion: string) {
    setValue(suggestion);
    setIsOffering(false);
    onSuggestionPress?.(suggestion);
  }

  return (
    <TextField
      {...fieldProps}
      autoCapitalize="words"
      autoCorrect={false}
      onFocus={() => setIsOffering(true)}
    >
      {isOffering && !isReadOnly && matches.length > 0 && (
        <View style={styles.suggestions}>
          {matches.map((match) => (
            <Chip key={match} label={match} onPress={() => applySuggestion(match)} />
          ))}
        </View>
      )}
    </TextField>
  );
}

const styles = StyleSheet.create((theme) => ({
  suggestions: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.sm },
}));
