import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";

import type { PhotoSource } from "../hooks/use-photo-import";

const SOURCES = [
  { source: "camera", label: "Take photo", icon: "camera-outline" },
  { source: "library", label: "Choose photo", icon: "images-outline" },
] as const;

interface PhotoSourceButtonsProps {
  isCompact: boolean;
  isInvalid: boolean;
  isDisabled: boolean;
  onPress: (source: PhotoSource) => void;
}

export function PhotoSourceButtons({
  isCompact,
  isInvalid,
  isDisabled,
  onPress,
}: PhotoSourceButtonsProps) {
  return (
    <View style={styles.row}>
      {SOURCES.map(({ source, label, icon }) => (
        <Touchable
          key={source}
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress(source)}
          style={[styles.button, isCompact && styles.compact, isInvalid && styles.invalid]}
        >
          <Icon name={icon} color="primary" size={isCompact ? 20 : 24} />
          <AppText variant="secondaryStrong" color="primary" align="center">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", gap: theme.spacing.md },
  button: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.xs,
    paddingVertical: 14,
    borderRadius: theme.radius.input,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: theme.colors.textMuted,
    backgroundColor: theme.colors.surface,
  },
  compact: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    paddingVertical: theme.spacing.sm,
  },
  invalid: { borderColor: theme.colors.error },
}));
