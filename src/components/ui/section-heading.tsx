import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "./app-text";

export function SectionHeading({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="label" color="textMuted">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="secondary" color="textMuted">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
  },
}));
