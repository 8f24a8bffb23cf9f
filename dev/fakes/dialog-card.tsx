import type { ReactNode } from "react";
import { Modal, View } from "react-native";

import { useUnistyles } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";

interface DialogCardProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Stands in for a system dialog. The Unistyles plugin covers only src/, so styles are inline. */
export function DialogCard({ title, onDismiss, children }: DialogCardProps) {
  const { colors, radius, spacing } = useUnistyles().theme;
  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <View
        style={{
          flex: 1,
          justifyContent: "center",
          padding: spacing.xxl,
          backgroundColor: "#00000080",
        }}
      >
        <View
          style={{
            gap: spacing.md,
            padding: spacing.screenEdge,
            borderRadius: radius.card,
            backgroundColor: colors.surface,
          }}
        >
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          {children}
        </View>
      </View>
    </Modal>
  );
}
