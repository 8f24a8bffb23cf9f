import { ActivityIndicator } from "react-native";

import { useUnistyles } from "react-native-unistyles";

import type { ColorName } from "@/styles/themes";

export function Spinner({ color = "primary" }: { color?: ColorName }) {
  const { theme } = useUnistyles();
  return <ActivityIndicator aria-label="Loading" color={theme.colors[color]} />;
}
