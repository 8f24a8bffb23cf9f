import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { spacing } from "@/styles/tokens";

interface ScreenProps {
  children: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** False for a screen without a stack header, which must clear the status bar itself. */
  hasHeader?: boolean;
  /** True inside the tabs, where the tab bar already clears the home indicator. */
  hasTabBar?: boolean;
}

/** The `contentContainerStyle` of a list inside ScreenFrame. */
export const LIST_CONTENT_STYLE = {
  paddingHorizontal: spacing.screenEdge,
  paddingBottom: spacing.xl,
};

/** The safe areas and the footer, around `children` that scroll by themselves. */
export function ScreenFrame({
  children,
  footer,
  hasHeader = true,
  hasTabBar = false,
}: ScreenProps) {
  return (
    <View style={styles.screen(hasHeader, hasTabBar)}>
      {children}
      {footer ? <View style={screenStyles.footer}>{footer}</View> : null}
    </View>
  );
}

/** The scrolling frame of a screen without text input. */
export function Screen({ children, ...frameProps }: ScreenProps) {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView>
        <View style={screenStyles.content}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: (hasHeader: boolean, hasTabBar: boolean) => ({
    flex: 1,
    paddingTop: hasHeader ? 0 : runtime.insets.top,
    paddingBottom: hasTabBar ? 0 : runtime.insets.bottom,
    backgroundColor: theme.colors.background,
  }),
}));

export const screenStyles = StyleSheet.create((theme) => ({
  content: {
    gap: theme.spacing.lg,
    paddingHorizontal: theme.spacing.screenEdge,
    paddingTop: theme.spacing.md,
    paddingBottom: theme.spacing.xl,
  },
  footer: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.screenEdge,
    paddingVertical: theme.spacing.md,
    backgroundColor: theme.colors.background,
  },
}));
