import { StyleSheet } from "react-native-unistyles";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

/** The bottom padding that lets a list's last row scroll above the button. */
export const ADD_BUTTON_CLEARANCE = 104;

interface AddButtonProps {
  /** The accessible name. The button shows only "Add", so that it covers little of the list. */
  label: string;
  onPress: () => void;
}

export function AddButton({ label, onPress }: AddButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name="add" color="onPrimary" size={22} />
      <AppText variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={1.5}>
        Add
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    position: "absolute",
    right: theme.spacing.screenEdge,
    bottom: theme.spacing.lg,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.xs,
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.screenEdge,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.primary,
    boxShadow: "0 4px 14px rgba(0, 0, 0, 0.22)",
  },
}));
