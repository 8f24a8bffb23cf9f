import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppLogo } from "@/components/ui/app-logo";

/** An opaque screen with the logo above `children`. */
export function PrivacyCover({ children }: { children?: ReactNode }) {
  return (
    <View style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppLogo />
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: {
    flex: 1,
    paddingTop: runtime.insets.top,
    paddingBottom: runtime.insets.bottom,
    backgroundColor: theme.colors.background,
  },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.xl,
    padding: theme.spacing.screenEdge,
  },
}));
