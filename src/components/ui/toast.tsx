import { useEffect, useState } from "react";
import { AccessibilityInfo, View } from "react-native";

import Toast, { type ToastConfig } from "react-native-toast-message";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { AppText } from "./app-text";
import { Icon } from "./icon";

/** Each receives the message of a new toast, and null when it hides. */
const modalListeners = new Set<(message: string | null) => void>();

function notifyModals(message: string | null): void {
  modalListeners.forEach((listener) => listener(message));
}

function ToastCard({ message, isHidden }: { message?: string; isHidden: boolean }) {
  return (
    <View aria-hidden={isHidden} style={styles.toast}>
      <Icon name="checkmark-circle" color="background" />
      <AppText variant="secondaryStrong" color="background">
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => <ToastCard message={text1} isHidden={!isVisible} />,
};

/** For confirmations only. It disappears by itself, so errors are shown inline. */
export function showToast(message: string): void {
  Toast.show({ type: "success", text1: message });
  notifyModals(message);
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const { theme, rt } = useUnistyles();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={rt.insets.top + theme.spacing.sm}
      visibilityTime={3000}
      onHide={() => notifyModals(null)}
    />
  );
}

/**
 * Repeats the toast inside an iOS modal screen, which covers ToastHost. A second ToastHost would
 * take the toast with it when the modal closes. FullWindowOverlay would have to mount for each
 * toast, which moves VoiceOver's focus and draws above the app lock.
 */
export function ModalToast() {
  const [message, setMessage] = useState<string | null>(null);
  useEffect(() => {
    modalListeners.add(setMessage);
    return () => void modalListeners.delete(setMessage);
  }, []);
  if (message === null) return null;

  return (
    <View style={styles.modalContainer}>
      <ToastCard message={message} isHidden />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  modalContainer: {
    pointerEvents: "none",
    position: "absolute",
    top: theme.spacing.sm,
    left: 0,
    right: 0,
    alignItems: "center",
  },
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
