import { StyleSheet } from "react-native-unistyles";

import type { ColorName } from "@/styles/themes";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Touchable } from "./touchable";

const LABEL_COLORS = {
  primary: "onPrimary",
  secondary: "primary",
  plain: "primary",
  destructive: "error",
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: "regular" | "compact";
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps) {
  styles.useVariants({ variant, size });
  const color = isDisabled ? "textMuted" : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && variant === "primary" && styles.disabled]}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText
        variant={size === "compact" ? "secondaryStrong" : "bodyStrong"}
        color={color}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.sm,
    maxWidth: "100%",
    paddingVertical: theme.spacing.sm,
    variants: {
      variant: {
        primary: { backgroundColor: theme.colors.primary },
        secondary: {
          backgroundColor: theme.colors.surface,
          borderWidth: 1,
          borderColor: theme.colors.border,
        },
        plain: {},
        destructive: {},
      },
      size: {
        regular: { minHeight: 52, paddingHorizontal: theme.spacing.xl, borderRadius: 14 },
        compact: { paddingHorizontal: theme.spacing.lg, borderRadius: theme.radius.full },
      },
    },
  },
  disabled: { backgroundColor: theme.colors.surfaceMuted },
}));
