import { type ReactNode, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { useUnistyles } from "react-native-unistyles";

import { inputStyles } from "./input-styles";

/** A value of up to this many characters fits on one line of the narrowest screen. */
const SHORT_VALUE_LENGTH = 16;

interface TextBoxProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A carded text input that is not bound to a form. */
export function TextBox({ label, isInvalid, leading, trailing, ...inputProps }: TextBoxProps) {
  const { theme } = useUnistyles();
  const [isFocused, setIsFocused] = useState(false);
  const isLongReadOnlyValue =
    inputProps.readOnly && (inputProps.value ?? "").length > SHORT_VALUE_LENGTH;

  return (
    <View
      style={[
        inputStyles.box,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
        inputProps.readOnly && inputStyles.readOnly,
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={theme.colors.textMuted}
        {...inputProps}
        // A read-only value cannot be scrolled sideways, so a long one must wrap.
        multiline={inputProps.multiline || isLongReadOnlyValue}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        style={[inputStyles.text, inputProps.multiline && inputStyles.multilineText]}
      />
      {trailing}
    </View>
  );
}
