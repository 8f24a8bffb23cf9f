import Ionicons from "@expo/vector-icons/Ionicons";
import { useUnistyles } from "react-native-unistyles";

import type { ColorName } from "@/styles/themes";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the adjacent text or the enclosing control supplies the accessible name. */
export function Icon({ name, color = "text", size = 20 }: IconProps) {
  const { theme } = useUnistyles();
  return <Ionicons aria-hidden name={name} size={size} color={theme.colors[color]} />;
}
