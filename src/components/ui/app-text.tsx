import { Text, type TextProps } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import type { ColorName } from "@/styles/themes";
import type { typography } from "@/styles/tokens";

type TextVariant = keyof typeof typography;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
  /** Uses tabular numerals, so that amounts align in a column. */
  isNumeric?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  align = "left",
  isNumeric = false,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[styles.text(variant, color, align), isNumeric && styles.numeric, style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorName, textAlign: "left" | "center" | "right") => ({
    ...theme.typography[variant],
    color: theme.colors[color],
    textAlign,
    flexShrink: 1,
  }),
  numeric: { fontVariant: ["tabular-nums"] },
}));
