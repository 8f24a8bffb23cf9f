import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: "filled" | "plain";
}

export function IconButton({ icon, label, onPress, variant = "filled" }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, variant === "filled" && styles.filled]}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: theme.radius.full },
  filled: { backgroundColor: theme.colors.surface },
}));
