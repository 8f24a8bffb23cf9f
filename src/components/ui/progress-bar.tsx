import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import type { ColorName } from "@/styles/themes";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = "primary",
  trackColor = "surfaceMuted",
}: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track(trackColor)}
    >
      <View style={[styles.fill(color), { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: (color: ColorName) => ({
    height: 5,
    overflow: "hidden",
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors[color],
  }),
  fill: (color: ColorName) => ({
    height: "100%",
    minWidth: 5,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors[color],
  }),
}));
