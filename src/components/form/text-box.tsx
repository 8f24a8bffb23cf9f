import { type ReactNode, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { useUnistyles } from "react-native-unistyles";

import { inputStyles } from "./input-styles";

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
