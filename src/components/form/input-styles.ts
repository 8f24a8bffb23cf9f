import { StyleSheet } from "react-native-unistyles";

export const inputStyles = StyleSheet.create((theme) => ({
  box: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.sm,
    paddingHorizontal: 14,
    borderRadius: theme.radius.input,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  focused: { borderColor: theme.colors.primary },
  invalid: { borderColor: theme.colors.error },
  readOnly: { backgroundColor: theme.colors.surfaceMuted },
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  text: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 13,
    fontFamily: theme.typography.body.fontFamily,
    fontSize: theme.typography.body.fontSize,
    color: theme.colors.text,
  },
  multilineText: { minHeight: 120, verticalAlign: "top" },
}));
