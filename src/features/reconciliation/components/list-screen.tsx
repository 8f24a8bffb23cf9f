import type { ReactNode } from "react";
import { View } from "react-native";

import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { StyleSheet } from "react-native-unistyles";

import { screenStyles } from "@/components/navigation/screen";
import { AppText } from "@/components/ui/app-text";
import { spacing } from "@/styles/tokens";

const CONTENT_STYLE = { paddingHorizontal: spacing.screenEdge, paddingBottom: spacing.xl };

interface ListScreenProps<Item> extends Pick<
  FlashListProps<Item>,
  "data" | "keyExtractor" | "renderItem" | "ListEmptyComponent"
> {
  heading?: string;
  introduction: string;
  /** Pinned below the list. */
  footer?: ReactNode;
}

/** The frame of a screen whose list can hold every entry of a period. */
export function ListScreen<Item>({
  heading,
  introduction,
  footer,
  ...listProps
}: ListScreenProps<Item>) {
  return (
    <View style={styles.screen}>
      <FlashList
        {...listProps}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={
          <View style={styles.header}>
            {heading !== undefined && (
              <AppText role="heading" variant="title">
                {heading}
              </AppText>
            )}
            <AppText color="textMuted">{introduction}</AppText>
          </View>
        }
      />
      {footer ? <View style={screenStyles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: {
    flex: 1,
    paddingBottom: runtime.insets.bottom,
    backgroundColor: theme.colors.background,
  },
  header: { gap: theme.spacing.xs, paddingVertical: theme.spacing.md },
}));
