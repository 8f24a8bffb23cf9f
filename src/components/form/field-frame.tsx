import type { ReactNode } from "react";
import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { preventValueBreaks } from "@/components/ui/line-breaks";

import { useErrorAnnouncement } from "./use-error-announcement";
import type { Field } from "./use-field";

interface FieldFrameProps {
  field: Pick<Field<unknown>, "errorMessage" | "isReadOnly" | "registerView">;
  label: string;
  hint?: string;
  isCentered?: boolean;
  children: ReactNode;
}

/** A field's label above its control, and its error and hint below. */
export function FieldFrame({ field, label, hint, isCentered = false, children }: FieldFrameProps) {
  const { errorMessage, isReadOnly, registerView } = field;
  useErrorAnnouncement(errorMessage);

  return (
    <View
      ref={registerView}
      collapsable={false}
      style={[styles.frame, isCentered && styles.centered]}
    >
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      {children}
      {errorMessage !== undefined && (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" color="error" size={18} />
          <AppText variant="secondary" color="error">
            {errorMessage}
          </AppText>
        </View>
      )}
      {hint !== undefined && !isReadOnly && (
        <AppText variant="secondary" color="textMuted">
          {preventValueBreaks(hint)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { gap: theme.spacing.xs + 2 },
  centered: { alignItems: "center" },
  error: { flexDirection: "row", gap: theme.spacing.xs + 2 },
}));
