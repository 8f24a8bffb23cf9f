import { AccessibilityInfo, View } from "react-native";

import Toast, { type ToastConfig } from "react-native-toast-message";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { AppText } from "./app-text";
import { Icon } from "./icon";

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Icon name="checkmark-circle" color="background" />
      <AppText variant="secondaryStrong" color="background">
        {text1}
      </AppText>
    </View>
  ),
};

/** For confirmations only. A native modal screen hides toasts, so errors are shown inline. */
export function showToast(message: string): void {
  Toast.show({ type: "success", text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const { theme, rt } = useUnistyles();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={rt.insets.top + theme.spacing.sm}
      visibilityTime={3000}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  toast: {
    // The toast covers the header's buttons, which must still receive taps.
    pointerEvents: "none",
    maxWidth: "90%",
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.text,
  },
}));
